import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';

const WORLD = [-180, -85, 180, 85];
// Beyond any zoom that a map offers, so pins at one venue always stay one count.
const MAX_ZOOM = 22;

const toFeature = (pin) => ({
  type: 'Feature',
  properties: pin,
  geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
});

/** The pins as drawn at `zoom`: `{ key, ids, lat, lng, label, category? }` each. */
export function useMarkers(pins, zoom) {
  const { t } = useTranslation();
  const level = zoom === null ? null : Math.min(MAX_ZOOM, Math.round(zoom));
  const index = useMemo(
    () =>
      new Supercluster({ radius: 46, extent: 256, maxZoom: MAX_ZOOM }).load(pins.map(toFeature)),
    [pins]
  );

  return useMemo(() => {
    if (level === null) return [];
    return index.getClusters(WORLD, level).map(({ properties, geometry }) => {
      if (!properties.cluster) return { ...properties, key: properties.id, ids: [properties.id] };
      const ids = index.getLeaves(properties.cluster_id, Infinity).map((pin) => pin.properties.id);
      const [lng, lat] = geometry.coordinates;
      const label = t('nearby.map.cluster', { count: ids.length });
      return { key: `${ids[0]}+${ids.length}`, ids, lat, lng, label };
    });
  }, [index, level, t]);
}
