import { useMemo } from 'react';
import { create } from 'zustand';
import { boxContains } from '../../../rules/distance.js';
import { accountStorage } from '../../caching/storage';
import {
  defaultFilters,
  filterRows,
  nearbyRows,
  nearestKm,
  scopeOf,
  widerFilters,
  windowOf,
} from './nearbyRows';
import { useAreaLists } from './areaLists';
import { useBlockedIds } from '../safety/blocks';
import { useNow } from '../clock';
import { useOnline } from '../live/connection';
import { useListedMeetups } from '../meetups/meetupCopies';
import { useStoredLists } from './storedLists';
import { useLocation } from './location';
import { isRough } from './verification';
import { useMe } from '../session/session';

const initial = { choice: null, filters: defaultFilters };

/** What Home and the map both show: the switcher's `choice` (see `scopeOf`) and the `filters`. */
export const useBrowsing = create(() => initial);
export const chooseScope = (choice) => useBrowsing.setState({ choice });
export const setFilters = (changes) =>
  useBrowsing.setState(({ filters }) => ({ filters: { ...filters, ...changes } }));

/** The switcher's choice outlasts a relaunch. The filters do not. */
export function startBrowsing(accountId) {
  const storage = accountStorage(accountId);
  let running = true;
  storage.get('scope').then((choice) => {
    if (running && choice && useBrowsing.getState().choice === null) chooseScope(choice);
  });
  const unsubscribe = useBrowsing.subscribe(({ choice }, before) => {
    if (choice !== before.choice) storage.set('scope', choice).catch(() => {});
  });
  return () => {
    running = false;
    unsubscribe();
    useBrowsing.setState(initial);
  };
}

const hasRows = (list) => list?.knownUntil > -Infinity;

/** `isStranded`: the scope is Near me, and no list of this dong is at hand or can be had. */
function useScope() {
  const choice = useBrowsing((browsing) => browsing.choice);
  const { fix, dong, lastDong } = useLocation();
  const { neighborhoods } = useMe();
  const online = useOnline();
  const hereIsReady = useAreaLists((lists) => hasRows(lists[dong?.code]));
  const isCutOff = !hereIsReady && !online;
  // By default the centres' list stays up until the current dong has a list to replace it with.
  const waits = choice === null && !hereIsReady && online && neighborhoods.length > 0;
  return useMemo(() => {
    const place = { fix: dong || isCutOff ? fix : null, dong, lastDong };
    const scope = scopeOf(waits ? 'all' : choice, place, neighborhoods);
    return { ...scope, isStranded: scope.id === 'here' && isCutOff };
  }, [waits, isCutOff, choice, fix, dong, lastDong, neighborhoods]);
}

/** What stands for the list of a dong that has none: every other list that covers the fix. */
function listAround(fix, others) {
  const covering = others.filter(({ box }) => box && boxContains(box, fix));
  const loadedAt = Math.max(0, ...covering.map((list) => list.loadedAt));
  return { knownUntil: Infinity, loadedAt, error: { code: 'network' } };
}

/** The unrounded distance to `point` as Home measures it, or null with no exact origin. */
export function useDistanceKm(point) {
  const { origins } = useScope();
  return origins.length > 0 && !origins.some(isRough) ? nearestKm(origins, point) : null;
}

/** The filtered `rows` for the scope, and how far their lists have loaded. */
export function useNearby() {
  const scope = useScope();
  const filters = useBrowsing((browsing) => browsing.filters);
  const byCode = useAreaLists();
  const me = useMe();
  const blockedIds = useBlockedIds();
  const now = useNow();

  const meetups = useListedMeetups();
  const stored = useStoredLists(scope.isStranded);

  const { lists, shown, inRange } = useMemo(() => {
    const lists = scope.isStranded
      ? [listAround(scope.origins[0], [...Object.values(byCode), ...stored])]
      : scope.areas.map(({ code }) => byCode[code]);
    // One neighborhood that cannot be loaded must not hold back the other.
    const shown = lists.filter((list) => list && (hasRows(list) || !list.error));
    const inRange = shown.length > 0 ? nearbyRows(meetups, shown, scope.origins) : [];
    return { lists, shown, inRange };
  }, [scope, byCode, stored, meetups]);

  return useMemo(() => {
    const viewer = { me, blockedIds, now };
    const rows = filterRows(inRange, filters, viewer).map((row) => ({
      ...row,
      running: row.startsAt <= now,
    }));
    const hasUpcoming = rows.some((row) => !row.running);
    const [, until] = windowOf(filters, now);
    const unfinished = lists.filter((list) => !(list?.knownUntil >= until));
    const loadTimes = shown.map((list) => list.loadedAt).filter(Boolean);
    return {
      scope,
      filters,
      rows,
      hasUpcoming,
      wider: hasUpcoming ? null : widerFilters(inRange, filters, viewer),
      loading: unfinished.some((list) => list?.loading ?? true),
      hasMore: unfinished.some((list) => list?.next),
      failed: scope.isStranded ? rows.length === 0 : unfinished.some((list) => list?.error),
      error: lists.find((list) => list?.error)?.error ?? null,
      loadedAt: loadTimes.length > 0 ? Math.min(...loadTimes) : null,
    };
  }, [scope, filters, lists, shown, inRange, me, blockedIds, now]);
}
