const IS_PLACE_LINE = `kind = 'system' and text <> ''
  and data->>'event' in ('plan_changed', 'place_changed')`;

export default [
  // `source_id` is the message in which this one's words first appeared, and `former_source_id` is
  // that of the old name in a change of place. Each has a flag that says that it is hidden.
  `alter table messages
    add column source_id uuid,
    add column hidden_with_source boolean not null default false,
    add column former_source_id uuid,
    add column former_hidden boolean not null default false`,
  `alter table meetups add column place_message_id uuid`,
  `create index messages_system_lines on messages (meetup_id, seq) where kind = 'system'`,
  `create index messages_by_source on messages (source_id) where source_id is not null`,
  `create index messages_by_former_source on messages (former_source_id)
    where former_source_id is not null`,

  // Copies made before now are known by their words.
  `update messages line set source_id = (
    select id from messages
    where meetup_id = line.meetup_id and seq < line.seq and kind = 'text'
      and sender_id = line.sender_id and regexp_replace(text, '\\s+', ' ', 'g') = line.text
      and (taken_back_at is null or taken_back_at >= line.sent_at)
    order by seq desc limit 1)
  where kind = 'system' and data->>'event' = 'note_changed' and text <> ''`,
  `update messages line set source_id = (
    select id from messages
    where meetup_id = line.meetup_id and seq < line.seq and kind = 'proposal'
      and data->>'state' = 'confirmed' and text = line.text and taken_back_at is null
    order by seq desc limit 1)
  where ${IS_PLACE_LINE}`,
  `update messages set former_source_id = former_id from (
    select id, lag(coalesce(source_id, id)) over (partition by meetup_id order by seq) as former_id
    from messages where ${IS_PLACE_LINE}) places
  where messages.id = places.id and former_id is not null and data ? 'from'`,
  `update meetups set place_message_id = latest.id from (
    select distinct on (meetup_id) id, meetup_id, text from messages
    where ${IS_PLACE_LINE} order by meetup_id, seq desc) latest
  where meetups.id = meetup_id and place_name = text`,
  `update messages set data = data || jsonb_build_object('placeAddress', place_address)
    from meetups where messages.id = place_message_id`,

  // Copies of what is withheld already follow it, under a new number, so that phones catch up.
  `with hidden_sources as (
    select coalesce(source_id, id) as id from messages where hidden
  ), judged as (
    select copy.id, copy.meetup_id, source.taken_back_at,
      not copy.hidden and coalesce(copy.source_id, copy.id) in (table hidden_sources) as is_hidden,
      (copy.former_source_id in (table hidden_sources)) is true as is_former_hidden
    from messages copy left join messages source on source.id = copy.source_id
  ), changed as (
    select * from judged where is_hidden or is_former_hidden or taken_back_at is not null
  ), rooms as (
    update meetups set head_seq = head_seq + 1
    where id in (select meetup_id from changed) returning id, head_seq)
  update messages set hidden_with_source = is_hidden, former_hidden = is_former_hidden,
    taken_back_at = coalesce(messages.taken_back_at, changed.taken_back_at), change_seq = head_seq
  from changed join rooms on rooms.id = changed.meetup_id
  where messages.id = changed.id`,
  `update meetups set note = '' from messages
    where messages.id = note_message_id and (hidden_with_source or taken_back_at is not null)`,
  `update meetups set place_name = neighborhood_name, place_address = '', version = version + 1
    from messages where messages.id = place_message_id and (hidden or hidden_with_source)`,

  // A closed tally stays as it was at the proposal's last change, by the lines of who came and went.
  `update messages proposal set data = data || (
    select jsonb_build_object('memberIds', jsonb_agg(user_id order by seq))
    from (
      select distinct on (1) line.data->>'userId' as user_id, seq, line.data->>'event' as event
      from messages line
      where meetup_id = proposal.meetup_id and kind = 'system' and seq < proposal.change_seq
        and line.data->>'event' in ('created', 'joined', 'left')
      order by 1, seq desc) seats
    where event <> 'left')
  where kind = 'proposal' and data->>'state' <> 'open'`,
];
