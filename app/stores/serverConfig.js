import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { toMs } from '../../rules/time.js';
import { fetchConfig, fetchDemo } from '../api/config';
import { serverUrl } from '../api/serverUrl';
import { publicStorage } from '../caching/storage';
import { serverNow, syncClock } from './clock';

// A slower answer has waited for a suspended app, and says nothing of the time.
const MAX_ROUND_TRIP_MS = 15_000;

/** GET /api/config. `loaded` turns true once the cache or the server has answered. */
export const useServerConfig = create(() => ({
  loaded: false,
  demo: false,
  sampleMap: false,
  boundariesEdition: null,
  operatorContact: null,
  mapTileUrl: null,
  mapAttribution: null,
  publicUrl: null,
}));

function adopt({ clockOffsetMs, ...config }) {
  syncClock(clockOffsetMs);
  useServerConfig.setState({ ...config, loaded: true });
}

/** Restores the clock's correction too: the outbox and countdowns need it before any answer. */
export async function restoreServerConfig() {
  const cached = await publicStorage.get('config');
  if (cached && !useServerConfig.getState().loaded) adopt(cached);
}

export async function refreshServerConfig() {
  const askedAt = Date.now();
  const { now, ...config } = await fetchConfig();
  const roundTripMs = Date.now() - askedAt;
  const clockOffsetMs =
    roundTripMs > MAX_ROUND_TRIP_MS
      ? serverNow() - Date.now()
      : Math.round(toMs(now) - askedAt - roundTripMs / 2);
  adopt({ ...config, clockOffsetMs });
  await publicStorage.set('config', { ...config, clockOffsetMs });
}

/** The demo's `{ code, accounts, spots }`; undefined on a real server. */
export function useDemo() {
  const enabled = useServerConfig((config) => config.demo);
  const { data } = useQuery({
    queryKey: ['demo'],
    queryFn: fetchDemo,
    enabled,
    staleTime: Infinity,
  });
  return enabled ? data : undefined;
}

/** Makes a path on our server, such as a photo's, absolute. Other addresses pass through. */
export const absoluteUrl = (path) => (path?.startsWith('/') ? serverUrl + path : path);
