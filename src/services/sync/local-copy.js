import { decide, KINDS, nowInstant } from '@field-service/rules';
import { newVersions } from '../../stores/records.store';
import { isUnsentWork } from '../../utils/outbox-entries';
import { itemsOf } from './outbox';

const pendingIdsOf = (waiting) => {
  const ids = new Set();
  for (const { shared, parts } of waiting.filter(isUnsentWork)) {
    parts.forEach(({ payload }) => ids.add(payload.id).add(payload.taskId ?? shared?.taskId ?? payload.id));
  }
  return ids;
};

/** Keeps the store's records equal to the server's, with the waiting entries laid over them. */
export const createLocalCopy = (store, newId, member) => {
  const { records } = store.getState();
  const touched = new Set();

  const outcomeOf = ({ op, payload, createdAt, seenAt }) => {
    const actor = records.get('members', member.id) ?? member;
    // As on the server, a slow clock cannot date work before the last sync.
    const at = seenAt > createdAt ? seenAt : createdAt;
    return decide({ op, payload, at, seenAt }, { actor, records, now: nowInstant(), newId, isPreview: true });
  };

  const layOver = (entry) =>
    itemsOf(entry).forEach((item) => {
      const { changes } = outcomeOf(item);
      records.apply(changes);
      changes.forEach(({ kind }) => touched.add(kind));
    });

  /** As the record set's `set`. */
  const set = (kind, id, record) => {
    const previous = records.set(kind, id, record);
    if (previous !== record) touched.add(kind);
    return previous;
  };

  const fill = (kind, list) => {
    records.addAll(kind, list);
    touched.add(kind);
  };

  /** Takes the waiting work off, lets `change` store what the server said, and lays `waiting` over that. */
  const rebase = (waiting, change) => {
    KINDS.filter((kind) => records.originals[kind].size).forEach((kind) => touched.add(kind));
    records.rollBack();
    change?.();
    waiting.forEach(layOver);
  };

  /** Shows the changes so far, and `state` with them. Screens are not woken for each page of a first sync. */
  const publish = (state) => {
    const before = store.getState();
    const { waiting, ready, sitesReady } = { ...before, ...state };
    const pendingIds = waiting === before.waiting ? before.pendingIds : pendingIdsOf(waiting);
    const shows = touched.size && (ready || before.ready || sitesReady !== before.sitesReady);
    const versions = shows ? { ...before.versions, ...newVersions([...touched]) } : before.versions;
    if (shows) touched.clear();
    store.setState({ ...state, pendingIds, versions });
  };

  /** What each of an entry's items would come to. Nothing is changed. */
  const tryOut = (entry) => itemsOf(entry).map(outcomeOf);

  return { records, tryOut, layOver, set, fill, rebase, publish };
};
