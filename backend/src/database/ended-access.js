import { can, hasAccessEnded, mayBeLimited, nowInstant } from '@field-service/rules';
import { Invite, Workspace } from '../models/accounts.model.js';
import { KeySecret, REVOKED } from '../models/key-secrets.model.js';
import { RECORDS } from '../models/records.model.js';

const keepKeysRevoked = async (staged) => {
  const revoked = await KeySecret.collection.distinct('id', REVOKED);
  await staged(KeySecret).updateMany({ id: { $in: revoked } }, { $set: REVOKED });
};

const keepInvitesSpent = async (staged, workspaceId) => {
  const unused = { workspaceId, usedBy: null };
  await staged(Invite).deleteMany({ ...unused, code: { $nin: await Invite.collection.distinct('code', unused) } });
};

// They get a last day, and are not removed, so that they keep their tasks and an admin can let them back in.
const keepLeaversOut = async (staged, workspaceId) => {
  const current = await RECORDS.members.collection.find({ workspaceId }).toArray();
  const endOf = (member) => member.removedAt ?? (hasAccessEnded(member, nowInstant()) ? member.accessUntil : null);
  const endedAt = new Map(current.map((member) => [member.userId, endOf(member)]));
  const restored = await staged(RECORDS.members).find({ workspaceId, removedAt: null }).toArray();
  const keepsAnAdmin = restored.some((member) => can(member, 'team.manage') && !endedAt.get(member.userId));
  for (const { id, userId, role } of restored) {
    const accessUntil = endedAt.get(userId);
    if (!accessUntil || !(mayBeLimited(role) || keepsAnAdmin)) continue;
    const terms = { accessUntil, ...(!mayBeLimited(role) && { role: 'viewer' }) };
    await staged(RECORDS.members).updateOne({ workspaceId, id }, { $set: terms });
  }
};

/** Keeps a restore from letting back in a key, an invite or a person whose access has ended since the backup. */
export const keepAccessEnded = async (collectionNamed) => {
  const staged = ({ collection }) => collectionNamed(collection.name);
  await keepKeysRevoked(staged);
  for (const workspaceId of await Workspace.collection.distinct('id')) {
    await keepInvitesSpent(staged, workspaceId);
    await keepLeaversOut(staged, workspaceId);
  }
};
