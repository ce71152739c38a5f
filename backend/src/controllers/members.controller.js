import { can, HOUR_MS, memberChangeSchema, Refusal, removalSchema, toInstant, validate } from '@field-service/rules';
import { ResetCode, User } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { digestOf, randomCode } from '../services/accounts/codes.js';
import { commit } from '../services/writes/commit.js';
import { handOverBriefly, startHandOver } from '../services/team/hand-overs.js';
import { changeStanding } from '../services/team/member-changes.js';
import {
  actorWho,
  presentMember,
  release,
  requireAnotherAdmin,
  requireSuccessor,
  retire,
  voidCodesOf,
} from '../services/team/members.js';
import { recordView } from '../services/reads/views.js';

const partiesTo = (tx, req) => ({
  actor: actorWho(tx, req.member, 'team.manage'),
  member: presentMember(tx, req.params.id),
});

export const changeMember = async (req, res) => {
  const asked = validate(memberChangeSchema, req.body);
  const member = await commit(req.member.workspaceId, async (tx) => {
    const { changed, deeds, hasNewRole } = await tx.runRules(() =>
      changeStanding(tx, partiesTo(tx, req).member, asked),
    );
    if (hasNewRole) await voidCodesOf(changed, tx.session);
    for (const [action, details] of deeds) await audit(req.member, action, details, tx.session);
    return changed;
  });
  res.json(recordView(req.member, 'members', member));
};

export const removeMember = async (req, res) => {
  const successorId = validate(removalSchema, req.query).handOverTo || null;
  const handOver = await commit(req.member.workspaceId, async (tx) => {
    const removed = await tx.runRules(() => {
      const { member } = partiesTo(tx, req);
      requireAnotherAdmin(tx, member);
      requireSuccessor(tx, member, successorId);
      return retire(tx, member);
    });
    await release(removed, tx.session);
    await audit(req.member, 'member.remove', { userId: removed.userId }, tx.session);
    return startHandOver(removed, { actorId: req.member.userId, successorId }, tx.session);
  });
  await handOverBriefly(handOver);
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
    const issued = { issuedBy: actor.userId, digest: digestOf(code), tries: 0, expiresAt };
    await ResetCode.updateOne({ userId }, issued, { session, upsert: true });
    await User.updateOne({ id: userId }, { resetIssued: { by: actor.name, at: tx.now } }, { session });
    await audit(actor, 'reset.issue', { userId }, session);
  });
  res.status(201).json({ code, expiresAt });
};
