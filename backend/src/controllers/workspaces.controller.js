import { randomUUID } from 'node:crypto';
import {
  DECLARATIONS,
  FOUNDER_ROLE,
  joinSchema,
  nowInstant,
  Refusal,
  termsOf,
  validate,
  workspaceChangeSchema,
  workspaceSchema,
} from '@field-service/rules';
import { Invite, User, Workspace } from '../models/accounts.model.js';
import { audit } from '../services/team/audit.js';
import { commit } from '../services/writes/commit.js';
import { limitGuesses } from '../services/accounts/rate-limits.js';
import { stillUsable, usableInvite } from '../services/invites/invites.js';
import { actorWho } from '../services/team/members.js';
import { recordView, workspaceView } from '../services/reads/views.js';

/** Makes the user a member on these `terms`, which are fields of a member. */
const enrol = async (tx, userId, terms) => {
  const workspaceId = tx.workspace.id;
  const options = { session: tx.session, lean: true };
  const user = await User.findOneAndUpdate({ id: userId, workspaceId: null }, { workspaceId }, options);
  if (!user) throw new Refusal('already_member');
  const { name, email, phone } = user;
  const member = await tx.runRules(() => {
    const id = tx.where('members', 'userId', userId)[0]?.id ?? randomUUID();
    const standing = { ...DECLARATIONS.members.defaults, ...terms, joinedAt: tx.now };
    if (terms.regionIds) standing.limitedAt = tx.now;
    const record = { id, workspaceId, userId, name, email, phone, ...standing };
    tx.apply([{ kind: 'members', record }]);
    return record;
  });
  await audit(member, 'member.join', terms, tx.session);
  return { workspace: workspaceView(tx.workspace), member: recordView(member, 'members', member) };
};

export const createWorkspace = async (req, res) => {
  const { name, timeZone = 'UTC' } = validate(workspaceSchema, req.body);
  if (req.member) throw new Refusal('already_member');
  const id = randomUUID();
  const feed = { epoch: randomUUID(), counter: 0, seq: 0, liveLocations: 0 };
  await Workspace.create({ id, name, timeZone, ownerId: req.user.id, createdAt: nowInstant(), ...feed });
  res.status(201).json(await commit(id, (tx) => enrol(tx, req.user.id, { role: FOUNDER_ROLE })));
};

const redeem = async (code, userId) => {
  const invite = await usableInvite(code);
  const usable = { code, ...stillUsable() };
  return commit(invite.workspaceId, async (tx) => {
    const { modifiedCount } = await Invite.updateOne(usable, { usedBy: userId }, { session: tx.session });
    if (!modifiedCount) throw new Refusal('code_invalid');
    return enrol(tx, userId, termsOf(invite));
  });
};

export const joinWorkspace = async (req, res) => {
  const { code } = validate(joinSchema, req.body);
  if (req.member) throw new Refusal('already_member');
  res.json(await limitGuesses(req.ip, `invite ${req.user.id}`, () => redeem(code, req.user.id)));
};

export const updateWorkspace = async (req, res) => {
  const changes = validate(workspaceChangeSchema, req.body);
  const workspace = await commit(req.member.workspaceId, async (tx) => {
    await tx.runRules(() => actorWho(tx, req.member, 'workspace.manage'));
    tx.workspaceChanges = changes;
    await audit(req.member, 'workspace.update', changes, tx.session);
    return { ...tx.workspace, ...changes };
  });
  res.json(workspaceView(workspace));
};
