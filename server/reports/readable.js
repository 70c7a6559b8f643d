import { sql } from 'kysely';
import { isOpenProposal, REPORTABLE_FOR_MS } from '../../rules/chat.js';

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
  stays.find(({ from, to }) => {
    const wasOnPlanCard =
      meetup.noteMessageId === message.id ||
      isOpenProposal(message) ||
      (message.kind === 'proposal' && message.changeSeq > from);
    return message.seq <= to && (message.seq >= from || wasOnPlanCard);
  });

/** What people wrote during a stay. */
const linesIn = (db, meetupId, { from, to }) =>
  db
    .selectFrom('messages')
    .select(['id', 'seq'])
    .where('meetupId', '=', meetupId)
    .where('seq', '>=', from)
    .where('seq', '<=', to)
    .where((eb) => eb.or([eb('kind', '<>', 'system'), eb('text', '<>', '')]));

/** The ids of the message and of its neighbors within the stay. */
export async function lineIdsAround(db, meetupId, stay, { id, seq }) {
  const side = (operator, direction) =>
    linesIn(db, meetupId, stay)
      .where('seq', operator, seq)
      .orderBy('seq', direction)
      .limit(LINES_EACH_SIDE)
      .execute();
  const lines = [...(await side('<', 'desc')), { id }, ...(await side('>', 'asc'))];
  return lines.map((line) => line.id);
}

/** The same, around the last thing that `authorId` wrote during the stay. */
export async function lineIdsAroundLastOf(db, meetupId, stay, authorId) {
  const last = await linesIn(db, meetupId, stay)
    .where(sql`coalesce(sender_id, former_sender_id)`, '=', authorId)
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  return last ? lineIdsAround(db, meetupId, stay, last) : [];
}
