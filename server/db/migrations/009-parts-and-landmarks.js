export default [
  // Where outlines from several imports overlap, the later import's counts.
  `alter table dongs add column import_number integer not null default 0`,
  `update dongs set district = regexp_replace(district, '^(.+시)([^ ]+구)$', '\\1 \\2')
    where district ~ '^.+시[^ ]+구$'`,
  `alter table neighborhoods add column district text not null default ''`,
  `update neighborhoods set district = dongs.district from dongs
    where dongs.code = neighborhoods.code`,

  `create index places_parks on places using gist (spot) include (id, spelling, initials)
    where kind = 'park'`,
  `create function address_words(address text) returns text[]
    language sql immutable parallel safe
    return string_to_array(translate(address, ',()', '   '), ' ')`,
  `create index places_by_address on places using gin (address_words(address))`,
];
