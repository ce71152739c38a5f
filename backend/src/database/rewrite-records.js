import { isDeepStrictEqual } from 'node:util';
import { DECLARATIONS } from '@field-service/rules';
import { storedFormOf } from './stored-form.js';

const BATCH = 500;

const findParents = async (collection, { parents }, records) => {
  const found = new Map();
  const workspaceIds = [...new Set(records.map(({ workspaceId }) => workspaceId))];
  for (const { kind, field } of parents) {
    const ids = [...new Set(records.map((record) => record[field]).filter(Boolean))];
    const query = { workspaceId: { $in: workspaceIds }, id: { $in: ids } };
    const stored = await collection(kind)
      .find(query, { projection: { json: 0 }, batchSize: BATCH })
      .toArray();
    stored.forEach((parent) => found.set(`${parent.workspaceId} ${kind} ${parent.id}`, parent));
  }
  return found;
};

/** Brings each stored record of a kind up to date with its declaration: its defaults, its audience and its JSON. */
export const rewriteRecords = async (kind, { collection, onProgress }) => {
  const declaration = DECLARATIONS[kind];
  const total = await collection(kind).estimatedDocumentCount();
  const cursor = collection(kind).find({}, { sort: { _id: 1 }, batchSize: BATCH });
  let done = 0;
  while (await cursor.hasNext()) {
    const records = cursor.readBufferedDocuments();
    const parents = await findParents(collection, declaration, records);
    const writes = records.flatMap((record) => {
      const findStored = (parentKind, id) => parents.get(`${record.workspaceId} ${parentKind} ${id}`);
      const replacement = storedFormOf(kind, { ...declaration.defaults, ...record }, findStored);
      const filter = { _id: record._id, seq: record.seq };
      return isDeepStrictEqual(replacement, record) ? [] : [{ replaceOne: { filter, replacement } }];
    });
    if (writes.length) await collection(kind).bulkWrite(writes, { ordered: false });
    done += records.length;
    onProgress(done, total);
  }
};
