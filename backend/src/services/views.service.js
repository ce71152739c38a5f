import { memberAsSeenBy } from '@field-service/rules';

/** The projection that leaves out what the server keeps for itself. */
export const WITHOUT_INTERNALS = { _id: 0, seq: 0, fieldEdits: 0, codeKey: 0, readerId: 0, closedAt: 0, json: 0 };

export const withoutInternals = (record) => {
  const view = {};
  for (const field in record) if (!(field in WITHOUT_INTERNALS)) view[field] = record[field];
  return view;
};

export const recordView = (actor, kind, record) =>
  kind === 'members' ? memberAsSeenBy(actor, record) : withoutInternals(record);

/** Whether devices drop the record. They keep a deleted site, which old work still names. */
export const isGone = (kind, record) => Boolean(record.deleted) && kind !== 'locations';

export const userView = ({ id, name, email, phone }) => ({ id, name, email, phone: phone ?? null });

export const workspaceView = ({ id, name, timeZone, ownerId, createdAt }) => ({
  id,
  name,
  timeZone,
  ownerId,
  createdAt,
});
