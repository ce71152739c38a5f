import { authorise, can, DEFAULT_WORKDAY, invalidField, Refusal } from '@field-service/rules';
import { Invite, ResetCode, User } from '../../models/accounts.model.js';
import { Position } from '../../models/positions.model.js';

export const erasePosition = ({ workspaceId, id: memberId }, session) =>
  Position.collection.deleteOne({ workspaceId, memberId }, { session });

// The functions that take `tx` and are not async belong inside `tx.runRules`.

/** The caller as they are in this transaction, provided that their role still allows `action`. */
export const actorWho = (tx, { userId }, action) => {
  const actor = tx.actor(userId);
  authorise(actor, action);
  return actor;
};

export const presentMember = (tx, id) => {
  const member = tx.get('members', id);
  if (!member || member.removedAt) throw new Refusal('not_found', { what: 'member' });
  return member;
};

export const colleaguesOf = (tx, { id }) => tx.all('members').filter((other) => other.id !== id && !other.removedAt);

export const requireAnotherAdmin = (tx, member) => {
  const isAdmin = (someone) => can(someone, 'team.manage');
  if (isAdmin(member) && !colleaguesOf(tx, member).some(isAdmin)) throw new Refusal('last_admin');
};

export const updateMember = (tx, member, changes) => {
  const record = { ...member, ...changes };
  tx.apply([{ kind: 'members', record }]);
  return record;
};

export const requireSuccessor = (tx, member, successorId) => {
  if (successorId && !colleaguesOf(tx, member).some(({ userId }) => userId === successorId)) {
    throw invalidField('handOverTo', 'Hand the tasks to someone who stays in this workspace.');
  }
};

/** Ends the member's access, and keeps only their name. Their base goes too, since it may be their home. */
export const retire = (tx, member) =>
  updateMember(tx, member, {
    removedAt: tx.now,
    email: null,
    phone: null,
    sharingLocation: false,
    workday: DEFAULT_WORKDAY,
  });

/** Voids the invites and reset codes that the member has issued, and any reset code issued for them. */
export const voidCodesOf = async ({ workspaceId, userId }, session) => {
  await Invite.deleteMany({ workspaceId, createdBy: userId, usedBy: null }, { session });
  await ResetCode.deleteMany({ $or: [{ userId }, { issuedBy: userId }] }, { session });
};

/** Frees a retired member's account and voids whatever could let them, or a code of theirs, back in. */
export const release = async (member, session) => {
  await User.updateOne({ id: member.userId }, { workspaceId: null }, { session });
  await voidCodesOf(member, session);
  await erasePosition(member, session);
};
