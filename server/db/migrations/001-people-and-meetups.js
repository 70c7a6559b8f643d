export default [
  `create table facts (name text primary key, value text not null)`,

  `create table users (
    id uuid primary key default gen_random_uuid(),
    phone text,
    phone_hash text,
    nickname text,
    birth_date date,
    gender text not null default 'none',
    bio text not null default '',
    photo_id uuid,
    role text not null default 'member',
    status text not null default 'active',
    suspended_until timestamptz,
    manner_score integer not null default 50,
    notification_settings jsonb not null default '{}',
    is_sample boolean not null default false,
    policy_accepted_at timestamptz,
    created_at timestamptz not null,
    deleted_at timestamptz
  )`,
  `create unique index users_by_phone on users (phone) where status <> 'deleted'`,
  `create index users_by_phone_hash on users (phone_hash)`,

  `create table blocks (
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  )`,
  `create index blocks_by_blocked on blocks (blocked_id, blocker_id)`,

  `create table neighborhoods (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    code text not null,
    name text not null,
    center_lat float8 not null,
    center_lng float8 not null,
    verified_at timestamptz not null,
    expires_at timestamptz not null,
    unique (user_id, code)
  )`,

  // member_ids repeats the joined participations on the row that every writer locks, so one
  // statement can check a seat or a sender. The free space keeps a message's update of
  // head_seq on the same page, which spares the indexes.
  `create table meetups (
    id uuid primary key default gen_random_uuid(),
    host_id uuid not null references users,
    neighborhood_code text not null,
    neighborhood_name text not null,
    title text not null,
    description text not null default '',
    category text not null,
    start_at timestamptz(3) not null,
    duration_min integer not null,
    end_at timestamptz(3) not null,
    place_name text not null,
    place_address text not null default '',
    place_lat float8 not null,
    place_lng float8 not null,
    max_participants integer not null,
    min_age integer,
    max_age integer,
    gender_limit text not null default 'any',
    approval_required boolean not null default false,
    note text not null default '',
    note_message_id uuid,
    member_ids uuid[] not null,
    head_seq integer not null default 0,
    version integer not null default 1,
    reminded_for timestamptz(3),
    cancelled_at timestamptz,
    hidden_at timestamptz,
    created_at timestamptz not null,
    constraint seats_not_oversold check (cardinality(member_ids) <= max_participants)
  ) with (fillfactor = 80)`,
  `create index meetups_listed on meetups (start_at, id, place_lat, place_lng, category)
    where cancelled_at is null and hidden_at is null`,

  `create table participations (
    id uuid primary key default gen_random_uuid(),
    meetup_id uuid not null references meetups,
    user_id uuid not null references users,
    state text not null,
    joined_seq integer not null default 0,
    read_seq integer not null default 0,
    updated_at timestamptz not null,
    unique (meetup_id, user_id)
  )`,
  `create index participations_by_user on participations (user_id, state)`,
  `create index participations_pending on participations (meetup_id) where state = 'pending'`,
];
