import { distanceKm } from '../../rules/distance.js';
import { TEXT_LENGTH } from '../../rules/limits.js';
import {
  addressesHolding,
  MATCHES,
  namesHolding,
  parksNamed,
  stationsStartingWith,
} from './matching.js';
import { addressIn, exitIn } from './queryParts.js';
import { baseName, withoutRepeats } from './repeats.js';
import { searchTerm } from './spelling.js';

const STATION_WITHIN_KM = 10;
const PARK_WITHIN_KM = 4;
// About three syllables. Fewer turn up inside the names of unrelated parks.
const KEYS_TO_MATCH_INSIDE = 7;

const nearestFirst = (places, origin) =>
  places.sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b));

/** One that is named in full comes first, from any distance. */
async function stationsNamed(db, term, origin) {
  const stations = nearestFirst(await stationsStartingWith(db, term, origin), origin);
  const isNamedInFull = (station) =>
    term.column === 'spelling' &&
    [term.keys, `${term.keys}ㅇㅕㄱ`].includes(searchTerm(baseName(station)).keys);
  return withoutRepeats([
    ...stations.filter(isNamedInFull).slice(0, 1),
    ...stations.filter((station) => distanceKm(origin, station) < STATION_WITHIN_KM),
  ]);
}

async function stationExits(db, text, origin) {
  const { station = '', exit } = exitIn(text) ?? {};
  const term = searchTerm(station);
  const stations = term ? await stationsNamed(db, term, origin) : [];
  return stations.map((one) => ({ ...one, name: `${baseName(one)} ${exit}번 출구` }));
}

async function parks(db, term, origin) {
  const anywhere = term.column === 'spelling' && term.keys.length >= KEYS_TO_MATCH_INSIDE;
  return nearestFirst(
    await parksNamed(db, term, origin, { withinKm: PARK_WITHIN_KM, anywhere }),
    origin
  );
}

async function byName(db, text, term, origin) {
  const places = await namesHolding(db, [term], origin);
  const words = text.split(' ').map(searchTerm).filter(Boolean);
  const tryWords = places.length === 0 && words.length > 1;
  return nearestFirst(tryWords ? await namesHolding(db, words, origin) : places, origin);
}

const byAddress = async (db, words, origin) =>
  nearestFirst(await addressesHolding(db, words, origin), origin);

/**
 * The places that `typed` may mean. An exit or an address that exists is the whole answer.
 * Otherwise come the stations and parks that it names, the places whose name holds it and, if
 * those are few, the places on its road. Each group is nearest first.
 */
export async function searchPlaces(db, typed, origin) {
  const text = typed.replace(/\s+/g, ' ');
  const term = searchTerm(text);
  if (!term) return [];
  const { street, number } = addressIn(text) ?? {};
  const exact = [
    ...(await stationExits(db, text, origin)),
    ...(number ? await byAddress(db, [street, number], origin) : []),
  ];
  if (exact.length > 0 || text.length > TEXT_LENGTH.placeName.max) return withoutRepeats(exact);

  const groups = await Promise.all([
    stationsNamed(db, term, origin),
    parks(db, term, origin),
    byName(db, text, term, origin),
  ]);
  const named = groups.flat();
  const wantsRoad = street && !number && named.length < MATCHES;
  return withoutRepeats(wantsRoad ? [...named, ...(await byAddress(db, [street], origin))] : named);
}
