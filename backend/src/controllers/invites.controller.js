import { DAY_MS, joinSchema, nowInstant, Refusal, roleSchema, toInstant, validate } from '@field-service/rules';
import { Invite } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { randomCode } from '../services/accounts/codes.js';
import { commit } from '../services/writes/commit.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';
import { actorWho } from '../services/team/members.js';

export const createInvite = async (req, res) => {
  const { role } = validate(roleSchema, req.body);
  const { workspaceId, userId } = req.member;
  let code;
  do code = randomCode(6);
  while (await Invite.exists({ code }));
  const expiresAt = toInstant(Date.now() + 7 * DAY_MS);
  const invite = { code, workspaceId, role, expiresAt, createdBy: userId, usedBy: null };
  await commit(workspaceId, async (tx) => {
    await tx.runRules(() => actorWho(tx, req.member, 'team.manage'));
    await Invite.create([invite], { session: tx.session });
    await audit(req.member, 'invite.create', { role }, tx.session);
  });
  res.status(201).json(invite);
};

const sortKeyOf = ({ expiresAt, code }) => `${expiresAt}_${code}`;

/** The invites that can still be used, newest first. */
export const listInvites = async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const usable = { workspaceId: req.member.workspaceId, usedBy: null, expiresAt: { $gt: nowInstant() } };
  const all = await Invite.find(usable, { _id: 0 }).sort({ expiresAt: -1, code: -1 }).lean();
  const rest = all.filter((invite) => !after || sortKeyOf(invite) < after);
  res.json(pageOf(rest, limit, sortKeyOf));
};

export const revokeInvite = async (req, res) => {
  const { code } = validate(joinSchema, req.params);
  const invite = await Invite.findOneAndDelete({ workspaceId: req.member.workspaceId, code, usedBy: null }).lean();
  if (!invite) throw new Refusal('not_found', { what: 'invite' });
  await audit(req.member, 'invite.revoke', { role: invite.role });
  res.status(204).end();
};
