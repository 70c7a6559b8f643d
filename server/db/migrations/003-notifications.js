export default [
  `create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    kind text not null,
    meetup_id uuid references meetups,
    actor_id uuid references users,
    created_at timestamptz not null
  )`,
  `create index notifications_by_user on notifications (user_id, created_at)`,
];
