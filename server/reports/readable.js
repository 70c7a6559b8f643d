import { sql } from 'kysely';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { mayRead } from '../messageStore/messages.js';

const LINES_EACH_SIDE = 5;

/**
 * The runs of a chat that someone could read and may still report, as `{ from, to }` in sequence
 * numbers. The room's own lines say when they came and went, which also covers coming back.
 */
export async function readStays({ db, now }, meetup, userId) {
  const { rows } = await sql`
    select seq, sent_at, data ->> 'event' as event from messages
    where meetup_id = ${meetup.id} and kind = 'system' and data ->> 'userId' = ${userId}
      and data ->> 'event' in ('created', 'joined', 'left')
    order by seq`.execute(db);
  return rows.flatMap(({ event, seq }, index) => {
    const left = rows[index + 1];
    if (event === 'left' || left?.sentAt <= now - REPORTABLE_FOR_MS) return [];
    return { from: seq, to: left?.seq ?? meetup.headSeq };
  });
}

/** The stay in which `message` was on their screen: in the chat, or on the plan card. */
export const stayShowing = (stays, meetup, message) =>
  stays.find(
    ({ from, to }) => message.seq <= to && mayRead({ ...meetup, joinedSeq: from }, message)
  );

const isWithin = ({ from, to }) => sql`seq between ${from} and ${to}`;

const writtenLines = (db, meetupId) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', meetupId)
    .where((eb) => eb.or([eb('kind', '<>', 'system'), eb('text', '<>', '')]));

/**
 * A query, latest first, for what people wrote during `stays` or what may have been on the plan
 * card then. `stayShowing` has the last word on each row.
 */
export const linesOfStays = (db, meetup, stays) =>
  writtenLines(db, meetup.id)
    .where('seq', '<=', stays.at(-1).to)
    .where((eb) =>
      eb.or([...stays.map(isWithin), sql`kind = 'proposal'`, sql`id = ${meetup.noteMessageId}`])
    )
    .orderBy('seq', 'desc');

/** The ids of the message and of its neighbors within the stay. */
export async function lineIdsAround(db, meetupId, stay, { id, seq }) {
  const side = (operator, direction) =>
    writtenLines(db, meetupId)
      .where(isWithin(stay))
      .where('seq', operator, seq)
      .orderBy('seq', direction)
      .limit(LINES_EACH_SIDE)
      .execute();
  const lines = [...(await side('<', 'desc')), { id }, ...(await side('>', 'asc'))];
  return lines.map((line) => line.id);
}
