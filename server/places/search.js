import { TEXT_LENGTH } from '../../rules/limits.js';
import { searchInNamedArea } from './areaSearch.js';
import { addressesHolding, MATCHES, namesHolding, parksNamed } from './matching.js';
import { addressIn } from './queryParts.js';
import { withoutRepeats } from './repeats.js';
import { searchTerm } from './spelling.js';
import { nearestFirst } from './spot.js';
import { stationExits, stationsNamed } from './stations.js';

const PARK_WITHIN_KM = 4;
// About three syllables. Fewer turn up inside the names of unrelated parks.
const KEYS_TO_MATCH_INSIDE = 7;

async function parks(db, term, origin) {
  const anywhere = term.column === 'spelling' && term.keys.length >= KEYS_TO_MATCH_INSIDE;
  return nearestFirst(
    await parksNamed(db, term, origin, { withinKm: PARK_WITHIN_KM, anywhere }),
    origin
  );
}

async function byName(services, text, term, origin) {
  const holding = async (terms) =>
    nearestFirst(await namesHolding(services.db, terms, origin), origin);
  const groups = await Promise.all([holding([term]), searchInNamedArea(services, text, origin)]);
  const words = text.split(' ').map(searchTerm).filter(Boolean);
  const places = groups.flat();
  return places.length === 0 && words.length > 1 ? holding(words) : places;
}

const byAddress = async (db, words, origin) =>
  nearestFirst(await addressesHolding(db, words, origin), origin);

/**
 * The places that `typed` may mean. An exit or an address that exists is the whole answer.
 * Otherwise come the stations and parks that it names, the places whose name holds it, those in
 * an area that it names and, if all these are few, those on its road. Each group is nearest first.
 */
export async function searchPlaces(services, typed, origin) {
  const { db } = services;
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
    byName(services, text, term, origin),
  ]);
  const named = groups.flat();
  const wantsRoad = street && !number && named.length < MATCHES;
  return withoutRepeats(wantsRoad ? [...named, ...(await byAddress(db, [street], origin))] : named);
}
