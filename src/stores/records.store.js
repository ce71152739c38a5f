import { KINDS, RecordSet } from '@field-service/rules';
import { create } from 'zustand';

let changes = 0;

/** Marks these kinds as changed. No number is used twice, so one workspace's results never serve another. */
export const newVersions = (kinds) => Object.fromEntries(kinds.map((kind) => [kind, (changes += 1)]));

export const emptyCopy = () => ({
  records: new RecordSet(),
  versions: newVersions(KINDS),
  /** Whether the copy is whole: read from the cache, or brought by a finished first sync. */
  ready: false,
  /** Whether all the sites are in, which in a first sync is long before the rest. */
  sitesReady: false,
  waiting: [],
  parked: [],
  pendingIds: new Set(),
  /** Why sync has stopped, as a key of SYNC_PROBLEMS, or null. */
  problem: null,
  reachable: true,
  /** Whether the last try to send waiting work failed. */
  stalled: false,
  /** How far a first sync of several pages has come, from 0 to 1. */
  progress: null,
  lastSyncAt: null,
});

/** The local copy of the records with unsent work laid over it. `versions` says which kinds changed. */
export const useRecords = create(emptyCopy);

/** The records at this moment, for code that need not run again when they change. */
export const recordsNow = () => useRecords.getState().records;
