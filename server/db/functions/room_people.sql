-- The people whom one seat's chat names: members, those who left since it was taken, and authors of
-- proposals. `stamp` changes with everything in that chat that takes no sequence number, read marks
-- aside. The planner inlines this into its callers, and drops the columns that they do not use.
create or replace function room_people(room meetups, own participations, blocked uuid[])
returns table (seats json, read_total bigint, stamp bigint) language sql stable
as $$
  select
    json_agg(json_build_array(
      users.id, nickname, photo_id, manner_score, status, is_sample, joined_seq, read_seq, arrival)),
    sum(read_seq) filter (where state = 'joined'),
    sum(hashtext(concat(users.id, nickname, photo_id, manner_score, status, arrival)))
      + hashtext(concat(room.version, room.note_message_id, room.note, own.muted, blocked))
  from participations join users on users.id = user_id
  where meetup_id = room.id and joined_seq > 0
    and (state = 'joined' or updated_at >= own.updated_at or user_id in (
      select sender_id from messages where meetup_id = room.id and kind = 'proposal'))
$$
