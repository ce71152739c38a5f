import { useInfiniteQuery } from '@tanstack/react-query';

const allItems = ({ pages }) => pages.flatMap(({ items }) => items);

/** A query for one of the server's lists, whose `data` is the items so far. `fetchPage(after)` resolves to `{items, next}`. */
export const usePagedList = (queryKey, fetchPage, options) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: allItems,
    ...options,
  });
