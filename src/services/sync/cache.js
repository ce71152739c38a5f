import { DECLARATIONS, FORMAT, KINDS, perKind, shapeOf } from '@field-service/rules';
import { createChunkWriter } from './chunks';
import { NewerData, upgraded } from './upgrades';

const SHAPES = KINDS.map(shapeOf).join();
// No server knows this cursor, so it answers with a fresh copy.
const FETCH_AGAIN = 'upgraded';

// These upgrade the index. Records are brought up to date by `withNewFields`.
const UPGRADES = { 1: (index) => ({ ...index, shapes: null }) };

export const keysUnder = async (storage, prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));

const withNewFields = (kind, records) => records.map((record) => ({ ...DECLARATIONS[kind].defaults, ...record }));

/** The server's records on this device, in chunks. An edit rewrites one chunk, and the cursor is saved last. */
export const createCache = (storage, prefix) => {
  const indexKey = `${prefix}index`;
  const newKey = () => prefix + Math.random();
  let chunks = perKind(() => []);
  // Each is made on its kind's first change, so that opening the cache does not index it.
  let writers = {};

  const allChunks = () => KINDS.flatMap((kind) => chunks[kind].map((chunk) => ({ kind, chunk })));

  const read = async () => {
    const [indexText] = await storage.read([indexKey]);
    const { keys, shapes, state } = upgraded(JSON.parse(indexText), UPGRADES, FORMAT);
    const isCurrent = shapes === SHAPES;
    const found = perKind(() => []);
    (await storage.read(keys)).forEach((text, index) => {
      const { kind, records } = JSON.parse(text);
      found[kind].push({
        key: keys[index],
        size: text.length,
        records: isCurrent ? records : withNewFields(kind, records),
      });
    });
    chunks = found;
    // The app that saved it may have passed over kinds that it did not know. It serves until there is a signal.
    return isCurrent ? state : { ...state, cursor: FETCH_AGAIN, serverIsCurrent: false };
  };

  return {
    /** Stores a record, or with `undefined` removes it. */
    place(kind, id, record) {
      writers[kind] ??= createChunkWriter(chunks[kind], newKey);
      writers[kind](id, record);
    },

    /**
     * Passes each chunk's kind and records to `take` and returns the saved state, or null if any part is missing or
     * unreadable. Throws NewerData.
     */
    async load(take) {
      const state = await read().catch((error) => {
        if (error instanceof NewerData) throw error;
        return null;
      });
      allChunks().forEach(({ kind, chunk }) => take(kind, chunk.records));
      return state;
    },

    async save(state) {
      const all = allChunks();
      const unsaved = all.filter(({ chunk }) => chunk.isUnsaved);
      await storage.write(
        unsaved.map(({ kind, chunk }) => [chunk.key, JSON.stringify({ kind, records: chunk.records })]),
      );
      for (const { chunk } of unsaved) chunk.isUnsaved = false;
      const keys = all.map(({ chunk }) => chunk.key);
      await storage.write([[indexKey, JSON.stringify({ format: FORMAT, shapes: SHAPES, state, keys })]]);
    },

    /** Takes the cache off the disk. What is in memory is written again by the next save. */
    async evict() {
      for (const { chunk } of allChunks()) chunk.isUnsaved = true;
      await storage.remove(await keysUnder(storage, prefix));
    },

    forget() {
      chunks = perKind(() => []);
      writers = {};
    },
  };
};
