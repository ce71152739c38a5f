// Android cannot read a stored row of more than about 2 MB, and a character takes up to three bytes.
const CHUNK_CHARACTERS = 150_000;
// New records leave room for those in the chunk to grow.
const FILLED_TO = 130_000;

const takeOut = (chunk, id) => {
  const index = chunk.records.findIndex((record) => record.id === id);
  const [record] = chunk.records.splice(index, 1);
  chunk.size -= JSON.stringify(record).length;
  chunk.isUnsaved = true;
};

/**
 * One kind's records, divided among `chunks` of `{key, records, size, isUnsaved}`, to which this adds as needed.
 * Returns a function that stores a record, or with `undefined` removes it.
 */
export const createChunkWriter = (chunks, newKey) => {
  const chunkById = new Map();
  for (const chunk of chunks) {
    for (const { id } of [...chunk.records]) {
      // A save that was cut short can leave a record in two chunks. The next pull brings it again.
      if (chunkById.has(id)) takeOut(chunkById.get(id), id);
      chunkById.set(id, chunk);
    }
  }

  let filling = null;
  const chunkWithRoomFor = (size) => {
    if (filling && filling.size + size <= FILLED_TO) return filling;
    filling = chunks.find((chunk) => chunk.size < FILLED_TO / 2);
    if (!filling) {
      filling = { key: newKey(), records: [], size: 0 };
      chunks.push(filling);
    }
    return filling;
  };

  return (id, record) => {
    const former = chunkById.get(id);
    if (former) takeOut(former, id);
    if (!record) {
      chunkById.delete(id);
      return;
    }
    const size = JSON.stringify(record).length;
    const chunk = former && former.size + size <= CHUNK_CHARACTERS ? former : chunkWithRoomFor(size);
    chunk.records.push(record);
    chunk.size += size;
    chunk.isUnsaved = true;
    chunkById.set(id, chunk);
  };
};
