export default [
  // Every meetup that the reporter and a reported person had shared.
  `alter table reports add column meetup_ids uuid[] not null default '{}'`,
  `update reports set meetup_ids = array[meetup_id]
    where target_type = 'user' and meetup_id is not null`,

  // `reason` is what the person is told, and `hidden_parts` what a hide took from their profile.
  // `hides_posts` marks a ban that hides all they posted; `posts_pending` stays on until that, or
  // its undoing, has reached every post.
  `alter table moderation_actions
    add column reason text,
    add column hidden_parts text[] not null default '{}',
    add column hides_posts boolean not null default false,
    add column posts_pending boolean not null default false`,
  `update moderation_actions set reason = reports.reason, hidden_parts = case
      when type = 'hide' and target_type = 'user' then '{bio,photo}'
      else '{}' end::text[]
    from reports where reports.id = report_id`,
  `alter table moderation_actions alter column reason set not null`,
  `create index moderation_actions_pending on moderation_actions (created_at) where posts_pending`,

  `alter table users add column hidden_nickname text, add column nickname_hidden_at timestamptz`,
  // Those who are banned already lose their public profile too, in a way that an undo reverses.
  `update photos set id = gen_random_uuid()
    where id in (select photo_id from users where status = 'banned')`,
  `update users set
    hidden_nickname = nickname, nickname = '이웃' || left(id::text, 4), nickname_hidden_at = now(),
    hidden_bio = coalesce(nullif(bio, ''), hidden_bio), bio = '',
    bio_hidden_at = case when bio = '' then bio_hidden_at else now() end,
    photo_hidden_at = case when photo_id is null then photo_hidden_at else now() end, photo_id = null
    where status = 'banned'`,

  `create index users_moderators on users (id) where role = 'moderator'`,

  // One row for each person whom a look-up showed, or one with no person. The query is not kept.
  `create table moderation_lookups (
    id uuid primary key default gen_random_uuid(),
    moderator_id uuid not null references users,
    user_id uuid references users,
    kind text not null,
    created_at timestamptz not null
  )`,
  `create index moderation_lookups_by_user on moderation_lookups (user_id, created_at)`,
];
