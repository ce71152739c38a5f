import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchOlderPage } from '../services/api/older-records';

/**
 * Pages the completed `tasks` or the `visits` that are too old for this device to hold, newest first. `params` are the
 * list's filters and `limit`. Nothing is asked for until `showMore` is called, or `enabled` is true. The device may hold
 * some of the same records. Such a task's notes and history are at `/tasks/:id/notes` and `/tasks/:id/history`.
 */
export const useOlder = (kind, params, enabled = false) => {
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['older', kind, params],
    queryFn: ({ pageParam }) => fetchOlderPage(kind, params, pageParam),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    enabled,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { items, error, isFetching, hasMore: !data || hasNextPage, showMore: () => fetchNextPage() };
};
