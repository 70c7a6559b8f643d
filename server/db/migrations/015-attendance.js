export default [
  // An answer waits here until its meetup is settled, and is then deleted.
  `create table attendance_answers (
    meetup_id uuid not null references meetups,
    user_id uuid not null references users,
    absent_ids uuid[] not null,
    primary key (meetup_id, user_id)
  )`,

  // Null until settled, then came, absent or unknown.
  `alter table participations add column attendance text`,

  // Whose word has raised whose score, and on which day in Seoul that meetup ended.
  `create table manner_raises (
    user_id uuid not null references users,
    by_id uuid not null references users,
    day date not null,
    primary key (user_id, by_id)
  )`,
  `create index manner_raises_by_raiser on manner_raises (by_id)`,
];
