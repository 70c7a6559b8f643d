export default [
  `alter table meetups add column client_id text`,
  `create unique index meetups_by_client_id on meetups (host_id, client_id)
    where client_id is not null`,

  `alter table meetups add column repeat_of uuid references meetups`,
  `create index meetups_by_repeat_of on meetups (repeat_of) where repeat_of is not null`,

  `alter table participations add column request_note text not null default ''`,

  `create table seat_alerts (
    meetup_id uuid not null references meetups,
    user_id uuid not null references users,
    primary key (meetup_id, user_id)
  )`,

  // Null is off, and an empty list is every category. On this row, the alert follows the
  // neighborhood's centre and goes when the neighborhood does.
  `alter table neighborhoods add column alert_categories text[],
    add column alert_since timestamptz`,
  `create index neighborhoods_with_alerts on neighborhoods (center_lat, center_lng)
    where alert_categories is not null`,

  `create table unannounced_meetups (meetup_id uuid primary key references meetups)`,
];
