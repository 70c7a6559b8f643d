import { useQuery } from '@tanstack/react-query';
import { meetupCopies } from '../meetups/meetupCopies';
import { useSession } from '../session/session';
import { openListCache, useAreaLists } from './areaLists';
import { outsideOf } from './sync/areaFeed.js';

const NONE = [];

async function restoreStoredLists(accountId) {
  const stored = await openListCache(accountId).values();
  const fresher = Object.values(useAreaLists.getState());
  for (const { items, ...list } of stored.sort((a, b) => b.loadedAt - a.loadedAt)) {
    // What a fresher list covers and lacks has been cancelled or moved since.
    meetupCopies.restore(outsideOf(fresher, items));
    fresher.push({ ...list, knownUntil: list.knownUntil ?? Infinity });
  }
  return stored.map(({ box, loadedAt }) => ({ box, loadedAt }));
}

/**
 * While `enabled`, brings the meetups of every list in storage into the copies, for someone who is
 * offline in a dong that has no list. Returns each list's `{ box, loadedAt }`.
 */
export function useStoredLists(enabled) {
  const accountId = useSession((session) => session.accountId);
  const { data } = useQuery({
    queryKey: ['stored lists', enabled],
    queryFn: () => restoreStoredLists(accountId),
    enabled,
  });
  return data ?? NONE;
}
