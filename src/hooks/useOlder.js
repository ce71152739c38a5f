import { horizonAt, nowInstant } from '@field-service/rules';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { http } from '../services/http';

/**
 * Pages the completed `tasks` or the `visits` that are too old for this device to hold, newest first. `params` are the
 * list's filters and `limit`. Nothing is asked for until `showMore` is called, or `enabled` is true. The device may hold
 * some of the same records. Such a task's notes and history are at `/tasks/:id/notes` and `/tasks/:id/history`.
 */
export const useOlder = (kind, params, enabled = false) => {
  const { data, error, isFetching, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: ['older', kind, params],
    queryFn: async ({ pageParam: after }) => {
      const query = { limit: 50, ...params, before: horizonAt(nowInstant()), after };
      return (await http.get(`/${kind}`, { params: query })).data;
    },
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    enabled,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return { items, error, isFetching, hasMore: !data || hasNextPage, showMore: () => fetchNextPage() };
};
