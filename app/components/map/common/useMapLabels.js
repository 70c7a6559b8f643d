import { centerOf } from '../../../../rules/distance.js';
import { useLandmarks } from '../../../stores/nearby/landmarks';
import {
  labelsAt,
  labelsThatFit,
  OTHER_PLACES_FROM_PX_PER_KM,
} from '../../../stores/nearby/mapLabels';

/** The names to draw on a map that has none of its own. Takes the surface's props, and its view. */
export function useMapLabels({ boundaries, areaCodes, markers, size }, { pxPerKm, toPixel }) {
  const landmarks = useLandmarks(areaCodes, 'wide');
  const otherPlaces = useLandmarks(areaCodes, 'close', pxPerKm >= OTHER_PLACES_FROM_PX_PER_KM);
  const dongs = boundaries.map(({ properties }) => ({
    kind: 'dong',
    name: properties.name,
    ...centerOf(properties),
  }));
  const labels = labelsAt(pxPerKm, { dongs, landmarks, otherPlaces });
  return labelsThatFit(labels, { toPixel, size, markers });
}
