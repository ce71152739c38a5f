import { authorise, can, FOUNDER_ROLE, invalidField, isOpen, Refusal } from '@field-service/rules';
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

/** Hands the member's open tasks to the user `successorId`, or to nobody, and keeps only their name. */
export const retire = (tx, actor, member, successorId = null) => {
  if (successorId && !colleaguesOf(tx, member).some(({ userId }) => userId === successorId)) {
    throw invalidField('handOverTo', 'Hand the tasks to someone who stays in this workspace.');
  }
  // A viewer who deletes their account gives up their tasks, which their own role would not allow.
  const handler = { ...actor, role: FOUNDER_ROLE };
  for (const { id } of tx.where('tasks', 'assigneeId', member.userId).filter(isOpen)) {
    const { refusal } = tx.perform(handler, { op: 'task.update', payload: { id, assigneeId: successorId } });
    if (refusal) throw refusal;
  }
  return updateMember(tx, member, { removedAt: tx.now, email: null, phone: null, sharingLocation: false });
};

export const voidInvitesOf = ({ workspaceId, userId }, session) =>
  Invite.deleteMany({ workspaceId, createdBy: userId, usedBy: null }, { session });

/** Frees a retired member's account and voids whatever could let them, or a code of theirs, back in. */
export const release = async (member, session) => {
  await User.updateOne({ id: member.userId }, { workspaceId: null }, { session });
  await ResetCode.deleteOne({ userId: member.userId }, { session });
  await voidInvitesOf(member, session);
  await erasePosition(member, session);
};
