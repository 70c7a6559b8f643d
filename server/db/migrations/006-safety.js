export default [
  // A case is the reports that get one ruling. It has the id of its first report, whose
  // is_urgent says that one of them is about someone underage.
  `alter table reports
    add column case_id uuid,
    add column is_urgent boolean not null default false,
    add column meetup_id uuid references meetups,
    add column line_ids uuid[] not null default '{}'`,
  `update reports set case_id = id`,
  `update reports set case_id = grouped.first_id from (
    select id, first_value(id) over (
      partition by target_id, case when target_type = 'user' then snapshot end
      order by created_at, id) as first_id
    from reports where status = 'open') grouped
  where reports.id = grouped.id`,
  `update reports set is_urgent = true
    where id in (select case_id from reports where reason = 'underage')`,
  `update reports set meetup_id = messages.meetup_id from messages
    where target_type = 'message' and messages.id = target_id`,
  `update moderation_actions set report_id = case_id from reports
    where reports.id = report_id and case_id <> report_id`,
  `alter table reports alter column case_id set not null`,
  `drop index reports_queue, reports_decided`,
  `create index reports_by_case on reports (case_id)`,
  `create index reports_queue on reports ((not is_urgent), created_at, id)
    where status = 'open' and id = case_id`,
  `create index reports_decided on reports (decided_at, id) where status <> 'open' and id = case_id`,

  // What a hide took from a profile, and when. A hidden photo keeps its row in photos.
  `alter table users
    add column hidden_bio text,
    add column bio_hidden_at timestamptz,
    add column photo_hidden_at timestamptz`,
  // Earlier hides kept nothing but the report's copy.
  `with hides as (
    select distinct on (target_id) target_id as user_id, report_id, snapshot,
      min(action.created_at) over (partition by target_id) as since
    from moderation_actions action join reports on reports.id = report_id
    where target_type = 'user' and type = 'hide' and undone_at is null
    order by target_id, action.created_at desc
  ), marked as (
    update users set bio_hidden_at = since, photo_hidden_at = since,
      hidden_bio = case when bio = '' then snapshot ->> 'bio' end
    from hides where users.id = user_id and status <> 'deleted'
    returning users.id, photo_id, report_id
  )
  insert into photos (user_id, jpeg)
  select marked.id, jpeg from marked join photos using (report_id) where photo_id is null`,

  // The author of an anonymised message, for reports, until the purge.
  `alter table messages add column former_sender_id uuid`,
  `create index messages_by_former_sender on messages (former_sender_id)
    where former_sender_id is not null`,

  `alter table meetups add column requests_paused boolean not null default false`,
  `update meetups set requests_paused = true from users
    where users.id = host_id and users.status = 'suspended' and suspended_until > start_at
      and approval_required and start_at > now()`,

  // kept_sessions is null until "Sign out other devices", and then lists the only good sessions.
  `alter table users
    add column kept_sessions text[],
    add column last_used_at timestamptz,
    add column birth_date_misses integer not null default 0,
    add column birth_date_missed_at timestamptz`,
  // Nobody knows when these were last used, so their 30 days start now.
  `update users set last_used_at = now() where status <> 'deleted'`,

  `create or replace function session_ended(account users, sid text) returns boolean
  language sql immutable
  as $$ select account.ended_sessions ? sid
    or coalesce(sid <> all(account.kept_sessions), false) $$`,

  // Sessions that were signed out before they had an account.
  `create table ended_sign_ups (
    user_id uuid not null,
    sid text not null,
    expires_at timestamptz not null,
    primary key (user_id, sid)
  )`,

  `update users set role = 'member' where phone = '+821000007384'`,
  `alter table users add constraint reviewer_is_no_moderator
    check (role = 'member' or phone <> '+821000007384')`,
];
