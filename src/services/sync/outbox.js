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

// An entry that cannot be read is left where it is, and the others go on.
const readable = (texts) =>
  texts.flatMap((text) => {
    try {
      const entry = JSON.parse(text);
      return entry.format === FORMAT ? [entry] : [];
    } catch {
      return [];
    }
  });

/**
 * Unsent and refused work, one key per entry so that no write can damage another. `mirror` holds a second copy, and
 * `makeRoom` is called when an entry does not fit.
 */
export const createOutbox = ({ storage, mirror, makeRoom }, prefix) => ({
  async load() {
    const stored = readable(await storage.read(await keysUnder(storage, prefix)));
    const mirrored = readable((await mirror?.readAll().catch(() => [])) ?? []).filter(({ owner }) => owner === prefix);
    const byId = new Map([...mirrored, ...stored].map((entry) => [entry.id, entry]));
    return [...byId.values()].sort((a, b) => a.order - b.order);
  },

  async save(entry) {
    const text = JSON.stringify({ ...entry, format: FORMAT, owner: prefix });
    const write = () => storage.write([[prefix + entry.id, text]]);
    await write().catch(() => makeRoom().then(write));
    await mirror?.write(entry.id, text).catch(() => {});
  },

  async remove(entries) {
    if (!entries.length) return;
    await mirror?.remove(entries.map(({ id }) => id)).catch(() => {});
    await storage.remove(entries.map(({ id }) => prefix + id));
  },
});
