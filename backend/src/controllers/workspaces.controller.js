import { randomInt, randomUUID } from 'node:crypto';
import {
  DAY_MS,
  FOUNDER_ROLE,
  joinSchema,
  nowInstant,
  Refusal,
  roleSchema,
  toInstant,
  validate,
  workspaceSchema,
} from '@field-service/rules';
import { Invite, User, Workspace } from '../models/accounts.model.js';
import { commit } from '../services/commit.service.js';
import { recordView, workspaceView } from '../services/views.service.js';

const CODE_SYMBOLS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

const enrol = async (tx, userId, role) => {
  const workspaceId = tx.workspace.id;
  const options = { session: tx.session, lean: true };
  const user = await User.findOneAndUpdate({ id: userId, workspaceId: null }, { workspaceId }, options);
  if (!user) throw new Refusal('already_member');
  const { name, email, phone } = user;
  const member = await tx.settle(() => {
    const id = tx.where('members', 'userId', userId)[0]?.id ?? randomUUID();
    const standing = { role, sharingLocation: false, joinedAt: tx.now, removedAt: null };
    const record = { id, workspaceId, userId, name, email, phone, ...standing };
    tx.apply([{ kind: 'members', record }]);
    return record;
  });
  return { workspace: workspaceView(tx.workspace), member: recordView(member, 'members', member) };
};

export const createWorkspace = async (req, res) => {
  const { name, timeZone = 'UTC' } = validate(workspaceSchema, req.body);
  if (req.member) throw new Refusal('already_member');
  const id = randomUUID();
  const feed = { epoch: randomUUID(), counter: 0, seq: 0, liveLocations: 0 };
  await Workspace.create({ id, name, timeZone, ownerId: req.user.id, createdAt: nowInstant(), ...feed });
  res.status(201).json(await commit(id, (tx) => enrol(tx, req.user.id, FOUNDER_ROLE)));
};

export const joinWorkspace = async (req, res) => {
  const { code } = validate(joinSchema, req.body);
  if (req.member) throw new Refusal('already_member');
  const usable = { code, usedBy: null, expiresAt: { $gt: nowInstant() } };
  const invite = await Invite.findOne(usable).lean();
  if (!invite) throw new Refusal('code_invalid');
  const joined = await commit(invite.workspaceId, async (tx) => {
    const { modifiedCount } = await Invite.updateOne(usable, { usedBy: req.user.id }, { session: tx.session });
    if (!modifiedCount) throw new Refusal('code_invalid');
    return enrol(tx, req.user.id, invite.role);
  });
  res.json(joined);
};

export const createInvite = async (req, res) => {
  const { role } = validate(roleSchema, req.body);
  const { workspaceId, userId } = req.member;
  let code;
  do code = Array.from({ length: 6 }, () => CODE_SYMBOLS[randomInt(CODE_SYMBOLS.length)]).join('');
  while (await Invite.exists({ code }));
  const expiresAt = toInstant(Date.now() + 7 * DAY_MS);
  const invite = { code, workspaceId, role, expiresAt, createdBy: userId, usedBy: null };
  await Invite.create(invite);
  res.status(201).json(invite);
};

export const listInvites = async (req, res) => {
  const unused = { workspaceId: req.member.workspaceId, usedBy: null, expiresAt: { $gt: nowInstant() } };
  res.json({ items: await Invite.find(unused, { _id: 0 }).sort({ expiresAt: -1 }).lean(), next: null });
};

export const revokeInvite = async (req, res) => {
  const { code } = validate(joinSchema, req.params);
  const { deletedCount } = await Invite.deleteOne({ workspaceId: req.member.workspaceId, code, usedBy: null });
  if (!deletedCount) throw new Refusal('not_found', { what: 'invite' });
  res.status(204).end();
};
