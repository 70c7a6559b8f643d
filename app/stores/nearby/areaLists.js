import { create } from 'zustand';
import { openDownloadCache } from '../../caching/downloadCache';
import { watched } from '../live/watched';
import { useSession } from '../session/session';
import { useLocation } from './location';

const CACHE_CHARS = 1_500_000;

/** Maps the code of each verified dong, and of the current one, to how far its list has loaded. */
export const useAreaLists = create(() => ({}));

export const openListCache = (accountId) => openDownloadCache(accountId, 'meetups', CACHE_CHARS);

function watchAreas() {
  const areas = [...(useSession.getState().me?.neighborhoods ?? []), useLocation.getState().dong];
  // In order, so that the request does not say which is the current one.
  const codes = [...new Set(areas.filter(Boolean).map(({ code }) => code))].sort();
  if (codes.join() !== watched.getState().areas.join()) watched.setState({ areas: codes });
}

/** Says which dongs to list. stores/live loads them and keeps them current. */
export function startAreaLists() {
  const stops = [useSession.subscribe(watchAreas), useLocation.subscribe(watchAreas)];
  watchAreas();
  return () => {
    stops.forEach((stop) => stop());
    watched.setState({ areas: [] });
  };
}
