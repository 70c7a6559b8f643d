import { useQuery } from '@tanstack/react-query';
import { create } from 'zustand';
import { fetchConfig, fetchDemo } from '../api/config';
import { serverUrl } from '../api/serverUrl';
import { publicStorage } from '../caching/storage';
import { syncClock } from './clock';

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

export async function restoreServerConfig() {
  const cached = await publicStorage.get('config');
  if (cached && !useServerConfig.getState().loaded) {
    useServerConfig.setState({ ...cached, loaded: true });
  }
}

export async function refreshServerConfig() {
  const askedAt = Date.now();
  const { now, ...config } = await fetchConfig();
  syncClock(now, askedAt, Date.now());
  useServerConfig.setState({ ...config, loaded: true });
  await publicStorage.set('config', config);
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
