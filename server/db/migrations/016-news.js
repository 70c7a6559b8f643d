export default [
  // What the reader knew of the meetup, for once they have been shut out of it.
  `alter table notifications add column known_title text, add column known_start_at timestamptz`,
  `update notifications set known_title = title, known_start_at = start_at
    from meetups where meetups.id = meetup_id`,

  // The rows of one person, meetup and `topic` become one SMS, which spends the shares of its
  // `class` and of the account that caused it. A row with `refused_at` found no room in them.
  // An unread chat has no stored notification, so its row names the message by `message_seq`.
  `alter table notice_texts alter column meetup_id drop not null,
    add column topic text not null default 'plan',
    add column class text not null default 'urgent',
    add column cause_id uuid,
    add column message_seq integer,
    add column refused_at timestamptz(3)`,
  `update notice_texts set class = 'cancellation' from notifications
    where notifications.id = notice_texts.id
      and kind in ('meetup_cancelled', 'meetup_hidden', 'seat_lost')`,
  `create index notice_texts_by_cause on notice_texts (cause_id) where sent_at is not null`,
  `create unique index notice_texts_one_for_a_chat on notice_texts (meetup_id, user_id)
    where topic = 'chat_message'`,

  // Where a moved meetup was. Whoever was in range of that has had their alert.
  `alter table unannounced_meetups add column moved_from jsonb`,
];
