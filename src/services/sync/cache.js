const FORMAT = 1;
// Android cannot read a stored row of more than about 2 MB, and a character takes up to three bytes.
const CHUNK_CHARACTERS = 150_000;

export const keysUnder = async (storage, prefix) => (await storage.keys()).filter((key) => key.startsWith(prefix));

/** The server's records on this device, in chunks. An edit rewrites one chunk, and the cursor is saved last. */
export const createCache = (storage, prefix) => {
  const indexKey = `${prefix}index`;
  let chunks = [];
  let homes = null;

  const homeOf = (kind, id) => {
    homes ??= new Map(chunks.flatMap((chunk) => [...chunk.records.keys()].map((key) => [chunk.kind + key, chunk])));
    return homes.get(kind + id);
  };

  const place = (kind, id, record) => {
    let home = homeOf(kind, id);
    if (home?.records.has(id)) {
      home.size -= JSON.stringify(home.records.get(id)).length;
      home.records.delete(id);
      home.dirty = true;
    }
    if (!record) return;
    const size = JSON.stringify(record).length;
    const fits = (chunk) => chunk?.kind === kind && chunk.size + size <= CHUNK_CHARACTERS;
    if (!fits(home)) home = chunks.find(fits);
    if (!home) chunks.push((home = { key: prefix + Math.random(), kind, size: 0, records: new Map() }));
    Object.assign(home, { size: home.size + size, dirty: true }).records.set(id, record);
    homes.set(kind + id, home);
  };

  return {
    place,

    /** Passes each record to `visit` and returns the saved state, or null if any part is missing or unreadable. */
    async load(visit) {
      try {
        const { format, state, keys } = JSON.parse((await storage.read([indexKey]))[0]);
        if (format !== FORMAT) return null;
        chunks = (await storage.read(keys)).map((text, index) => {
          const { kind, records } = JSON.parse(text);
          return { key: keys[index], kind, size: text.length, records: new Map(records.map((one) => [one.id, one])) };
        });
        chunks.forEach(({ kind, records }) => records.forEach((record) => visit(kind, record)));
        return state;
      } catch {
        return null;
      }
    },

    async save(state) {
      const dirty = chunks.filter((chunk) => chunk.dirty);
      await storage.write(
        dirty.map(({ key, kind, records }) => [key, JSON.stringify({ kind, records: [...records.values()] })]),
      );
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
      homes = null;
    },
  };
};
