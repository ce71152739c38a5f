import { FORMAT, KINDS, visibilityKeyOf } from '@field-service/rules';

// A cursor is the reader's prefix, then `position`: the number of the last change that the device has. During a first
// sync that is the counter at its start, followed by `firstSync`: the `kind` reached, the number to go on `after`, and
// that record's `age` if it has begun to age. A limited member's sites come by id, so among them `age` is the last id.
const PROGRESS = /^(?<position>\d+)(?:\.(?<kind>\w+)\.(?<after>\d+)(?:\.(?<age>[\w-]+))?)?$/;

/** All that decides what a device holds. A cursor with another prefix is void. */
export const readerPrefixOf = (workspace, member) =>
  `${workspace.epoch}.${member.id}.${visibilityKeyOf(member)}.v${FORMAT}.`;

export const writeCursor = (prefix, { position, firstSync }) => {
  const parts = firstSync ? [position, firstSync.kind, firstSync.after] : [position];
  if (firstSync?.age) parts.push(Buffer.from(firstSync.age).toString('base64url'));
  return prefix + parts.join('.');
};

/** `{position, firstSync?}`, or null if the cursor is none that this reader can go on from. */
export const readCursor = (prefix, cursor, { counter, oldestPosition = 0 }) => {
  const match = cursor?.startsWith(prefix) && PROGRESS.exec(cursor.slice(prefix.length));
  if (!match) return null;
  const { kind, after } = match.groups;
  const position = Number(match.groups.position);
  if (position > counter || position < oldestPosition || (kind && !KINDS.includes(kind))) return null;
  const age = match.groups.age && Buffer.from(match.groups.age, 'base64url').toString();
  return { position, firstSync: kind && { kind, after: Number(after), age } };
};
