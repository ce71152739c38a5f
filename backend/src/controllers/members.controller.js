import { can, HOUR_MS, Refusal, removalSchema, roleSchema, toInstant, validate } from '@field-service/rules';
import { ResetCode, User } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { digestOf, randomCode } from '../services/accounts/codes.js';
import { commit } from '../services/writes/commit.js';
import {
  actorWho,
  presentMember,
  release,
  requireAnotherAdmin,
  retire,
  updateMember,
  voidInvitesOf,
} from '../services/team/members.js';
import { recordView } from '../services/reads/views.js';

const partiesTo = (tx, req) => ({
  actor: actorWho(tx, req.member, 'team.manage'),
  member: presentMember(tx, req.params.id),
});

export const changeRole = async (req, res) => {
  const { role } = validate(roleSchema, req.body);
  const changed = await commit(req.member.workspaceId, async (tx) => {
    const { session } = tx;
    const [before, after] = await tx.runRules(() => {
      const { member } = partiesTo(tx, req);
      if (member.role === role) return [member, member];
      requireAnotherAdmin(tx, member);
      return [member, updateMember(tx, member, { role })];
    });
    if (before === after) return after;
    if (can(after, 'team.manage')) await ResetCode.deleteOne({ userId: after.userId }, { session });
    else await voidInvitesOf(after, session);
    await audit(req.member, 'member.role', { userId: after.userId, from: before.role, role }, session);
    return after;
  });
  res.json(recordView(req.member, 'members', changed));
};

export const removeMember = async (req, res) => {
  const { handOverTo } = validate(removalSchema, req.query);
  await commit(req.member.workspaceId, async (tx) => {
    const removed = await tx.runRules(() => {
      const { actor, member } = partiesTo(tx, req);
      requireAnotherAdmin(tx, member);
      return retire(tx, actor, member, handOverTo || null);
    });
    await release(removed, tx.session);
    await audit(req.member, 'member.remove', { userId: removed.userId }, tx.session);
  });
  res.status(204).end();
};

export const issueResetCode = async (req, res) => {
  const code = randomCode(12);
  const expiresAt = toInstant(Date.now() + HOUR_MS);
  await commit(req.member.workspaceId, async (tx) => {
    const { session } = tx;
    const { actor, member } = await tx.runRules(() => partiesTo(tx, req));
    if (can(member, 'team.manage')) throw new Refusal('admin_reset');
    const { userId } = member;
    await ResetCode.updateOne({ userId }, { digest: digestOf(code), tries: 0, expiresAt }, { session, upsert: true });
    await User.updateOne({ id: userId }, { resetIssued: { by: actor.name, at: tx.now } }, { session });
    await audit(actor, 'reset.issue', { userId }, session);
  });
  res.status(201).json({ code, expiresAt });
};
