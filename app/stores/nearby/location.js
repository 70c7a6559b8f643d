import { create } from 'zustand';
import { nearestCenter } from '../../../rules/neighborhood.js';
import { createRetry } from '../../api/retry.js';
import { accountStorage } from '../../caching/storage';
import { onAppResume } from '../../device/appState';
import { openLocationSettings, readFix } from '../../device/location';
import { isFresh } from './verification';
import { findBoundary } from './boundaries';
import { serverNow } from '../clock';
import { onBackOnline } from '../live/connection';
import { useServerConfig } from '../serverConfig';
import { useSession } from '../session/session';

export { openLocationSettings };

const DEMO_ACCURACY_M = 25;
const nowhere = { fix: null, dong: null, boundary: null, failure: null, error: null };
const initial = { ...nowhere, locating: false, lastDong: null, demoSpot: null };

/**
 * Where the user is, held in memory only. `fix` is `{ lat, lng, accuracyM, … }`: never send or
 * store it, or anything but `dong` that follows from it. `dong` is `{ code, name, district,
 * part?, centerLat, centerLng }`, with the centre of the part that the user is in, and `boundary`
 * its GeoJSON feature. Without a dong, `failure` says why: denied, blocked, services_off, timeout,
 * outside, or, with a fix whose tile did not come, offline or server. `lastDong` is the latest dong
 * found since the app started.
 */
export const useLocation = create(() => initial);

const { getState, setState } = useLocation;

export const isCurrent = (fix) => isFresh(fix, [Date.now(), serverNow()]);

let search = null;

function abortSearch() {
  search?.controller.abort();
  search = null;
}

async function findPlace(ask, signal) {
  const { demoSpot: spot } = getState();
  const { fix, failure } = spot
    ? { fix: { lat: spot.lat, lng: spot.lng, accuracyM: DEMO_ACCURACY_M, takenAt: Date.now() } }
    : await readFix({ ask }).catch(() => ({ failure: 'timeout' }));
  // A search that sign-out ended must fetch and store no tile.
  if (!fix || signal.aborted) return { failure };

  const stale = !isCurrent(fix);
  try {
    const boundary = await findBoundary(fix);
    if (!boundary) return { failure: 'outside' };
    const { id: part, ...center } = nearestCenter(boundary.properties, fix);
    const dong = { ...boundary.properties, ...center, part };
    return { fix: { ...fix, stale }, boundary, dong, lastDong: dong };
  } catch (error) {
    const failure = error.code === 'network' ? 'offline' : 'server';
    return { fix: { ...fix, stale }, failure, error };
  }
}

/** Reads a new fix and finds its dong. Only with `ask` may the system prompt for permission. */
export function locate({ ask = false } = {}) {
  // Answering the prompt resumes the app, which must not start a second search over the first.
  if (search && (search.ask || !ask)) return search.done;
  abortSearch();
  const controller = new AbortController();
  const done = findPlace(ask, controller.signal).then((place) => {
    if (controller.signal.aborted) return search?.done;
    search = null;
    setState({ ...nowhere, ...place, locating: false });
  });
  search = { ask, controller, done };
  setState({ locating: true });
  return done;
}

const mayStandAtSpots = () =>
  useServerConfig.getState().demo || useSession.getState().me?.reviewSpots;

/** For the demo or a reviewer: stands the user at `{ name, lat, lng }`, or with null goes back to the device. */
export function standAt(demoSpot) {
  abortSearch();
  setState({ demoSpot });
  return locate({ ask: true });
}

export function startLocation(accountId) {
  // A demo spot is one of the server's samples, not a fix, so it may outlast a reload.
  const storage = accountStorage(accountId);
  let running = true;
  storage.get('demoSpot').then((spot) => {
    if (running && spot && mayStandAtSpots()) standAt(spot);
  });
  const retry = createRetry(locate);
  const stops = [
    retry.reset,
    useLocation.subscribe(({ failure, error, locating }) => {
      if (locating) return;
      if (failure === 'server') retry.later(error);
      else retry.reset();
    }),
    useLocation.subscribe(({ demoSpot }, before) => {
      if (demoSpot !== before.demoSpot) storage.set('demoSpot', demoSpot);
    }),
    onAppResume(locate),
    onBackOnline(() => getState().failure === 'offline' && locate()),
    useServerConfig.subscribe((config, before) => {
      if (config.boundariesEdition !== before.boundariesEdition) locate();
    }),
  ];
  locate();
  return () => {
    running = false;
    stops.forEach((stop) => stop());
    abortSearch();
    setState(initial);
  };
}
