import { randomUUID } from 'node:crypto';
import { FOUNDER_ROLE } from '@field-service/rules';
import { HandOver } from '../../models/accounts.model.js';
import { firstSyncIndexOf, RECORDS } from '../../models/records.model.js';
import { Pace } from '../load/pace.js';
import { createSerialQueues } from '../load/serial-queues.js';
import { openTasksOf } from '../reads/visibility.js';
import { commit } from '../writes/commit.js';

// A member's access ends in one small transaction, which stores a hand-over. Their open tasks then move in batches,
// between which other writers get their turn. Any process can carry on a hand-over that another began.

const [FEWEST_TASKS, MOST_TASKS] = [25, 250];
const CALLER_WAITS_MS = 2000;
const enqueue = createSerialQueues();

/** Stores that the member's open tasks go to the user `successorId`, or to nobody. So do those on their way to them. */
export const startHandOver = async ({ workspaceId, userId }, { actorId, successorId }, session) => {
  const id = randomUUID();
  await HandOver.collection.updateMany({ workspaceId, successorId: userId }, { $set: { successorId } }, { session });
  await HandOver.collection.insertOne({ id, workspaceId, userId, actorId, successorId }, { session });
  return { id, workspaceId };
};

const findOpenTasks = (member, limit, session) => {
  const hint = firstSyncIndexOf('tasks', { byAudience: true });
  return RECORDS.tasks.collection
    .find(openTasksOf(member), { session, hint, projection: { id: 1 }, limit, batchSize: limit + 1 })
    .toArray();
};

const reassign = (tx, { userId, actorId, successorId }, tasks) => {
  const memberOf = (id) => tx.where('members', 'userId', id)[0];
  // It was allowed when it began. Whoever began it may since have left, or be a viewer giving up their own tasks.
  const handler = { ...memberOf(actorId), role: FOUNDER_ROLE, removedAt: null };
  const assigneeId = successorId === userId ? null : successorId;
  for (const { id } of tasks) {
    const { refusal, record } = tx.perform(handler, { op: 'task.update', payload: { id, assigneeId } });
    // The first runs of the rules only find out which records they need.
    if (tx.isMissingRecords) continue;
    if (refusal) throw refusal;
    if (record.assigneeId === userId) throw new Error(`Task ${id} could not be handed over.`);
  }
};

/** Resolves to whether tasks may be left. */
const moveBatch = async ({ id, workspaceId }, pace) => {
  const { size } = pace;
  let startedAt;
  const isFull = await commit(workspaceId, async (tx) => {
    startedAt = performance.now();
    const handOver = await HandOver.collection.findOne({ id }, { session: tx.session });
    if (!handOver) return false;
    const tasks = await findOpenTasks(handOver, size, tx.session);
    tx.want('members');
    tasks.forEach((task) => tx.want('tasks', 'id', task.id));
    await tx.loadWanted();
    await tx.runRules(() => reassign(tx, handOver, tasks));
    if (tasks.length < size) tx.write(HandOver, 'deleteOne', { filter: { id } });
    return tasks.length === size;
  });
  pace.note(size, startedAt);
  return isFull;
};

// The request and the job may both be moving tasks. They take turns, so that other writers wait for one batch only.
const moveWhile = async (handOver, mayGoOn) => {
  const pace = new Pace(FEWEST_TASKS, MOST_TASKS);
  while ((await enqueue(handOver.workspaceId, () => moveBatch(handOver, pace))) && mayGoOn());
};

/** Most hand-overs end within the request that began them. What is left after a moment falls to `continueHandOvers`. */
export const handOverBriefly = async (handOver) => {
  const end = performance.now() + CALLER_WAITS_MS;
  try {
    await moveWhile(handOver, () => performance.now() < end);
  } catch (error) {
    console.error(`A hand-over failed, and will be tried again. ${error.stack}`);
  }
};

export const continueHandOvers = async (signal) => {
  const finish = (handOver) => moveWhile(handOver, () => !signal?.aborted);
  const outcomes = await Promise.allSettled((await HandOver.collection.find().toArray()).map(finish));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
};
