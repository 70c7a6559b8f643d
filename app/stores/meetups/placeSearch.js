import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { cleanText } from '../../../rules/text.js';
import { MINUTE_MS } from '../../../rules/time.js';
import { searchPlaces } from '../../api/places';

const TYPING_PAUSE_MS = 120;

/** Places that match `typed`, nearest to the dong `area` first. The last answer stays meanwhile. */
export function usePlaceSearch(typed, area) {
  const [settled, setSettled] = useState('');
  useEffect(() => {
    const pause = setTimeout(() => setSettled(cleanText(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  return useQuery({
    queryKey: ['places', area, settled],
    queryFn: ({ signal }) => searchPlaces(settled, area, signal),
    enabled: settled !== '',
    placeholderData: keepPreviousData,
    staleTime: 5 * MINUTE_MS,
  });
}
