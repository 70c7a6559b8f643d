import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { toMs } from '../../rules/time.js';
import { fetchConfig, fetchDemo } from '../api/config';
import { serverUrl } from '../api/serverUrl';
import { publicStorage } from '../caching/storage';
import { serverNow, syncClock } from './clock';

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

/** Takes the server's answer to a request that was sent at `askedAt`, by the phone's clock. */
export async function adoptServerConfig({ now, ...config }, askedAt) {
  // The server read its clock at some moment in between. A slow answer, such as one that waited for
  // a suspended app, allows so wide a span that the correction in use stays.
  const [least, most] = [toMs(now) - Date.now(), toMs(now) - askedAt];
  const inUse = serverNow() - Date.now();
  const clockOffsetMs = inUse >= least && inUse <= most ? inUse : Math.round((least + most) / 2);
  adopt({ ...config, clockOffsetMs });
  await publicStorage.set('config', { ...config, clockOffsetMs }).catch(() => {});
}

export async function refreshServerConfig() {
  const askedAt = Date.now();
  await adoptServerConfig(await fetchConfig(), askedAt);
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
