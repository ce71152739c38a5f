import { inviteListSchema, inviteSchema, inviteSheetSchema, joinSchema, Refusal, validate } from '@field-service/rules';
import { Invite, Workspace } from '../models/accounts.model.js';
import { limitGuesses } from '../services/accounts/rate-limits.js';
import { issueInvites, sortInvitees, stillUsable, usableInvite } from '../services/invites/invites.js';
import { pageOf, readListQuery } from '../services/reads/paging.js';
import { audit } from '../services/team/audit.js';
import { approveTerms } from '../services/team/member-changes.js';
import { commit } from '../services/writes/commit.js';

export const createInvite = async (req, res) => {
  const { name, email, ...terms } = validate(inviteSchema, req.body);
  const [invite] = await commit(req.member.workspaceId, async (tx) => {
    const details = await tx.runRules(() => approveTerms(tx, req.member, terms));
    await audit(req.member, 'invite.create', { ...details, ...(name && { name }) }, tx.session);
    return issueInvites(req.member, terms, [{ name, email }], tx.session);
  });
  res.status(201).json(invite);
};

/** Answers with an invite for each of the people, but for those who have `joined`. `created` counts the new ones. */
export const invitePeople = async (req, res) => {
  const { people, ...terms } = validate(inviteListSchema, req.body);
  const { workspaceId } = req.member;
  const answer = await commit(workspaceId, async (tx) => {
    const { session } = tx;
    const { details, members } = await tx.runRules(() => ({
      details: approveTerms(tx, req.member, terms),
      members: tx.all('members').filter(({ removedAt }) => !removedAt),
    }));
    const { joined, kept, wanting, outdated } = await sortInvitees(workspaceId, terms, people, members, session);
    await Invite.deleteMany({ code: { $in: outdated.map(({ code }) => code) } }, { session });
    const issued = await issueInvites(req.member, terms, wanting, session);
    if (issued.length) await audit(req.member, 'invite.create', { ...details, count: issued.length }, session);
    return { items: [...kept, ...issued], created: issued.length, joined };
  });
  res.status(201).json(answer);
};

const sortKeyOf = ({ expiresAt, code }) => `${expiresAt}_${code}`;

/** The invites that can still be used, newest first. With `expired=true`, also the named ones that ran out unused. */
export const listInvites = async (req, res) => {
  const { limit, after } = readListQuery(req.query);
  const wanted = [stillUsable(), ...(req.query.expired === 'true' ? [{ usedBy: null, name: { $ne: null } }] : [])];
  const all = await Invite.find({ workspaceId: req.member.workspaceId, $or: wanted }, { _id: 0 })
    .sort({ expiresAt: -1, code: -1 })
    .lean();
  const rest = all.filter((invite) => !after || sortKeyOf(invite) < after);
  res.json(pageOf(rest, limit, sortKeyOf));
};

/** Tells whoever holds a code what it is for. A wrong code counts against their address, as a wrong password does. */
export const previewInvite = async (req, res) => {
  const { code } = validate(joinSchema, req.params);
  const invite = await limitGuesses(req.ip, `invite ${code}`, () => usableInvite(code));
  const { role, name = null, email = null, expiresAt } = invite;
  const workspace = await Workspace.findOne({ id: invite.workspaceId }).lean();
  res.json({ code, workspaceName: workspace.name, role, name, email, expiresAt });
};

export const printInvites = async (req, res, signal) => {
  const { server, codes } = validate(inviteSheetSchema, req.body);
  const { workspaceId } = req.member;
  const invites = await Invite.find({ workspaceId, code: { $in: codes }, ...stillUsable() }).lean();
  if (!invites.length) throw new Refusal('not_found', { what: 'invite' });
  invites.sort((a, b) => codes.indexOf(a.code) - codes.indexOf(b.code));
  // Loaded on demand, since the PDF library is large and most servers never print a sheet.
  const { inviteSheet } = await import('../services/invites/sheet.js');
  const bytes = await inviteSheet(await Workspace.findOne({ id: workspaceId }).lean(), server, invites, signal);
  res.attachment('invites.pdf').send(bytes);
};

export const revokeInvite = async (req, res) => {
  const { code } = validate(joinSchema, req.params);
  const invite = await Invite.findOneAndDelete({ workspaceId: req.member.workspaceId, code, usedBy: null }).lean();
  if (!invite) throw new Refusal('not_found', { what: 'invite' });
  await audit(req.member, 'invite.revoke', { role: invite.role });
  res.status(204).end();
};
