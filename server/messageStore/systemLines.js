import { movesPoint } from '../../rules/planChange.js';
import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { compiledOnce } from '../db/compiledOnce.js';
import { lockRows } from '../db/transactions.js';
import { sourcesOfNote, sourcesOfPlace } from './copiedWords.js';
import { appendMessage } from './messages.js';
import { updateSeat } from './membership.js';
import { settleProposals } from './proposalEndings.js';

const selectPerson = compiledOnce((db, userId) =>
  db.selectFrom('users').select(PERSON_COLUMNS).where('id', '=', userId)
);

const append = (tx, line) => appendMessage(tx, 'system', line);

const updateRoom = (tx, { id }, values) =>
  tx.db.updateTable('meetups').set(values).where('id', '=', id).execute();

async function postJoined(tx, room, line) {
  const { userId } = line.data;
  await settleProposals(tx, { ...room, memberIds: room.memberIds.filter((id) => id !== userId) });
  // A line stores only an id, so members get the newcomer's name just before it.
  const person = toPerson(...(await selectPerson(tx.db, userId)));
  const news = { meetupId: room.id, person };
  tx.afterCommit(() => tx.realtime.emitTo(room.memberIds, 'room:person', news));
  return append(tx, line);
}

async function postLeft(tx, room, line) {
  const { userId } = line.data;
  const message = await append(tx, line);
  await updateSeat(tx.db, room.id, userId, { arrival: null });
  // A deleted account's proposals may have lost their author by the time that it leaves.
  await settleProposals(tx, { ...room, memberIds: [...room.memberIds, userId] }, ({ senderId }) =>
    senderId === userId || senderId === null ? 'author_left' : null
  );
  return message;
}

async function postNote(tx, room, line) {
  const message = await append(tx, { ...line, ...(await sourcesOfNote(tx.db, room, line.text)) });
  await updateRoom(tx, room, { noteMessageId: message.id });
  return message;
}

/** The line keeps the address too, for the undoing of a hide. */
async function postPlace(tx, room, line) {
  const data = { ...line.data, placeAddress: room.placeAddress };
  const message = await append(tx, { ...line, data, ...(await sourcesOfPlace(tx.db, room, data)) });
  await updateRoom(tx, room, { placeMessageId: message.id });
  return message;
}

/** "Arrived" was said of the old start and point, and so were the proposals to change them. */
async function postPlanChange(tx, room, line) {
  const change = line.data;
  const message = await (change.to.placeName ? postPlace(tx, room, line) : append(tx, line));
  const [isRetimed, isMoved] = [Boolean(change.to.startAt), movesPoint(change)];
  if (!isRetimed && !isMoved) return message;
  await settleProposals(tx, room, ({ data: { plan } }) =>
    (isRetimed && plan.startAt) || (isMoved && plan.placeName) ? 'superseded' : null
  );
  await tx.db
    .updateTable('participations')
    .set({ arrival: null })
    .where('meetupId', '=', room.id)
    .where('arrival', 'is not', null)
    .execute();
  return message;
}

/** The events that do more than add their line. */
const POSTERS = {
  joined: postJoined,
  left: postLeft,
  note_changed: postNote,
  plan_changed: postPlanChange,
};

/**
 * Adds a line such as `{ event: 'joined', userId }` to a meetup's chat, and returns the message.
 * The phone words it. `written` is `{ senderId, text }` for a line that carries someone's words.
 * Call it once the meetup's row has the change.
 */
export async function postSystemLine(tx, meetupId, data, written = {}) {
  const line = { meetupId, kind: 'system', data, ...written };
  const post = POSTERS[data.event];
  if (!post) return append(tx, line);
  const [room] = await lockRows(tx.db, 'meetups', [meetupId]);
  return post(tx, room, line);
}
