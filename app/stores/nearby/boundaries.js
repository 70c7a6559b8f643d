import { useQueries } from '@tanstack/react-query';
import { boxAround } from '../../../rules/distance.js';
import { findDong, tileOf, tilesOfBox } from '../../../rules/tiles.js';
import { fetchTile } from '../../api/boundaries';
import { openDownloadCache } from '../../caching/downloadCache';
import { queryClient } from '../queryClient';
import { useServerConfig } from '../serverConfig';
import { useSession } from '../session/session';

const CACHE_CHARS = 1_500_000;

// The tiles that someone has fetched say where they have been, so they go with the account.
async function loadTile(tile, edition) {
  const cache = openDownloadCache(useSession.getState().accountId, 'tiles', CACHE_CHARS);
  const stored = await cache.get(tile);
  if (stored && stored.edition === edition) return stored.boundaries;
  const boundaries = await fetchTile(tile, edition);
  cache.set(tile, { edition, boundaries });
  return boundaries;
}

const tileQuery = (tile, edition) => ({
  queryKey: ['boundaries', edition, tile],
  queryFn: () => loadTile(tile, edition),
  staleTime: Infinity,
  structuralSharing: false,
});

/** The boundary (a GeoJSON feature) of the dong at `point`. The server hears only of its tile. */
export async function findBoundary(point) {
  const { boundariesEdition } = useServerConfig.getState();
  const tile = await queryClient.fetchQuery(tileQuery(tileOf(point), boundariesEdition));
  const isOutdated = useServerConfig.getState().boundariesEdition !== boundariesEdition;
  return isOutdated ? findBoundary(point) : findDong(tile, point);
}

function eachDongOnce(results) {
  const features = results.flatMap(({ data }) => data?.features ?? []);
  return [...new Map(features.map((feature) => [feature.properties.code, feature])).values()];
}

/** The boundaries within `km` of the `points`, none of which may be the fix. */
export function useBoundariesAround(points, km) {
  const edition = useServerConfig((config) => config.boundariesEdition);
  const tiles = new Set(points.flatMap((point) => tilesOfBox(boxAround(point, km))));
  return useQueries({
    queries: [...tiles].map((tile) => tileQuery(tile, edition)),
    combine: eachDongOnce,
  });
}
