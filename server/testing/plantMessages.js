import { sql } from 'kysely';

/** Appends `count` texts by `sender` to a meetup's chat, straight into the database. */
export const plantMessages = (db, meetup, sender, count) =>
  sql`
    with room as (
      update meetups set head_seq = head_seq + ${count} where id = ${meetup.id}
      returning id, head_seq)
    insert into messages (meetup_id, seq, change_seq, sender_id, client_id, kind, text, sent_at)
    select id, seq, seq, ${sender.id}, gen_random_uuid(), 'text', 'message ' || seq, now()
    from room, generate_series(head_seq - ${count} + 1, head_seq) as seq`.execute(db);
