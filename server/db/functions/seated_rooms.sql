-- A page of a member's rooms: the latest by `live_until`. A null argument leaves its condition out.
-- The planner inlines this into its callers, and drops the columns that they do not use.
--
-- `seats` are the people whom the chat names: members, those who left since the reader came, and
-- authors of proposals. `stamp` changes with everything in the chat that takes no sequence number,
-- read marks aside: phones never read a chat again for what it leaves out.
-- chat/chatRows.js reads `plan` and `seats`, which become JSON only if they are sent.
create or replace function seated_rooms(
  reader uuid, room_id uuid, open_if_ended_after timestamptz, seated_after timestamptz,
  before_time timestamptz, before_id uuid, page_size integer, blocked uuid[])
returns table (
  id uuid, host_id uuid, live_until timestamptz, head_seq integer, joined_seq integer,
  read_seq integer, muted boolean, plan json, seats record[], read_total bigint, stamp bigint)
language sql stable
as $$
  select room.id, host_id, live_until, head_seq, joined_seq, read_seq, muted,
    json_build_array(host_id, title, category, version, start_at, duration_min,
      place_name, place_address, place_lat, place_lng, cardinality(member_ids), max_participants,
      note, note_message_id, cancelled_at, hidden_at,
      place_message_id, neighborhood_name, host_id = any(blocked)),
    seats, read_total, people_stamp + hashtext(concat(version, note_message_id, note, muted, blocked))
  from (
    select meetups.*, joined_seq, read_seq, muted, updated_at as seated_at,
      least(end_at, cancelled_at, hidden_at)::timestamptz(3) as live_until
    from participations join meetups on meetups.id = meetup_id
    where user_id = reader and state = 'joined' and reader = any(member_ids)
      and updated_at > coalesce(seated_after, '-infinity')
      and (room_id is null or meetup_id = room_id)
      and (open_if_ended_after is null
        or (cancelled_at is null and hidden_at is null and end_at > open_if_ended_after))
      and (before_id is null
        or (least(end_at, cancelled_at, hidden_at)::timestamptz(3), meetups.id) < (before_time, before_id))
    order by live_until desc, meetups.id desc limit page_size) room,
  lateral (
    select
      array_agg(row(users.id, nickname, photo_id, manner_score, status, is_sample,
        array_position(member_ids, user_id), seat.joined_seq, seat.read_seq, shown_arrival)) as seats,
      sum(seat.read_seq) filter (where state = 'joined') as read_total,
      sum(hashtext(concat(users.id, nickname, photo_id, manner_score, status, shown_arrival)))
        as people_stamp
    from participations as seat join users on users.id = user_id,
      -- Nobody is shown the status of someone who blocks them.
      lateral (select case when arrival is not null and (select 1 from blocks
        where blocker_id = user_id and blocked_id = reader) is null then arrival end as shown_arrival) shown
    where meetup_id = room.id and seat.joined_seq > 0
      and (state = 'joined' or updated_at >= seated_at or user_id in (
        select sender_id from messages where meetup_id = room.id and kind = 'proposal'))) people
$$
