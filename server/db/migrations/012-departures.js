export default [
  // A row for each time that someone gave up or lost a seat, or withdrew a request. member_ids are
  // the others, and title the meetup's, as that person last saw them. A request saw no members.
  `create table departures (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    meetup_id uuid not null references meetups,
    cause text not null,
    member_ids uuid[],
    title text not null,
    left_at timestamptz not null
  )`,
  `create index departures_by_user on departures (user_id, left_at)`,
  `create index departures_by_age on departures (left_at)`,
  // The chat's own lines say who was there when someone left.
  `with lines as (
    select meetup_id, seq, sent_at, data ->> 'event' as event, (data ->> 'userId')::uuid as user_id,
      lead(seq) over (partition by meetup_id, data ->> 'userId' order by seq) as next_seq
    from messages
    where kind = 'system' and data ->> 'event' in ('created', 'joined', 'left')
      and data ->> 'userId' is not null
      and meetup_id in (select meetup_id from participations
        where state <> 'joined' and updated_at > now() - interval '7 days'))
  insert into departures (user_id, meetup_id, cause, member_ids, title, left_at)
  select gone.user_id, gone.meetup_id, 'other', array(
      select user_id from lines
      where meetup_id = gone.meetup_id and event <> 'left' and seq < gone.seq
        and (next_seq is null or next_seq > gone.seq)
      order by seq), title, gone.sent_at
  from lines as gone join meetups on meetups.id = gone.meetup_id
  join users on users.id = gone.user_id
  where gone.event = 'left' and gone.sent_at > now() - interval '7 days'
    and users.status <> 'deleted'`,

  // A guest (asker_id) has asked the host to remove another (user_id).
  `create table removal_requests (
    meetup_id uuid not null references meetups,
    user_id uuid not null references users,
    asker_id uuid not null references users,
    primary key (meetup_id, user_id, asker_id)
  )`,

  // A suspension used to pause only the meetups that need approval.
  `update meetups set requests_paused = true, version = version + 1 from users
    where users.id = host_id and users.status = 'suspended' and suspended_until > now()
      and not requests_paused and cancelled_at is null and end_at > now()`,
];
