import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Supercluster from 'supercluster';
import { clearOf, pxPerKmAt } from '../../../stores/nearby/mapView';

const WORLD = [-180, -85, 180, 85];
// Beyond any zoom that a map offers, so pins at one venue always stay one count.
const MAX_ZOOM = 22;
// Half a marker and half the user's dot.
const CLEAR_OF_DOT_PX = 30;

const toFeature = (pin) => ({
  type: 'Feature',
  properties: pin,
  geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
});

/**
 * The `markers` as drawn at `zoom`, `{ key, ids, lat, lng, label, category? }` each, and the
 * `dotPoint` at which to draw `userDot`. People walk to a pin, so the dot steps aside for it. A
 * count marks no exact point, so it steps aside for the dot.
 */
export function useMarkers(pins, zoom, userDot) {
  const { t } = useTranslation();
  const level = zoom === null ? null : Math.min(MAX_ZOOM, Math.round(zoom));
  const index = useMemo(
    () =>
      new Supercluster({ radius: 46, extent: 256, maxZoom: MAX_ZOOM }).load(pins.map(toFeature)),
    [pins]
  );

  const markers = useMemo(() => {
    if (level === null) return [];
    return index.getClusters(WORLD, level).map(({ properties, geometry }) => {
      if (!properties.cluster) return { ...properties, key: properties.id, ids: [properties.id] };
      const ids = index.getLeaves(properties.cluster_id, Infinity).map((pin) => pin.properties.id);
      const [lng, lat] = geometry.coordinates;
      const label = t('nearby.map.cluster', { count: ids.length });
      return { key: `${ids[0]}+${ids.length}`, ids, lat, lng, label };
    });
  }, [index, level, t]);

  if (!userDot) return { markers };
  const pxPerKm = pxPerKmAt(zoom, userDot.lat);
  const stepAside = (point, other) => clearOf(point, other, CLEAR_OF_DOT_PX, pxPerKm);
  const dotPoint = markers.filter(({ ids }) => ids.length === 1).reduce(stepAside, userDot);
  const placed = (marker) =>
    marker.ids.length > 1 ? { ...marker, ...stepAside(marker, dotPoint) } : marker;
  return { markers: markers.map(placed), dotPoint };
}
