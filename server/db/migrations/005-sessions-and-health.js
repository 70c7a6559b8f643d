export default [
  // For statements that check a sender by themselves. PostgreSQL inlines it.
  `create function session_ended(account users, sid text) returns boolean
  language sql immutable as $$ select account.ended_sessions ? sid $$`,

  // Squares of 0.05°, about 5 km, as `cellsOf` in nearby/nearbyQuery.js numbers them.
  `create function cell_of(lat float8, lng float8) returns integer
  language sql immutable as $$ select floor(lat * 20)::integer * 10000 + floor(lng * 20)::integer $$`,
  // The last condition is always true. It keeps a query that names no cell off this index.
  `create index meetups_by_cell on meetups
    (cell_of(place_lat, place_lng), start_at, id) include (place_lat, place_lng, category, duration_min)
    where cancelled_at is null and hidden_at is null and cell_of(place_lat, place_lng) is not null`,

  // When `version` last grew, by the database's clock.
  `alter table meetups add column changed_at timestamptz`,
  `alter table meetups alter column changed_at set default clock_timestamp()`,
  `create index meetups_by_change on meetups (changed_at) where changed_at is not null`,
];
