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

  // When, but not where, the account last verified new dongs.
  `alter table users add column new_neighborhood_times jsonb not null default '[]'`,
];
