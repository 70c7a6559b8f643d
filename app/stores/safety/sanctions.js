import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toMs } from '../../../rules/time.js';
import { accountStorage } from '../../caching/storage';
import { useClock } from '../clock';
import { queryClient } from '../queryClient';
import { refreshMe, useMe } from '../session/session';

const KEY = 'readSanctions';

/** The newest sanction that this device has not yet shown, and the function that marks it read. */
export function useUnreadSanction() {
  const { id, sanctions } = useMe();
  const storage = accountStorage(id);
  const { data: readIds } = useQuery({
    queryKey: [KEY, id],
    queryFn: async () => (await storage.get(KEY)) ?? [],
    staleTime: 'static',
  });
  const sanction = readIds && sanctions.find((one) => !readIds.includes(one.id));

  function markRead() {
    queryClient.setQueryData([KEY, id], [...readIds, sanction.id]);
    storage.set(KEY, [...readIds, sanction.id]);
  }
  return { sanction, markRead };
}

/** A suspension ends by the clock, which no event announces. */
export function useSuspensionExpiry() {
  const { suspendedUntil } = useMe();
  const over = useClock((now) => Boolean(suspendedUntil) && toMs(suspendedUntil) < now - 1000);
  useEffect(() => {
    if (over) refreshMe();
  }, [over]);
}
