import { DECLARATIONS, LIMITS, nowInstant, OPERATIONS, Refusal } from '@field-service/rules';
import { createCache } from './cache';
import { createLocalCopy } from './local-copy';
import { createOutbox } from './outbox';
import { createPuller, standingOf } from './puller';
import { createPusher } from './pusher';
import { startRunner } from './runner';
import { NewerData } from './upgrades';

const CACHE_IS_NEWER =
  'A newer version of the app has been used on this device. Update this one to work with no signal.';
const STORAGE_FULL = "This device's storage is full, so the change was not saved. Free some space and try again.";

// What to call an action if it is refused, by when its record may be gone.
const subjectOf = (op, record, records) => {
  const referred = DECLARATIONS[OPERATIONS.get(op).kind].references.map(({ kind, field }) =>
    records.get(kind, record[field]),
  );
  return [record, ...referred].map((one) => one?.name ?? one?.title).find(Boolean);
};

// Work on a task says whose the task was on this device, so that the server can tell work that was overtaken.
const withSeenAssignee = ({ op, parts, shared }, records) =>
  parts.map((part) => {
    const { id, taskId } = { ...shared, ...part.payload };
    const task = records.get('tasks', op === 'task.status' ? id : taskId);
    return task ? { ...part, base: { assigneeId: task.assigneeId, ...part.base } } : part;
  });

/** One member's workspace on this device: the cache, the outbox, and the runner that keeps them in step. */
export const openReplica = async ({ server, storage, mirror, newId, ...given }) => {
  const { member, store, onWarning } = given;
  const scope = `${server}|${member.workspaceId}|${member.userId}|`;
  const cache = createCache(storage, `cache|${scope}`);
  const outbox = createOutbox({ storage, mirror, makeRoom: cache.evict, onWarning }, `outbox|${scope}`);
  const copy = createLocalCopy(store, newId, member);
  const closer = new AbortController();
  const known = new Set();
  let order = 0;

  // Takes up the stored entries that are new here: all of them at the start, and later those of other browser tabs.
  const takeUpOutbox = async () => {
    const found = (await outbox.load()).filter(({ id }) => !known.has(id));
    if (!found.length || closer.signal.aborted) return;
    found.forEach(({ id }) => known.add(id));
    order = Math.max(order, found.at(-1).order);
    const unsent = found.filter(({ error }) => !error);
    unsent.forEach(copy.layOver);
    const { waiting, parked } = store.getState();
    const isNewlyParked = ({ id, error }) => error && !parked.some((other) => other.id === id);
    copy.publish({ waiting: [...waiting, ...unsent], parked: [...parked, ...found.filter(isNewlyParked)] });
  };

  let cacheIsNewer = false;
  const refuseNewer = (error) => {
    if (!(error instanceof NewerData)) throw error;
    cacheIsNewer = true;
    onWarning(CACHE_IS_NEWER);
  };
  const state = (await cache.load(copy.fill).catch(refuseNewer)) ?? { cursor: '' };
  await takeUpOutbox();
  copy.publish(standingOf(state));
  // Of several browser tabs, one writes the cache.
  const release = cacheIsNewer ? null : await storage.claim(`cache|${scope}`);
  if (release && !state.cursor) await cache.evict();

  const parts = { ...given, outbox, copy, cache: release && cache, closing: closer.signal };
  const puller = createPuller(parts, state);
  const runner = startRunner({ ...given, push: createPusher(parts), puller, onStatus: store.setState });

  const enqueue = async (action) => {
    if (action.parts.length > LIMITS.bulkTasks) throw new Refusal('bulk_too_large');
    if (!action.parts.length) return [];
    const entry = { createdAt: nowInstant(), seenAt: puller.seenAt(), ...action, id: newId(), order: (order += 1) };
    entry.parts = withSeenAssignee(action, copy.records);
    const outcomes = copy.tryOut(entry);
    const refused = outcomes.find(({ refusal }) => refusal);
    if (refused) throw refused.refusal;
    entry.subject = subjectOf(entry.op, outcomes[0].record, copy.records);
    known.add(entry.id);
    try {
      await outbox.save(entry);
    } catch {
      throw new Error(STORAGE_FULL);
    }
    if (!closer.signal.aborted) {
      copy.layOver(entry);
      copy.publish({ waiting: [...store.getState().waiting, entry] });
      runner.wake();
    }
    return outcomes.map(({ record }) => record);
  };

  const discard = async (entry) => {
    known.add(entry.id);
    await outbox.remove([entry]);
    store.setState({ parked: store.getState().parked.filter(({ id }) => id !== entry.id) });
  };

  return {
    /** Stores an action in the outbox and shows it. Resolves to its records, or rejects with nothing changed. */
    submit: (op, payloads, shared) => enqueue({ op, parts: payloads, shared }),

    /** Queues a refused entry as a new one. An edit counts as made now, and other work keeps its time. */
    async retry(entry) {
      const { op, shared, createdAt } = entry;
      await enqueue({
        op,
        parts: entry.parts,
        shared,
        ...(!op.endsWith('.update') && { createdAt, seenAt: entry.seenAt }),
      });
      await discard(entry);
    },

    discard,

    wake: () => takeUpOutbox().then(runner.wake, runner.wake),

    /** Stops syncing. With `erase` the cache goes too. The outbox always stays. */
    async close(erase) {
      closer.abort();
      await runner.stop();
      if (erase) await cache.evict();
      release?.();
    },
  };
};
