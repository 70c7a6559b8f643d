export default [
  // A dong that the current edition lacks is retired: it keeps its row, and loses its geometry.
  `create table dongs (
    code text primary key,
    name text not null,
    district text not null,
    center_lat float8 not null,
    center_lng float8 not null,
    bounds jsonb not null,
    tiles jsonb not null,
    geometry text
  )`,

  // places/spelling.js explains spelling, initials and fragments; places/spot.js explains spot.
  `create table places (
    id uuid primary key,
    name text not null,
    kind text not null,
    address text not null,
    lat float8 not null,
    lng float8 not null,
    spot point not null,
    spelling text not null,
    initials text not null,
    fragments tsvector not null
  )`,
  `create index places_by_spot on places using gist (spot) include (id, spelling, initials)`,
  `create index places_by_fragment on places using gin (fragments)`,
  `create index places_stations on places (id) include (spot, spelling, initials)
    where kind = 'station'`,

  // When, but not where, the account last verified new dongs.
  `alter table users add column new_neighborhood_times jsonb not null default '[]'`,
];
