import { actorNameOf, can, MINUTE_MS, nowInstant } from '@field-service/rules';
import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useRecords } from '../stores/records.store';
import { useSession } from '../stores/session.store';
import { byName } from '../utils/format';
import { readBareSites, siteIndexOf } from '../utils/sites/site-index';

/**
 * Reads from the local copy at once, with unsent work laid over it. `select(records)` runs again when a record of
 * one of the `kinds` or the `key` changes, and components that use the same key share its result.
 */
export const useLocal = (key, kinds, select) => {
  const version = useRecords(({ versions }) => kinds.map((kind) => versions[kind]).join());
  const read = () => select(useRecords.getState().records) ?? null;
  const options = { queryFn: read, initialData: read, staleTime: Infinity, structuralSharing: false };
  return useQuery({ queryKey: ['local', ...key, version], ...options }).data;
};

/** One record, or undefined. The component redraws only when that record changes. */
export const useRecord = (kind, id) => useRecords(({ records }) => records.get(kind, id));

export const useAll = (kind) => useLocal(['all', kind], [kind], (records) => records.all(kind));

/** The regions, members or routes that have not been deleted or removed, by name. */
export const useChoices = (kind) =>
  useLocal(['choices', kind], [kind], (records) =>
    records
      .all(kind)
      .filter((record) => !record.deleted && !record.removedAt)
      .sort(byName),
  );

export const useNameOf = (userId) => useRecords(({ records }) => actorNameOf(records, userId));

export const useIsPending = (id) => useRecords(({ pendingIds }) => pendingIds.has(id));

/** False until the cache has been read or the first sync has finished. */
export const useReady = () => useRecords(({ ready }) => ready);

export const useMe = () => useSession(({ member }) => member);

export const useZone = () => useSession(({ workspace }) => workspace?.timeZone ?? 'UTC');

export const useCan = (action, record) => useSession(({ member }) => can(member, action, record));

const clock = { now: null, listeners: new Set(), timer: null };

const followClock = (listener) => {
  clock.listeners.add(listener);
  clock.timer ??= setInterval(() => {
    clock.now = nowInstant();
    clock.listeners.forEach((tell) => tell());
  }, MINUTE_MS / 2);
  return () => {
    clock.listeners.delete(listener);
    if (clock.listeners.size) return;
    clearInterval(clock.timer);
    Object.assign(clock, { now: null, timer: null });
  };
};

/** The current instant, the same on every screen, and renewed twice a minute so that tasks turn overdue there. */
export const useNow = () => useSyncExternalStore(followClock, () => (clock.now ??= nowInstant()));

// Drawing the map again for each page of a first sync would hold that sync up. Only the member's own work redraws it.
const earlyReads = new WeakMap();
const readEarly = ({ records, versions, waiting }, now) => {
  if (earlyReads.get(versions)?.waiting !== waiting) {
    earlyReads.set(versions, { waiting, snapshot: readBareSites(records, now) });
  }
  return earlyReads.get(versions).snapshot;
};

/** A snapshot of the site index: every live site, and once the first sync is over, its tasks and status. */
export const useSiteIndex = () => {
  const now = useNow();
  return useRecords((state) => (state.ready ? siteIndexOf(state.records).read(now) : readEarly(state, now)));
};
