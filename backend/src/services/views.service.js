import { memberAsSeenBy } from '@field-service/rules';

/** The projection that leaves out what the server keeps for itself. */
export const WITHOUT_INTERNALS = { _id: 0, seq: 0, fieldEdits: 0, codeKey: 0, readerId: 0 };

export const recordView = (actor, kind, record) =>
  kind === 'members'
    ? memberAsSeenBy(actor, record)
    : Object.fromEntries(Object.entries(record).filter(([field]) => !(field in WITHOUT_INTERNALS)));

export const userView = ({ id, name, email, phone }) => ({ id, name, email, phone: phone ?? null });

export const workspaceView = ({ id, name, timeZone, ownerId, createdAt }) => ({
  id,
  name,
  timeZone,
  ownerId,
  createdAt,
});
