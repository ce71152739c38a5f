import { LIMITS, nowInstant, OPERATIONS, Refusal } from '@field-service/rules';
import { subjectOf } from '../../utils/outbox-entries';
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

// Work on a task says how the task stood on this device, so that the server can tell work that was overtaken.
const withSeenTask = ({ op, parts, shared }, records) =>
  parts.map((part) => {
    const { id, taskId } = { ...shared, ...part.payload };
    const task = records.get('tasks', OPERATIONS.get(op)?.kind === 'tasks' ? id : taskId);
    if (!task || task.deleted) return part;
    return { ...part, base: { assigneeId: task.assigneeId, status: task.status, ...part.base } };
  });

/** Moves the values that all of a bulk action's parts have to `shared`, where they are stored, and corrected, once. */
const withCommonShared = ({ parts, shared }) => {
  const isCommon = ([field, value]) => field !== 'id' && parts.every(({ payload }) => payload[field] === value);
  const common = Object.fromEntries(parts.length > 1 ? Object.entries(parts[0].payload).filter(isCommon) : []);
  if (!Object.keys(common).length) return { parts, shared };
  const ownOf = (payload) => Object.fromEntries(Object.entries(payload).filter(([field]) => !(field in common)));
  return { parts: parts.map((part) => ({ ...part, payload: ownOf(part.payload) })), shared: { ...shared, ...common } };
};

/** A refused entry as a new action, with these `changes`. Field work keeps its time, and the rest counts as done now. */
const repeatOf = ({ op, shared, parts, createdAt, seenAt, error }, changes) => {
  const keepsTime = /\.(create|status|set)$/.test(op) && error?.code !== 'item_too_old';
  const corrected = parts.map(({ payload, base }) => ({ payload: { ...payload, ...changes }, base }));
  return { op, shared, parts: corrected, ...(keepsTime && { createdAt, seenAt }) };
};

/** One member's workspace on this device: the cache, the outbox, and the runner that keeps them in step. */
export const openReplica = async ({ server, storage, mirror, newId, ...given }) => {
  const { member, store, onWarning } = given;
  const owner = `${server}|${member.workspaceId}|${member.userId}|`;
  const cache = createCache(storage, `cache|${owner}`);
  const outbox = createOutbox({ storage, mirror, makeRoom: cache.evict, onWarning }, `outbox|${owner}`);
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
  const release = cacheIsNewer ? null : await storage.claim(`cache|${owner}`);
  if (release && !state.cursor) await cache.evict();

  const parts = { ...given, outbox, copy, cache: release && cache, closing: closer.signal };
  const puller = createPuller(parts, state);
  const runner = startRunner({
    ...given,
    push: createPusher(parts, puller.clockErrorMs),
    puller,
    onStatus: store.setState,
  });

  const dated = (action) => ({ createdAt: nowInstant(), seenAt: puller.seenAt(), ...action });

  const enqueue = async (action) => {
    if (action.parts.length > LIMITS.bulkTasks) throw new Refusal('bulk_too_large');
    const outcomes = copy.tryOut(dated(action));
    const refused = outcomes.find(({ refusal }) => refusal && !OPERATIONS.get(action.op)?.isHarmless?.(refusal));
    if (refused) throw refused.refusal;
    const needed = withSeenTask(action, copy.records).filter((_, place) => !outcomes[place].refusal);
    if (!needed.length) return [];
    const subject = subjectOf(action.op, { ...action.shared, ...needed[0].payload }, copy.records);
    const work = withCommonShared({ parts: needed, shared: action.shared });
    const entry = { ...dated(action), ...work, subject, id: newId(), order: (order += 1) };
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
    return outcomes.filter(({ refusal }) => !refusal).map(({ record }) => record);
  };

  const discard = async (entry) => {
    known.add(entry.id);
    await outbox.remove([entry]);
    store.setState({ parked: store.getState().parked.filter(({ id }) => id !== entry.id) });
  };

  return {
    /** Stores an action in the outbox and shows it. Resolves to its records, or rejects with nothing changed. */
    submit: (op, payloads, shared) => enqueue({ op, parts: payloads, shared }),

    /** Whether any of a refused entry could be accepted as it is, for all that this device knows. */
    canRetry: (entry) => copy.tryOut(dated(repeatOf(entry))).some(({ refusal }) => !refusal),

    /** Queues a refused entry again, with any `changes` to its values. Parts that would still be refused stay parked. */
    async retry(entry, changes) {
      const action = repeatOf(entry, changes);
      const refusals = copy.tryOut(dated(action)).map(({ refusal }) => refusal);
      if (refusals.every(Boolean)) throw refusals[0];
      await enqueue({ ...action, parts: action.parts.filter((_, place) => !refusals[place]) });
      const left = entry.parts.filter((_, place) => refusals[place]);
      if (!left.length) return discard(entry);
      const rest = { ...entry, parts: left, subject: left[0].subject, error: left[0].error ?? entry.error };
      await outbox.save(rest);
      store.setState({ parked: store.getState().parked.map((other) => (other.id === rest.id ? rest : other)) });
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
