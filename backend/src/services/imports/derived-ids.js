import { parse, v5 as uuidOf } from 'uuid';

const NAMESPACE = parse(uuidOf.URL);

/**
 * An id made from what identifies a record. Two imports that overlap, in any processes, give one new site the same id,
 * so only one of them creates it. The first release made ids in the same way.
 */
export const derivedId = (workspaceId, key, attempt = 0) =>
  uuidOf(Buffer.from(`${workspaceId} ${attempt} ${key}`), NAMESPACE);

/** Returns a function from a key to a derived id that none of the records holds, and that it has not given before. */
export const idMaker = (workspaceId, records) => {
  const taken = new Set(records.map(({ id }) => id));
  const attempts = new Map();
  return (key) => {
    for (let attempt = attempts.get(key) ?? 0; ; attempt += 1) {
      const id = derivedId(workspaceId, key, attempt);
      attempts.set(key, attempt + 1);
      if (!taken.has(id)) return id;
    }
  };
};
