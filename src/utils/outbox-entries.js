import { counted } from '@field-service/rules';

const TYPED_FIELDS = ['name', 'title', 'code', 'type', 'address', 'description', 'notes', 'note', 'text'];
const NOUNS = { region: 'region', location: 'site', task: 'task', note: 'note', visit: 'visit', route: 'route' };
const DEEDS = {
  create: 'New',
  update: 'Edit of',
  status: 'Status change of',
  delete: 'Removal of',
  restore: 'Restoring of',
};
const EVIDENCE = { 'note.create': 'Note on', 'visit.create': 'Visit to' };

const payloadsOf = ({ shared, parts }) => parts.map(({ payload }) => ({ ...shared, ...payload }));

/** How many changes these outbox entries hold that the server has not had. */
export const countUnsent = (entries) =>
  entries.reduce((total, { parts, sent }) => total + (sent ? 0 : parts.length), 0);

/** "Edit of site Mill Lane", "Note on Inspect fence", "3 new tasks". */
export const describeEntry = ({ op, parts, subject = '' }) => {
  const [noun, deed] = op.split('.');
  if (parts.length > 1)
    return deed === 'create'
      ? counted(parts.length, `new ${NOUNS[noun]}`)
      : `${DEEDS[deed]} ${counted(parts.length, NOUNS[noun])}`;
  return `${EVIDENCE[op] ?? `${DEEDS[deed]} ${NOUNS[noun]}`} ${subject && `“${subject}”`}`.trim();
};

/** What the user typed into an entry, a field to a line. */
export const typedTextOf = (entry) => {
  const [payload] = payloadsOf(entry);
  return TYPED_FIELDS.map((field) => payload[field])
    .filter(Boolean)
    .join('\n');
};

/** Refused entries in groups: one that was refused for itself, then those that need a record or a status from the group. */
export const groupRefused = (parked) => {
  const groups = [];
  const providers = new Map();
  for (const entry of [...parked].sort((a, b) => a.order - b.order)) {
    const payloads = payloadsOf(entry);
    const needs = payloads.flatMap(({ id, taskId, locationId, regionId, stopIds = [] }) => [
      ...[id, taskId, locationId, regionId, ...stopIds],
      `${entry.op} ${id}`,
    ]);
    const group = providers.get(needs.find((need) => providers.has(need))) ?? groups[groups.push([]) - 1];
    group.push(entry);
    for (const { id } of payloads) {
      if (/create|restore/.test(entry.op)) providers.set(id, group);
      if (entry.op === 'task.status') providers.set(`${entry.op} ${id}`, group);
    }
  }
  return groups;
};
