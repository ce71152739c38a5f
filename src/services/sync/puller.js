import { ageCheckFor, agedOut, FORMAT, KINDS, MINUTE_MS, withColumnsRead } from '@field-service/rules';
import { OutdatedServer } from './problems';

const HOLD_S = 25;
const TIMEOUT_MS = 60_000;
const FIRST_SYNC_SAVE_MS = 1000;
const CACHE_RETRY_MS = 10 * MINUTE_MS;
const CACHE_FULL = "This device's storage is full. Free some space, or the app will need a signal to open.";

// A first sync brings these only after the last site. A site's latest visit may come with the site.
const AFTER_SITES = KINDS.slice(KINDS.indexOf('locations') + 1).filter((kind) => kind !== 'visits');

// The server read its clock between the request and the answer. The last estimate stands if it still fits that.
const clockErrorAfter = (estimate, serverTime, askedAt, answeredAt) =>
  Math.min(serverTime - askedAt, Math.max(serverTime - answeredAt, estimate));

const countOf = (lists) => KINDS.reduce((total, kind) => total + lists[kind].length, 0);

/** What screens are told of the saved state of the copy. */
export const standingOf = ({ whole, hasSites, seenAt, received, total }) => ({
  ready: Boolean(whole),
  sitesReady: Boolean(whole || hasSites),
  lastSyncAt: whole ? seenAt : null,
  progress: !whole && total ? Math.min(received / total, 0.99) : null,
});

/**
 * Brings the server's changes into the copy and the cache. `state` is what the cache was saved with: the `cursor`, the
 * server's time `seenAt`, and whether the copy is `whole`, or else how many of the `total` records it has `received`.
 * `clockErrorMs` is how far this device's clock is behind the server's.
 */
export const createPuller = ({ member, store, http, outbox, cache, copy, closing, onPage, onWarning }, state) => {
  let caughtUp = false;
  let cacheFullAt = null;
  let savedAt = -Infinity;
  let ahead = null;

  const keep = (kind, id, record) => {
    const previous = copy.set(kind, id, record);
    cache?.place(kind, record, previous);
  };

  const keepAll = (kind, records, batches) => {
    const previous = records.map((record) => copy.set(kind, record.id, record));
    if (batches && !previous.some(Boolean)) cache?.placeNew(kind, records, batches);
    else records.forEach((record, place) => cache?.place(kind, record, previous[place]));
  };

  const absorb = ({ reset, removed, changes, columns }) => {
    if (reset) {
      KINDS.forEach((kind) => copy.records.all(kind).forEach(({ id }) => copy.set(kind, id)));
      cache?.forget();
    }
    for (const kind of KINDS) {
      // A record that is removed and sent again stays in its chunk, so that a save cut short cannot leave it in two.
      const sentAgain = new Set(removed[kind].length ? changes[kind].map(({ id }) => id) : []);
      removed[kind].forEach((id) => sentAgain.has(id) || keep(kind, id));
      keepAll(kind, changes[kind], columns?.[kind]);
    }
  };

  // A cache that does not fit is dropped, since the server can send it again.
  const save = async (page) => {
    if (page.reset) await cache.evict();
    if (cacheFullAt && Date.now() - cacheFullAt < CACHE_RETRY_MS) return;
    // A first sync saves quick pages together, which spares the storage most of its commits. A removal is saved at once,
    // before any later page can bring its record again.
    const mayWait = !state.whole && !page.reset && !countOf(page.removed);
    if (mayWait && performance.now() - savedAt < FIRST_SYNC_SAVE_MS) return;
    await cache.save(state).catch(() => {
      if (!cacheFullAt) onWarning(CACHE_FULL);
      cacheFullAt = Date.now();
      return cache.evict();
    });
    savedAt = performance.now();
  };

  const advance = (page) => {
    const before = page.reset ? {} : state;
    const { cursor, total = before.total } = page;
    // The server takes it that this device has seen all that was stored before `seenAt`.
    const seenAt = (page.more && before.seenAt) || page.now;
    if (before.whole || !page.more) return { cursor, seenAt, whole: true, prunedOn: before.prunedOn };
    const received = (before.received ?? 0) + countOf(page.changes) + countOf(page.removed);
    const hasSites = before.hasSites || AFTER_SITES.some((kind) => page.changes[kind].length);
    return { cursor, seenAt, total, received, hasSites };
  };

  const take = async (page, sent) => {
    // Sent work stays laid over the copy until a pull that began after it has brought the result. A restored backup
    // may lack it, so after a reset it is sent again.
    const isRepeated = (entry) => page.reset && entry.sent === 'applied';
    const done = new Set(page.more ? [] : sent.filter((entry) => !isRepeated(entry)));
    let { waiting } = store.getState();
    if (done.size || page.reset) {
      waiting = waiting
        .filter((entry) => !done.has(entry))
        .map((entry) => (isRepeated(entry) ? { ...entry, sent: false } : entry));
    }

    const day = page.now.slice(0, 10);
    const isFirstSync = page.reset || !state.whole;
    state = { ...advance(page), clockErrorMs: state.clockErrorMs, serverIsCurrent: true };
    const bringsAged = (kind) => page.changes[kind].some(ageCheckFor(copy.records, kind, page.now));
    const prunes = !page.more && (state.prunedOn !== day || KINDS.some(bringsAged));
    if (prunes) state.prunedOn = day;
    if (prunes || page.reset || done.size || countOf(page.changes) || countOf(page.removed)) {
      copy.rebase(waiting, () => {
        absorb(page);
        if (prunes) agedOut(copy.records, page.now).forEach(([kind, id]) => keep(kind, id));
      });
    }
    copy.publish({ waiting, ...standingOf(state) });
    // Pushes that come with a first sync are old, and the Inbox has them.
    onPage(isFirstSync ? { ...page, notices: [] } : page);
    if (cache) await save(page);
    await outbox.remove([...done]);
  };

  /** How long the next pull may wait for news: not at all unless the copy is up to date. */
  const holdSeconds = () => (caughtUp && !store.getState().waiting.length ? HOLD_S : 0);

  /** Asks for the `page` after `cursor`, and notes the entries that had been `sent` by then. */
  const ask = async (cursor, wait, signal) => {
    const sent = store.getState().waiting.filter((entry) => entry.sent);
    const askedAt = Date.now();
    const { data } = await http.get('/sync', { params: { cursor, wait, columns: true }, signal, timeout: TIMEOUT_MS });
    return { page: data, sent, askedAt, answeredAt: Date.now() };
  };

  /** Pulls one page, waiting for news for up to `wait` seconds or until `interruption` aborts. */
  const pull = async (wait, interruption) => {
    const asking =
      ahead?.cursor === state.cursor ? ahead.asking : ask(state.cursor, wait, wait ? interruption : closing);
    ahead = null;
    const { page, sent, askedAt, answeredAt } = await asking;
    if (closing.aborted) return;
    if ((page.format ?? 1) < FORMAT || KINDS.some((kind) => !page.changes[kind])) {
      state.serverIsCurrent = false;
      throw new OutdatedServer();
    }
    if (page.workspace.id !== member.workspaceId) {
      onPage(page);
      throw Object.assign(new Error('This account has moved to another workspace.'), { isFailedCall: true });
    }
    state.clockErrorMs = clockErrorAfter(state.clockErrorMs ?? 0, Date.parse(page.now), askedAt, answeredAt);
    caughtUp = !page.more;
    // The next page of a first sync travels while this one is stored. The pull that takes it up reports its failure.
    if (page.more && !state.whole && !page.reset) {
      ahead = { cursor: page.cursor, asking: ask(page.cursor, 0, closing) };
      ahead.asking.catch(() => {});
    }
    await take(withColumnsRead(page), sent);
  };

  return {
    pull,
    holdSeconds,
    seenAt: () => state.seenAt,
    clockErrorMs: () => state.clockErrorMs,
    serverIsCurrent: () => Boolean(state.serverIsCurrent),
  };
};
