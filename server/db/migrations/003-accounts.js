export default [
  `create table sign_in_codes (
    phone_hash text primary key,
    code_hash text,
    tries_left integer not null default 0,
    expires_at timestamptz not null,
    resend_at timestamptz not null,
    sign_up_id uuid not null default gen_random_uuid()
  )`,

  `create table reports (
    id uuid primary key default gen_random_uuid(),
    reporter_id uuid not null references users,
    subject_id uuid references users,
    target_type text not null,
    target_id uuid not null,
    reason text not null,
    note text not null default '',
    snapshot jsonb not null default '{}',
    status text not null default 'open',
    points_taken integer not null default 0,
    created_at timestamptz(3) not null,
    decided_at timestamptz(3)
  )`,
  `create index reports_by_target on reports (target_id, reporter_id)`,
  `create index reports_by_subject on reports (subject_id)`,
  `create index reports_queue on reports ((reason <> 'underage'), created_at, id)
    where status = 'open'`,
  `create index reports_decided on reports (decided_at, id) where status <> 'open'`,

  // The record of moderation. A sanction is a row whose type is warn, suspend or ban.
  `create table moderation_actions (
    id uuid primary key default gen_random_uuid(),
    report_id uuid not null references reports,
    user_id uuid references users,
    moderator_id uuid not null references users,
    type text not null,
    until timestamptz,
    created_at timestamptz not null,
    undone_at timestamptz,
    undone_by uuid references users
  )`,
  `create index moderation_actions_by_report on moderation_actions (report_id)`,
  `create index moderation_actions_by_user on moderation_actions (user_id)`,

  // A row with a report_id is that report's own copy, which outlives a change of photo.
  `create table photos (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    report_id uuid unique references reports,
    jpeg bytea not null
  )`,
  `create index photos_by_user on photos (user_id)`,

  `create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    kind text not null,
    meetup_id uuid references meetups,
    actor_id uuid references users,
    seen boolean not null default false,
    created_at timestamptz(3) not null
  )`,
  `create index notifications_by_user on notifications (user_id, created_at, id)`,
  `create index notifications_by_age on notifications (created_at)`,
  `alter table participations add column notified_seq integer not null default 0`,

  `create table device_tokens (
    token text primary key,
    user_id uuid not null references users,
    platform text not null,
    registered_at timestamptz not null
  )`,
  `create index device_tokens_by_user on device_tokens (user_id)`,

  // Each signed-out session's id, and when its last token expires. It sits on the row that every
  // request reads anyway, so checking it takes no lookup.
  `alter table users add column ended_sessions jsonb not null default '{}'`,

  `alter table users add column purged_at timestamptz`,
  `create index users_to_purge on users (deleted_at) where status = 'deleted' and purged_at is null`,
  `create index users_to_forget on users (deleted_at)
    where purged_at is not null and phone_hash is not null`,
];
