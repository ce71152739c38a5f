import { DECLARATIONS, OPERATIONS } from '@field-service/rules';

export const payloadsOf = ({ shared, parts }) => parts.map(({ payload }) => ({ ...shared, ...payload }));

export const kindOf = (op) => OPERATIONS.get(op).kind;

/** Whether the entry is something that the user did, and that the server has not had. */
export const isUnsentWork = ({ op, sent }) => !sent && !OPERATIONS.get(op)?.isQuiet;

/** How many changes these outbox entries hold that the server has not had. */
export const countUnsent = (entries) =>
  entries.filter(isUnsentWork).reduce((total, { parts }) => total + parts.length, 0);

/** The records that an operation is about, as `{kind, id}`: its own, and then those that it names, parents first. */
export const recordsNamedBy = (op, payload, records) => {
  const { name, parents, references } = DECLARATIONS[kindOf(op)];
  const values = { ...records.get(name, payload.id), ...payload };
  const links = [...parents, ...references].map(({ kind, field }) => ({ kind, id: values[field] }));
  return [{ kind: name, id: payload.id }, ...links.filter(({ id }) => typeof id === 'string')];
};

/** What to call the record of an operation. It is noted early, since by the time of a refusal the record may be gone. */
export const subjectOf = (op, payload, records) => {
  const [own, ...others] = recordsNamedBy(op, payload, records).map(({ kind, id }) => records.get(kind, id));
  const named = [{ ...own, ...payload }, ...others].find((record) => record?.name ?? record?.title);
  if (!named) return payload.label ?? own?.label;
  const site = records.get('locations', named.locationId);
  return site ? `${named.title} at ${site.name}` : (named.name ?? named.title);
};

/** Refused entries in groups: one that was refused for itself, then those that need a record or a status from the group. */
export const groupRefused = (parked) => {
  const groups = [];
  const providers = new Map();
  for (const entry of [...parked].sort((a, b) => a.order - b.order)) {
    const payloads = payloadsOf(entry);
    const needs = payloads.flatMap((payload) => [...Object.values(payload).flat(), `${entry.op} ${payload.id}`]);
    let group = providers.get(needs.find((need) => providers.has(need)));
    if (!group) {
      group = [];
      groups.push(group);
    }
    group.push(entry);
    for (const { id } of payloads) {
      if (/create|restore/.test(entry.op)) providers.set(id, group);
      if (entry.op === 'task.status') providers.set(`${entry.op} ${id}`, group);
    }
  }
  return groups;
};
