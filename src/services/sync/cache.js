const FORMAT = 1;
// Android cannot read a stored row of more than about 2 MB, and a character takes up to three bytes.
const CHUNK_CHARACTERS = 150_000;
// New records leave room for those in the chunk to grow.
const FILLED_TO = 130_000;

export const keysUnder = async (storage, prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));

/** The server's records on this device, in chunks. An edit rewrites one chunk, and the cursor is saved last. */
export const createCache = (storage, prefix) => {
  const indexKey = `${prefix}index`;
  let chunks = [];
  // Per kind, made on its first change: the chunk that holds each id, and the chunk that takes new records.
  let shelves = {};

  const takeOut = (chunk, id) => {
    const place = chunk.records.findIndex((record) => record.id === id);
    chunk.size -= JSON.stringify(chunk.records.splice(place, 1)[0]).length;
    chunk.dirty = true;
  };

  const newShelf = (kind) => {
    const homes = new Map();
    for (const chunk of chunks.filter((one) => one.kind === kind)) {
      for (const { id } of [...chunk.records]) {
        // A save that was cut short can leave a record in two chunks. The next pull brings it again.
        if (homes.has(id)) takeOut(homes.get(id), id);
        homes.set(id, chunk);
      }
    }
    return { homes, filling: null };
  };

  const roomyChunk = (kind) => {
    const roomy = chunks.find((chunk) => chunk.kind === kind && chunk.size < FILLED_TO / 2);
    return roomy ?? chunks[chunks.push({ key: prefix + Math.random(), kind, size: 0, records: [] }) - 1];
  };

  return {
    /** Stores a record, or with `undefined` removes it. */
    place(kind, id, record) {
      const shelf = (shelves[kind] ??= newShelf(kind));
      let home = shelf.homes.get(id);
      if (home) takeOut(home, id);
      if (!record) return shelf.homes.delete(id);
      const size = JSON.stringify(record).length;
      if (!(home?.size + size <= CHUNK_CHARACTERS)) {
        if (!(shelf.filling?.size + size <= FILLED_TO)) shelf.filling = roomyChunk(kind);
        home = shelf.filling;
      }
      home.records.push(record);
      home.size += size;
      home.dirty = true;
      shelf.homes.set(id, home);
    },

    /** Passes each chunk's kind and records to `take` and returns the saved state, or null if any part is missing or unreadable. */
    async load(take) {
      let index;
      try {
        index = JSON.parse((await storage.read([indexKey]))[0]);
        if (index.format !== FORMAT) return null;
        chunks = (await storage.read(index.keys)).map((text, place) => ({
          key: index.keys[place],
          size: text.length,
          ...JSON.parse(text),
        }));
      } catch {
        return null;
      }
      chunks.forEach(({ kind, records }) => take(kind, records));
      return index.state;
    },

    async save(state) {
      const dirty = chunks.filter((chunk) => chunk.dirty);
      await storage.write(dirty.map(({ key, kind, records }) => [key, JSON.stringify({ kind, records })]));
      dirty.forEach((chunk) => Object.assign(chunk, { dirty: false }));
      await storage.write([[indexKey, JSON.stringify({ format: FORMAT, state, keys: chunks.map(({ key }) => key) })]]);
    },

    /** Takes the cache off the disk. What is in memory is written again by the next save. */
    async evict() {
      chunks.forEach((chunk) => Object.assign(chunk, { dirty: true }));
      await storage.remove(await keysUnder(storage, prefix));
    },

    forget() {
      chunks = [];
      shelves = {};
    },
  };
};
