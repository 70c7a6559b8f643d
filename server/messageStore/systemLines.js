import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { appendMessage } from './messages.js';
import { updateSeat } from './membership.js';
import { closeProposalsAbout, closeProposalsOf } from './proposalEndings.js';

const selectNewcomer = compiledOnce((db, meetupId, userId) =>
  db
    .selectFrom(['users', 'meetups'])
    .select([...PERSON_COLUMNS, 'memberIds'])
    .where('users.id', '=', userId)
    .where('meetups.id', '=', meetupId)
);

/** A line stores only an id, so members get the newcomer's name just before it. */
async function introduce(tx, meetupId, userId) {
  const [{ memberIds, ...user }] = await selectNewcomer(tx.db, meetupId, userId);
  const person = toPerson(user);
  tx.afterCommit(() => tx.realtime.emitTo(memberIds, 'room:person', { meetupId, person }));
}

/** "Arrived" was said of the old plan, and so were the proposals to change it. */
async function followPlanChange(tx, meetupId, to) {
  const movedFields = ['startAt', 'placeName'].filter((field) => to[field]);
  if (movedFields.length === 0) return;
  for (const field of movedFields) await closeProposalsAbout(tx, meetupId, field);
  await tx.db
    .updateTable('participations')
    .set({ arrival: null })
    .where('meetupId', '=', meetupId)
    .where('arrival', 'is not', null)
    .execute();
}

/**
 * Adds a line such as `{ event: 'joined', userId }` to a meetup's chat, and returns the message.
 * The phone words it. `written` is `{ senderId, text }` for a line that carries someone's words.
 */
export async function postSystemLine(tx, meetupId, data, written = {}) {
  if (data.event === 'joined') await introduce(tx, meetupId, data.userId);
  const line = await appendMessage(tx, 'system', { meetupId, kind: 'system', data, ...written });
  if (data.event === 'plan_changed') await followPlanChange(tx, meetupId, data.to);
  if (data.event === 'left') {
    await updateSeat(tx.db, meetupId, data.userId, { arrival: null });
    await closeProposalsOf(tx, meetupId, data.userId);
  }
  return line;
}
