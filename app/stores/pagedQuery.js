import { useInfiniteQuery } from '@tanstack/react-query';

const flatten = ({ pages }) => pages.flatMap((page) => page.items);

/** A query over a list that `fetchPage(cursor)` gives as `{ items, next }`. `data` is the items. */
export const usePagedQuery = (queryKey, fetchPage) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    select: flatten,
  });
