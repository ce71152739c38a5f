import { keysUnder } from './cache';

const FORMAT = 1;

/** An entry is one action: an `op` for each of its `parts`, whose payloads add to `shared`. */
export const itemsOf = ({ id, op, shared, parts, createdAt, seenAt }) =>
  parts.map(({ payload, base }, index) => ({
    id: `${id}:${index}`,
    op,
    payload: { ...shared, ...payload },
    base,
    createdAt,
    seenAt,
  }));

/** Unsent and refused work, one key per entry so that no write can damage another. */
export const createOutbox = (storage, prefix) => ({
  async load() {
    const texts = await storage.read(await keysUnder(storage, prefix));
    return texts
      .filter(Boolean)
      .map((text) => JSON.parse(text))
      .sort((a, b) => a.order - b.order);
  },
  save: (entry) => storage.write([[prefix + entry.id, JSON.stringify({ format: FORMAT, ...entry })]]),
  remove: (entries) => storage.remove(entries.map(({ id }) => prefix + id)),
});
