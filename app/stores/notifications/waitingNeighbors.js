import { useQuery } from '@tanstack/react-query';
import { fetchWaitingNeighbors } from '../../api/notifications';
import { useIsInView } from '../inView';

// With the time that an answer takes, what is on screen is never over a minute old.
const REFETCH_MS = 45_000;

/** At least this many would be alerted of a meetup in the member's neighborhood. 0 while unknown. */
export function useWaitingNeighbors(code, category) {
  const isInView = useIsInView();
  const { data, isError } = useQuery({
    queryKey: ['waitingNeighbors', code, category || null],
    queryFn: ({ signal }) => fetchWaitingNeighbors(code, category || undefined, signal),
    enabled: isInView && Boolean(code),
    refetchInterval: REFETCH_MS,
    gcTime: 0,
  });
  return isError ? 0 : (data?.atLeast ?? 0);
}
