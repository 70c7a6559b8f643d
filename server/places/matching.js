import { sql } from 'kysely';
import { boxAround } from '../../rules/distance.js';
import { FRAGMENT_LENGTH } from './spelling.js';
import { distanceFrom, isInBox } from './spot.js';

// The queries behind a search. Each finds the nearest places that match in one way.

export const MATCHES = 20;
const LANDMARK_MATCHES = 4;
// A walk goes on to the next length only if, at the rate so far, that would fill a page.
const WALKS = [2000, 10_000];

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

/** Sorts every match, which is quick when an index finds few. */
const nearestWhere = (db, condition, origin, limit) =>
  placesWithIds(
    db,
    sql`
      with matches as materialized (select id, spot from places where ${condition})
      select id from matches order by ${distanceFrom(origin)} limit ${sql.lit(limit)}`
  );

/** Walks outward and stops at a full page, which is quick for a common term. */
const amongNearest = (terms, origin, count) => sql`
  select id from (
    select id, spelling, initials from places
    order by ${distanceFrom(origin)} limit ${sql.lit(count)}
  ) as nearest
  where ${containsAll(terms)} limit ${sql.lit(MATCHES)}`;

// A prefix holds only letters and digits, so it needs no escaping.
const toLexeme = (prefix) => `'${prefix}'${[...prefix].length < FRAGMENT_LENGTH ? ':*' : ''}`;

export async function namesHolding(db, terms, origin) {
  for (const count of WALKS) {
    const near = await placesWithIds(db, amongNearest(terms, origin, count));
    if (near.length === MATCHES) return near;
    if ((near.length / count) * WALKS.at(-1) < MATCHES) break;
  }
  const query = terms.flatMap(({ prefixes }) => prefixes.map(toLexeme)).join(' & ');
  const isMatch = sql`fragments @@ ${query}::text::tsquery and ${containsAll(terms)}`;
  return nearestWhere(db, isMatch, origin, MATCHES);
}

/** Those of the nearest places that hold every term in their name, or are of `kind`. */
export const matchingNearby = (db, terms, kind, origin) =>
  placesWithIds(
    db,
    sql`
      select id from (
        select id, spelling, initials, kind from places
        order by ${distanceFrom(origin)} limit ${sql.lit(WALKS[0])}
      ) as nearest
      where (${containsAll(terms)}) or kind = ${kind ?? null} limit ${sql.lit(MATCHES)}`
  );

export const stationsStartingWith = (db, term, origin) =>
  nearestWhere(db, sql`kind = 'station' and ${positionOf(term)} = 1`, origin, LANDMARK_MATCHES);

/** `anywhere` in the name, or only at its start. */
export const parksNamed = (db, term, origin, { withinKm, anywhere }) =>
  nearestWhere(
    db,
    sql`kind = 'park' and ${isInBox(boxAround(origin, withinKm))}
      and ${positionOf(term)} ${anywhere ? sql`> 0` : sql`= 1`}`,
    origin,
    LANDMARK_MATCHES
  );

export const addressesHolding = (db, words, origin) =>
  nearestWhere(db, sql`address_words(address) @> ${words}::text[]`, origin, MATCHES);
