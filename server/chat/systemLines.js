import { sql } from 'kysely';

/**
 * Adds a line such as `{ event: 'joined', userId }` to a meetup's chat, and returns the message.
 * The phone words it. `written` is `{ senderId, text }` for a line that carries someone's words.
 */
export async function postSystemLine(work, meetupId, data, written = {}) {
  const { headSeq, memberIds } = await work.db
    .updateTable('meetups')
    .set({ headSeq: sql`head_seq + 1` })
    .where('id', '=', meetupId)
    .returning(['headSeq', 'memberIds'])
    .executeTakeFirstOrThrow();
  const message = await work.db
    .insertInto('messages')
    .values({
      meetupId,
      seq: headSeq,
      changeSeq: headSeq,
      kind: 'system',
      data,
      sentAt: new Date(work.now),
      ...written,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  work.afterCommit(() => work.realtime.emitTo(memberIds, 'system', message));
  return message;
}
