export default [
  `alter table messages
    add column reply_to_id uuid,
    add column reactions jsonb,
    add column taken_back_at timestamptz,
    add column hidden_with_meetup boolean not null default false`,
  `create index messages_to_erase on messages (taken_back_at)
    where taken_back_at is not null and (text <> '' or data is not null)`,

  // The author is kept here because a deleted account's messages lose theirs before its purge.
  `create table message_photos (
    message_id uuid primary key references messages,
    meetup_id uuid not null references meetups,
    author_id uuid not null references users,
    jpeg bytea not null
  )`,
  `alter table message_photos alter column jpeg set storage external`,
  `create index message_photos_by_author on message_photos (author_id, meetup_id)`,

  // The periodic check reads only a member's recent seats.
  `drop index participations_by_user`,
  `create index participations_by_user on participations (user_id, state, updated_at)`,

  // Meetups that are hidden already take their notes and places out of their chats.
  `with rooms as (
    update meetups set head_seq = head_seq + 1 where hidden_at is not null returning id, head_seq)
  update messages set hidden_with_meetup = true, change_seq = rooms.head_seq from rooms
  where meetup_id = rooms.id
    and (kind = 'proposal' or (kind = 'system' and (text <> '' or data->>'event' = 'place_changed')))`,

  // Proposals that should have ended, end.
  `with judged as (
    select proposal.id, meetup_id, case
      when sender_id is null or sender_id <> all(member_ids) then 'author_left'
      when exists (
        select from messages line
        where line.meetup_id = proposal.meetup_id and line.seq > proposal.seq
          and proposal.data->'plan' ? case line.data->>'event'
            when 'time_changed' then 'startAt' when 'place_changed' then 'placeName' end)
        then 'superseded' end as state
    from messages proposal join meetups on meetups.id = meetup_id
    where kind = 'proposal' and data->>'state' = 'open'
  ), rooms as (
    update meetups set head_seq = head_seq + 1
    where id in (select meetup_id from judged where state is not null) returning id, head_seq)
  update messages set data = data || jsonb_build_object('state', state), change_seq = head_seq
  from judged join rooms on rooms.id = judged.meetup_id
  where messages.id = judged.id and state is not null`,
];
