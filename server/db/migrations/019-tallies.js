export default [
  // Counts whose rows are soon deleted or overwritten: see stats/tallies.js.
  `create table tallies (
    name text not null,
    period_start timestamptz not null,
    count integer not null,
    primary key (name, period_start)
  )`,
  `create index if not exists meetups_by_host on meetups (host_id)`,
];
