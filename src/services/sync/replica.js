import { KINDS, LIMITS, nowInstant, OPERATIONS, Refusal } from '@field-service/rules';
import { createCache } from './cache';
import { createLocalCopy } from './local-copy';
import { createOutbox, itemsOf } from './outbox';
import { startRunner } from './runner';
import { sendItems } from './sender';

const HOLD_S = 25;
const STORAGE_FULL = "This device's storage is full, so the change was not saved. Free some space and try again.";

/** One member's workspace on this device: the cache, the outbox, and the runner that keeps them in step. */
export const openReplica = async ({ server, member, store, storage, http, newId, onPage, onWarning }) => {
  const scope = `${server}|${member.workspaceId}|${member.userId}|`;
  const cache = createCache(storage, `cache|${scope}`);
  const outbox = createOutbox(storage, `outbox|${scope}`);
  const copy = createLocalCopy(store, newId, () => copy.records.get('members', member.id) ?? member);
  const waiting = () => store.getState().waiting;
  // Of several browser tabs, one writes the cache.
  const release = await storage.claim(`cache|${scope}`);
  let isOpen = true;

  let state = (await cache.load((kind, record) => copy.set(kind, record.id, record))) ?? { cursor: '' };
  if (release && !state.cursor) await cache.evict();
  const stored = await outbox.load();
  const unsent = stored.filter(({ error }) => !error);
  let order = stored.at(-1)?.order ?? 0;
  let caughtUp = false;
  copy.rebase(unsent);
  copy.publish({
    waiting: unsent,
    parked: stored.filter(({ error }) => error),
    ready: Boolean(state.whole),
    lastSyncAt: state.seenAt,
  });

  const settle = async (entry, results) => {
    const items = itemsOf(entry);
    const outcomes = items.map(({ id }) => results.get(id));
    const { error } = outcomes.find((outcome) => outcome.error) ?? {};
    const refused = {
      ...entry,
      id: `${entry.id}-refused`,
      parts: entry.parts.filter((_, index) => outcomes[index].error),
      error,
    };
    if (error) await outbox.save(refused);
    const clash = items[outcomes.findIndex(({ conflicts }) => conflicts)];
    const record = clash && copy.records.get(OPERATIONS.get(clash.op).kind, clash.payload.id);
    if (record) onWarning(`Someone else also changed ${record.name ?? record.title}. The later change was kept.`);
    if (error) onWarning(`A change needs attention. ${error.message}`);
    const parked = store
      .getState()
      .parked.filter(({ id }) => id !== refused.id)
      .concat(error ? [refused] : []);
    store.setState({ parked, waiting: waiting().map((other) => (other === entry ? { ...entry, sent: true } : other)) });
  };

  const push = async () => {
    const entries = waiting().filter(({ sent }) => !sent);
    const results = await sendItems(http, member.workspaceId, entries.flatMap(itemsOf), () => isOpen);
    for (const entry of entries) await settle(entry, results);
  };

  const absorb = ({ reset, removed, changes }) => {
    if (reset) {
      KINDS.forEach((kind) => copy.records.all(kind).forEach(({ id }) => copy.set(kind, id)));
      cache.forget();
    }
    for (const kind of KINDS) {
      for (const [id, record] of [
        ...removed[kind].map((gone) => [gone]),
        ...changes[kind].map((one) => [one.id, one]),
      ]) {
        copy.set(kind, id, record);
        if (release) cache.place(kind, id, record);
      }
    }
  };

  const pull = async (signal, mayHold) => {
    // Sent work stays laid over the copy until a pull that began after it has brought the result.
    const sent = waiting().filter((entry) => entry.sent);
    const wait = mayHold && caughtUp && !sent.length ? HOLD_S : 0;
    const request = {
      params: { cursor: state.cursor, wait },
      signal: wait ? signal : undefined,
      timeout: (wait + 30) * 1000,
    };
    const { data: page } = await http.get('/sync', request);
    if (!isOpen) return;
    if (page.workspace.id !== member.workspaceId) return onPage(page);
    const done = page.more ? [] : sent;
    const rest = waiting().filter((entry) => !done.includes(entry));
    copy.rebase(rest, () => absorb(page));
    caughtUp = !page.more;
    state = { cursor: page.cursor, seenAt: page.now, whole: caughtUp || (state.whole && !page.reset) };
    copy.publish({ waiting: rest, ready: Boolean(state.whole), lastSyncAt: page.now });
    onPage(page);
    if (release && page.reset) await cache.evict();
    // A cache that does not fit is dropped: the server can send it again.
    if (release) await cache.save(state).catch(cache.evict);
    await outbox.remove(done);
  };

  const runner = startRunner({ push, pull, onReachable: (reachable) => store.setState({ reachable }) });

  /** Stores an action in the outbox and shows it. Resolves to its records, or rejects with nothing changed. */
  const submit = async (op, parts, shared) => {
    if (parts.length > LIMITS.bulkTasks) throw new Refusal('bulk_too_large');
    const entry = {
      id: newId(),
      order: (order += 1),
      op,
      parts,
      shared,
      createdAt: nowInstant(),
      seenAt: state.seenAt,
    };
    const outcomes = copy.layOver(entry);
    copy.rebase(waiting());
    const refused = outcomes.find(({ refusal }) => refusal);
    if (refused) throw refused.refusal;
    try {
      await outbox.save(entry).catch(() => cache.evict().then(() => outbox.save(entry)));
    } catch {
      throw new Error(STORAGE_FULL);
    }
    copy.layOver(entry);
    copy.publish({ waiting: [...waiting(), entry] });
    runner.wake();
    return outcomes.map(({ record }) => record);
  };

  const discard = async (entry) => {
    await outbox.remove([entry]);
    store.setState({ parked: store.getState().parked.filter(({ id }) => id !== entry.id) });
  };

  /** Stops syncing. With `erase` the cache goes too. The outbox always stays. */
  const close = async (erase) => {
    isOpen = false;
    await runner.stop();
    if (erase) await cache.evict();
    release?.();
  };

  return { submit, discard, close, wake: runner.wake };
};
