import { keysUnder } from './cache';
import { NewerData, upgraded } from './upgrades';

const FORMAT = 2;

// Format 2 may hold operations and fields that an older app would show wrongly. Format 1 holds nothing that it lacks.
const UPGRADES = { 1: (entry) => entry };

const FROM_NEWER_APP = 'Some unsent work was saved by a newer version of the app. Update the app to send it.';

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
const readable = (texts, isOwner, onNewer) =>
  texts.flatMap((text) => {
    try {
      const entry = JSON.parse(text);
      return isOwner(entry.owner) ? [upgraded(entry, UPGRADES, FORMAT)] : [];
    } catch (error) {
      if (error instanceof NewerData) onNewer();
      return [];
    }
  });

/** Erases the mirror's entries whose owner passes the test. */
export const eraseMirrored = async (mirror, isOwner) => {
  const entries = readable(await mirror.readAll(), isOwner, () => {});
  await mirror.remove(entries.map(({ id }) => id));
};

/**
 * Unsent and refused work, one key per entry so that no write can damage another. `mirror` holds a second copy, and
 * `makeRoom` is called when an entry does not fit.
 */
export const createOutbox = ({ storage, mirror, makeRoom, onWarning }, prefix) => ({
  async load() {
    const stored = await storage.read(await keysUnder(storage, prefix));
    const mirrored = (await mirror?.readAll().catch(() => [])) ?? [];
    let hasNewer = false;
    const entries = readable(
      [...mirrored, ...stored],
      (owner) => owner === prefix,
      () => (hasNewer = true),
    );
    if (hasNewer) onWarning(FROM_NEWER_APP);
    const byId = new Map(entries.map((entry) => [entry.id, entry]));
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
