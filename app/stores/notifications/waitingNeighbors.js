import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchWaitingNeighbors } from '../../api/notifications';
import { isAppActive, onAppResume } from '../../device/appState';
import { queryClient } from '../queryClient';

// With the time that an answer takes, the count on screen is renewed within a minute.
const REFETCH_MS = 45_000;

const waitingQuery = (code, category) => ({
  queryKey: ['waitingNeighbors', code, category || null],
  queryFn: ({ signal }) => fetchWaitingNeighbors(code, category || undefined, signal),
  gcTime: 0,
});

/** At least this many would be alerted of a meetup in the member's neighborhood. 0 while unknown. */
export function useWaitingNeighbors(code, category) {
  const { data, isError } = useQuery({ ...waitingQuery(code, category), enabled: false });
  // An effect polls it, since reading the focus would draw Home again on every tap that leaves it.
  useFocusEffect(
    useCallback(() => {
      if (!code) return undefined;
      const ask = () => isAppActive() && queryClient.prefetchQuery(waitingQuery(code, category));
      ask();
      const timer = setInterval(ask, REFETCH_MS);
      const stopListening = onAppResume(ask);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    }, [code, category])
  );
  return isError ? 0 : (data?.atLeast ?? 0);
}
