import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { placeQuery } from '../../../rules/schemas/place.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { fetchRecentVenues, searchPlaces, searchPlacesForMeetup } from '../../api/places';

const TYPING_PAUSE_MS = 120;

/**
 * Places that match `typed`, from the centre of the neighborhood `area` or, with `meetupId`, from
 * that meetup's venue and marked with its host's range. The last answer stays meanwhile.
 */
export function usePlaceSearch(typed, { code, centerLat, centerLng }, meetupId) {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSettled(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  // What the server would refuse, such as a pasted paragraph, is the name of no place.
  const q = placeQuery.safeParse(settled).data ?? '';

  return useQuery({
    queryKey: ['places', code, centerLat, centerLng, meetupId, settled],
    queryFn({ signal }) {
      if (q === '') return [];
      return meetupId ? searchPlacesForMeetup(q, meetupId, signal) : searchPlaces(q, code, signal);
    },
    enabled: settled.trim() !== '',
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
  });
}

export function useRecentVenues(enabled) {
  const query = { queryKey: ['venues'], queryFn: fetchRecentVenues, staleTime: 0, enabled };
  const { data = [] } = useQuery(query);
  return enabled ? data : [];
}
