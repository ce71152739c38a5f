import { COLUMN_BATCH } from '@field-service/rules';

const RECORDS_PER_CHUNK = COLUMN_BATCH;

const placeIn = (chunk, id) => chunk.records.findIndex((record) => record.id === id);

const markChanged = (chunk) => {
  chunk.isUnsaved = true;
  chunk.columns = null;
};

const takeOut = (chunk, id) => {
  chunk.records.splice(placeIn(chunk, id), 1);
  markChanged(chunk);
};

const indexById = (chunks) => {
  const chunkById = new Map();
  for (const chunk of chunks) {
    for (const { id } of [...chunk.records]) {
      // In format 1, a save that was cut short could leave a record in two chunks.
      if (chunkById.has(id)) takeOut(chunkById.get(id), id);
      chunkById.set(id, chunk);
    }
  }
  return chunkById;
};

/** One kind's records, divided among a `list` of chunks, each `{key, records, isUnsaved, columns}`. */
export const createChunks = (newKey) => {
  const list = [];
  const newChunk = (records) => ({ key: newKey(), records, isUnsaved: true, columns: null });
  // Made when a record first changes, so that neither opening the cache nor a first sync has to.
  let chunkById = null;
  let filling = null;

  const chunkWithRoom = () => {
    if (filling && filling.records.length < RECORDS_PER_CHUNK) return filling;
    filling = list.find(({ records }) => records.length < RECORDS_PER_CHUNK / 2);
    if (!filling) list.push((filling = newChunk([])));
    return filling;
  };

  return {
    list,

    dropRepeats() {
      chunkById = indexById(list);
    },

    add(record) {
      const chunk = chunkWithRoom();
      chunk.records.push(record);
      markChanged(chunk);
      chunkById?.set(record.id, chunk);
    },

    /** Adds new records as a chunk of their own, with the `columns` that they came in. */
    addAll(records, columns) {
      const chunk = { ...newChunk(records), columns };
      list.push(chunk);
      if (chunkById) records.forEach(({ id }) => chunkById.set(id, chunk));
    },

    /** Replaces a record that is here, or with `undefined` removes it. */
    replace(id, record) {
      chunkById ??= indexById(list);
      const chunk = chunkById.get(id);
      if (record) {
        chunk.records[placeIn(chunk, id)] = record;
        markChanged(chunk);
      } else {
        takeOut(chunk, id);
        chunkById.delete(id);
      }
    },

    /** Puts two halves in a chunk's place, and returns them. Both get new keys, so a save that is cut short loses nothing. */
    split(chunk) {
      const middle = Math.ceil(chunk.records.length / 2);
      const halves = [chunk.records.slice(0, middle), chunk.records.slice(middle)].map(newChunk);
      list.splice(list.indexOf(chunk), 1, ...halves);
      halves.forEach((half) => half.records.forEach(({ id }) => chunkById?.set(id, half)));
      filling = null;
      return halves;
    },
  };
};
