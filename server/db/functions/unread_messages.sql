-- A room's messages after `read_seq` that count as unread: `countsAsUnread` for stored rows.
-- `types` are rows of rules/messageKinds.js. The planner inlines this into its callers, as long as
-- no argument is a subquery.
create or replace function unread_messages(
  room_id uuid, host_id uuid, reader uuid, read_seq integer, blocked uuid[], types text[])
returns setof messages language sql stable
as $$
  select * from messages
  where meetup_id = room_id and seq > read_seq
    and case kind when 'system' then data->>'event' else kind end = any(types)
    and not (hidden or hidden_with_meetup or hidden_with_source) and taken_back_at is null
    and (sender_id is null or (sender_id <> reader and sender_id <> all(blocked)))
    and (kind <> 'system' or host_id <> reader)
$$
