import { randomUUID } from 'node:crypto';
import { DAY_MS, LIMITS, nowInstant, toInstant } from '@field-service/rules';

export const itemOf = (op, payload, daysAgo = 0) => ({
  id: randomUUID(),
  op,
  payload: { id: randomUUID(), ...payload },
  createdAt: toInstant(Date.now() - daysAgo * DAY_MS),
});

/** Sends the items in outbox batches, and resolves to their results. */
export const sendItems = async (client, items) => {
  const results = [];
  for (let start = 0; start < items.length; start += LIMITS.batchItems) {
    const batch = { sentAt: nowInstant(), items: items.slice(start, start + LIMITS.batchItems) };
    results.push(...(await client.post('/sync', batch)).body.results);
  }
  return results;
};

/** Adds `count` copies of a task finished a year ago, with its note, history and visit, straight to the database. */
export const addOldWork = async (db, admin, task, count) => {
  const workspaceId = admin.workspace.id;
  const id = randomUUID();
  await sendItems(admin, [
    itemOf('task.create', { ...task, id }, 365),
    itemOf('task.status', { id, status: 'active' }, 365),
    itemOf('note.create', { taskId: id, text: 'All in order.' }, 365),
    itemOf('visit.create', { taskId: id, locationId: task.locationId, outcome: 'done' }, 365),
    itemOf('task.status', { id, status: 'completed' }, 365),
  ]);
  for (const [kind, field] of Object.entries({ tasks: 'id', notes: 'taskId', history: 'taskId', visits: 'taskId' })) {
    for (const { _id } of await db
      .collection(kind)
      .find({ workspaceId, [field]: id })
      .toArray()) {
      const numbering = { $inc: { counter: count }, $set: { revision: randomUUID() } };
      const { counter } = await db.collection('workspaces').findOneAndUpdate({ id: workspaceId }, numbering);
      const numbered = (name) => ({ $concat: [`$${name}`, '-', { $toString: '$copy' }] });
      const earlier = { $dateToString: { date: { $subtract: [{ $toDate: '$at' }, '$copy'] } } };
      const own = { id: numbered('id'), [field]: numbered(field), seq: { $add: [counter, '$copy'] } };
      const stages = [
        { $match: { _id } },
        { $set: { copy: { $range: [1, count + 1] } } },
        { $unwind: '$copy' },
        { $set: { ...own, ...(kind === 'visits' && { at: earlier }) } },
        { $unset: ['_id', 'copy'] },
        { $merge: { into: kind, whenMatched: 'fail' } },
      ];
      await db.collection(kind).aggregate(stages).toArray();
    }
  }
};

/** Resolves to how many documents the database read while `work` ran. */
export const countReads = async (db, work) => {
  await db.createCollection('system.profile', { capped: true, size: 2 ** 25 });
  await db.command({ profile: 2 });
  await work().finally(() => db.command({ profile: 0 }));
  const profile = db.collection('system.profile');
  const operations = await profile.find({}, { readConcern: { level: 'local' } }).toArray();
  await profile.drop();
  // A change stream reads the log of every database on the server.
  const queries = operations.filter(
    ({ originatingCommand, command }) => !(originatingCommand ?? command)?.pipeline?.[0]?.$changeStream,
  );
  return queries.reduce((sum, { docsExamined = 0 }) => sum + docsExamined, 0);
};

/** Pulls the feed to its end, and resolves to its pages. */
export const pullPages = async (client, cursor = '') => {
  const pages = [];
  do pages.push((await client.get(`/sync?cursor=${pages.at(-1)?.cursor ?? cursor}`)).body);
  while (pages.at(-1).more);
  return pages;
};

export const recordsIn = (pages) => pages.flatMap(({ changes }) => Object.values(changes).flat());
