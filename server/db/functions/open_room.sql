-- The room, if this session may write in it at `sent`. The planner inlines this into its callers.
create or replace function open_room(
  room_id uuid, writer uuid, sid text, sent timestamptz, ended_by timestamptz)
returns table (member_ids uuid[], head_seq integer) language sql stable
as $$
  select member_ids, head_seq from meetups
  where id = room_id and writer = any(member_ids)
    and cancelled_at is null and hidden_at is null and end_at > ended_by
    and (select (status = 'active' or (status = 'suspended' and suspended_until <= sent))
        and not session_ended(users, sid)
      from users where id = writer)
  limit 1
$$
