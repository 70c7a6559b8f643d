export default [
  `alter table users add column language text not null default 'ko'`,

  // `seen`: a banner or the tray has shown it. `read`: its owner has opened it, or the inbox.
  `alter table notifications
    add column data jsonb,
    add column read boolean not null default false`,
  `update notifications set read = true where seen`,
  `create index notifications_by_meetup on notifications (meetup_id, user_id)`,

  // A row waits while it has `due_at`, and counts toward the caps while it has `sent_at`. It has
  // its notification's id, but no foreign key: a sent text outlives a replaced notification.
  `create table notice_texts (
    id uuid primary key,
    user_id uuid not null,
    meetup_id uuid not null,
    due_at timestamptz(3),
    sent_at timestamptz(3),
    tries integer not null default 0
  )`,
  `create index notice_texts_due on notice_texts (due_at) where due_at is not null`,
  `create index notice_texts_sent on notice_texts (sent_at) where sent_at is not null`,
  `create index notice_texts_by_user on notice_texts (user_id, meetup_id)`,
];
