import { sql } from 'kysely';
import { distanceKm } from '../../rules/distance.js';
import { FRAGMENT_LENGTH, searchTerm } from './spelling.js';
import { spotOf } from './spot.js';

const MATCHES = 20;
const STATION_MATCHES = 4;
const STATION_WITHIN_KM = 10;
const NEAREST_PLACES = 10_000;
// Lists repeat a station for each line, and a shop with slightly different coordinates.
const SAME_STATION_KM = 1;
const SAME_PLACE_KM = 0.05;

const distanceFrom = (origin) => sql`spot <-> ${spotOf(origin)}::text::point`;
const positionOf = ({ column, keys }) => sql`strpos(${sql.ref(column)}, ${keys})`;

const containsAll = (terms) =>
  sql.join(
    terms.map((term) => sql`${positionOf(term)} > 0`),
    sql` and `
  );

async function placesWithIds(db, ids) {
  const { rows } = await sql`
    select id, name, kind, address, lat, lng from places where id = any(array(${ids}))`.execute(db);
  return rows;
}

/** Walks outward and stops at a full page, which is quick for a common term. */
const amongNearest = (terms, origin) => sql`
  select id from (
    select id, spelling, initials from places
    order by ${distanceFrom(origin)} limit ${sql.lit(NEAREST_PLACES)}
  ) as nearest
  where ${containsAll(terms)} limit ${sql.lit(MATCHES)}`;

// A prefix holds only letters and digits, so it needs no escaping.
const toLexeme = (prefix) => `'${prefix}'${[...prefix].length < FRAGMENT_LENGTH ? ':*' : ''}`;

/** Sorts every match in the country, which is quick for a rare term. */
function amongAll(terms, origin) {
  const query = terms.flatMap(({ prefixes }) => prefixes.map(toLexeme)).join(' & ');
  return sql`
    with matches as materialized (
      select id, spot from places
      where fragments @@ ${query}::text::tsquery and ${containsAll(terms)}
    )
    select id from matches order by ${distanceFrom(origin)} limit ${sql.lit(MATCHES)}`;
}

/** 합정 must find the station, however many nearer shops are named after it. */
const stationsStartingWith = (term, origin) => sql`
  with matches as materialized (
    select id, spot from places where kind = 'station' and ${positionOf(term)} = 1
  )
  select id from matches order by ${distanceFrom(origin)} limit ${sql.lit(STATION_MATCHES)}`;

async function nearestMatches(db, terms, origin) {
  const near = await placesWithIds(db, amongNearest(terms, origin));
  return near.length === MATCHES ? near : placesWithIds(db, amongAll(terms, origin));
}

function isSamePlace(a, b) {
  const km = distanceKm(a, b);
  if (a.kind !== 'station' || b.kind !== 'station') return a.name === b.name && km < SAME_PLACE_KM;
  return a.name.split('(')[0] === b.name.split('(')[0] && km < SAME_STATION_KM;
}

/** The places nearest to `origin` whose name holds `text` or, failing that, each of its words. */
export async function searchPlaces(db, text, origin) {
  const term = searchTerm(text);
  if (!term) return [];
  const words = text.split(/\s+/).map(searchTerm).filter(Boolean);
  const [matches, stations] = await Promise.all([
    nearestMatches(db, [term], origin),
    placesWithIds(db, stationsStartingWith(term, origin)),
  ]);
  const tryWords = matches.length === 0 && words.length > 1;
  const places = tryWords ? await nearestMatches(db, words, origin) : matches;
  return [...places, ...stations.filter((one) => distanceKm(origin, one) < STATION_WITHIN_KM)]
    .sort((a, b) => distanceKm(origin, a) - distanceKm(origin, b))
    .filter((place, index, all) => all.findIndex((other) => isSamePlace(place, other)) === index);
}
