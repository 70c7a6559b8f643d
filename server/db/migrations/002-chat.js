export default [
  `create table messages (
    id uuid primary key default gen_random_uuid(),
    meetup_id uuid not null references meetups,
    seq integer not null,
    change_seq integer not null,
    sender_id uuid,
    client_id text,
    kind text not null,
    text text not null default '',
    data jsonb,
    hidden boolean not null default false,
    sent_at timestamptz not null,
    unique (meetup_id, seq),
    unique (sender_id, client_id)
  )`,
];
