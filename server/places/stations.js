import { distanceKm } from '../../rules/distance.js';
import { stationsStartingWith } from './matching.js';
import { exitIn } from './queryParts.js';
import { baseName, withoutRepeats } from './repeats.js';
import { searchTerm } from './spelling.js';
import { nearestFirst } from './spot.js';

const STATION_WITHIN_KM = 10;

export const isNamedInFull = (station, term) =>
  term.column === 'spelling' &&
  [term.keys, `${term.keys}ㅇㅕㄱ`].includes(searchTerm(baseName(station)).keys);

/** One that is named in full comes first, from any distance. */
export async function stationsNamed(db, term, origin) {
  const stations = nearestFirst(await stationsStartingWith(db, term, origin), origin);
  return withoutRepeats([
    ...stations.filter((station) => isNamedInFull(station, term)).slice(0, 1),
    ...stations.filter((station) => distanceKm(origin, station) < STATION_WITHIN_KM),
  ]);
}

export async function stationExits(db, text, origin) {
  const { station = '', exit } = exitIn(text) ?? {};
  const term = searchTerm(station);
  const stations = term ? await stationsNamed(db, term, origin) : [];
  return stations.map((one) => ({
    ...one,
    name: `${baseName(one)} ${exit}번 출구`,
    exitAsTyped: true,
  }));
}
