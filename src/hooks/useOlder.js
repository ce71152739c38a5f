import { fetchOlderPage } from '../services/api/older-records';
import { usePagedList } from './usePagedList';

const NONE = [];

/**
 * Pages the completed `tasks` or the `visits` that are too old for this device to hold, newest first. `params` are the
 * list's filters and `limit`. Nothing is asked for until `showMore` is called, or `enabled` is true. The device may hold
 * some of the same records. Such a task's notes and history are at `/tasks/:id/notes` and `/tasks/:id/history`.
 */
export const useOlder = (kind, params, enabled = false) => {
  const fetchPage = (after) => fetchOlderPage(kind, params, after);
  const { data, error, isFetching, hasNextPage, fetchNextPage } = usePagedList(['older', kind, params], fetchPage, {
    enabled,
  });
  return { items: data ?? NONE, error, isFetching, hasMore: !data || hasNextPage, showMore: () => fetchNextPage() };
};
