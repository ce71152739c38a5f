import { columnsOfKind, DECLARATIONS, FORMAT, fromColumns, KINDS, perKind, shapeOf } from '@field-service/rules';
import { createChunks } from './chunks';
import { NewerData, upgraded } from './upgrades';

const SHAPES = KINDS.map(shapeOf).join();
// No server knows this cursor, so it answers with a fresh copy.
const FETCH_AGAIN = 'upgraded';
// Android cannot read a stored row of more than about 2 MB, and a character takes up to three bytes.
const MOST_ROW_CHARACTERS = 500_000;

// These upgrade the index. Records are brought up to date by `withNewFields`.
const UPGRADES = { 1: (index) => ({ ...index, shapes: null }) };

export const keysUnder = async (storage, prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));

const withNewFields = (kind, records) => records.map((record) => ({ ...DECLARATIONS[kind].defaults, ...record }));

const textOf = (kind, { records, columns }) => JSON.stringify({ kind, ...(columns ?? columnsOfKind(kind, records)) });

// Format 1 stored a plain list of records.
const recordsIn = (stored) => stored.records ?? fromColumns(stored);

/** The server's records on this device, in chunks. An edit rewrites one chunk, and the cursor is saved last. */
export const createCache = (storage, prefix) => {
  const indexKey = `${prefix}index`;
  const noChunks = () => perKind(() => createChunks(() => prefix + Math.random()));
  let chunks = noChunks();

  const allChunks = () => KINDS.flatMap((kind) => chunks[kind].list.map((chunk) => ({ kind, chunk })));

  const read = async () => {
    const [indexText] = await storage.read([indexKey]);
    const { keys, shapes, state } = upgraded(JSON.parse(indexText), UPGRADES, FORMAT);
    const isCurrent = shapes === SHAPES;
    const found = noChunks();
    (await storage.read(keys)).forEach((text, index) => {
      const stored = JSON.parse(text);
      const records = isCurrent ? recordsIn(stored) : withNewFields(stored.kind, recordsIn(stored));
      found[stored.kind].list.push({ key: keys[index], records });
    });
    chunks = found;
    if (!isCurrent) KINDS.forEach((kind) => chunks[kind].dropRepeats());
    // The app that saved it may have passed over kinds that it did not know. It serves until there is a signal.
    return isCurrent ? state : { ...state, cursor: FETCH_AGAIN, serverIsCurrent: false };
  };

  /** The chunk as `{chunk, text}`, or its parts if it is too long for one row. */
  const rowsOf = (kind, chunk) => {
    const text = textOf(kind, chunk);
    if (text.length <= MOST_ROW_CHARACTERS || chunk.records.length === 1) return [{ chunk, text }];
    return chunks[kind].split(chunk).flatMap((half) => rowsOf(kind, half));
  };

  return {
    /** Stores a record in place of the `previous` one with its id. Either may be undefined. */
    place(kind, record, previous) {
      if (previous) chunks[kind].replace(previous.id, record);
      else if (record) chunks[kind].add(record);
    },

    /** Stores records that are all new. The `batches` of columns that they came in are saved, and not made again. */
    placeNew(kind, records, batches) {
      let from = 0;
      for (const columns of batches) {
        chunks[kind].addAll(records.slice(from, from + columns.count), columns);
        from += columns.count;
      }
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
      const unsaved = allChunks().filter(({ chunk }) => chunk.isUnsaved);
      const rows = unsaved.flatMap(({ kind, chunk }) => rowsOf(kind, chunk));
      await storage.write(rows.map(({ chunk, text }) => [chunk.key, text]));
      for (const { chunk } of rows) Object.assign(chunk, { isUnsaved: false, columns: null });
      const keys = allChunks().map(({ chunk }) => chunk.key);
      await storage.write([[indexKey, JSON.stringify({ format: FORMAT, shapes: SHAPES, state, keys })]]);
      const keysOfSplit = unsaved.map(({ chunk }) => chunk.key).filter((key) => !keys.includes(key));
      if (keysOfSplit.length) await storage.remove(keysOfSplit);
    },

    /** Takes the cache off the disk. What is in memory is written again by the next save. */
    async evict() {
      for (const { chunk } of allChunks()) chunk.isUnsaved = true;
      await storage.remove(await keysUnder(storage, prefix));
    },

    forget() {
      chunks = noChunks();
    },
  };
};
