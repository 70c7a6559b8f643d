import { distanceKm } from '../../rules/distance.js';

// Lists repeat a station for each line, and a shop with slightly different coordinates.
const SAME_STATION_KM = 1;
const SAME_PLACE_KM = 0.05;

/** A station goes without the second name that it has in brackets. */
export const baseName = ({ kind, name }) => (kind === 'station' && name.split('(')[0]) || name;

/** Keeps the first of each place's entries. */
export function withoutRepeats(places) {
  const keptByName = new Map();
  return places.filter((place) => {
    const namesakes = keptByName.get(baseName(place)) ?? [];
    const sameKm = place.kind === 'station' ? SAME_STATION_KM : SAME_PLACE_KM;
    if (namesakes.some((other) => distanceKm(place, other) < sameKm)) return false;
    keptByName.set(baseName(place), [...namesakes, place]);
    return true;
  });
}
