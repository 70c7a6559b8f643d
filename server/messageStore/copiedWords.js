import { sql } from 'kysely';
import { isWithheld, oneLine } from '../../rules/chat.js';
import { announceTouched, updateMeetup } from '../meetupStore/changes.js';
import { findMessage } from './messages.js';
import { toMessage } from './shapes.js';

// Words get copied: a message becomes the note, a proposal becomes the place, and each place is
// the old value of the next. Every copy names its source, which is the message in which the words
// first appeared, and the meetup's note and place name their lines. A copy shows only while its
// source does.

// How far back a typed note is recognised as one of the host's messages.
const RECENT_MESSAGES = 200;

export const sourceOf = (row) => row.sourceId ?? row.id;

/** The pin stays, so people still find each other, and the dong's name stands in for the place's. */
const unnamedPlace = ({ neighborhoodName }) => ({ placeName: neighborhoodName, placeAddress: '' });

/** The note and the place for a member. What a blocked host can still write is left out. */
export function planWordsFor(meetup, blocksHost) {
  const { note, placeName, placeAddress, placeMessageId } = meetup;
  if (!blocksHost) return { note, placeName, placeAddress };
  // The address can be edited alone, which makes no line.
  return { note: '', placeName, placeAddress: '', ...(placeMessageId && unnamedPlace(meetup)) };
}

// A hidden meetup withholds its row as a whole, and gets it back as it was.
const isShown = (line) => !isWithheld(toMessage({ ...line, hiddenWithMeetup: false }));

const findLine = (db, messageId) => messageId && findMessage(db, messageId);

/** The columns that link a new note's line to the message that it repeats, if there is one. */
export async function sourcesOfNote(db, meetup, note) {
  const recent = await db
    .selectFrom('messages')
    .selectAll()
    .where('meetupId', '=', meetup.id)
    .where('seq', '>', meetup.headSeq - RECENT_MESSAGES)
    .where('kind', '=', 'text')
    .orderBy('seq', 'desc')
    .execute();
  const isRepeated = (row) =>
    row.senderId === meetup.hostId && oneLine(toMessage(row).text) === oneLine(note);
  return { sourceId: (note && recent.find(isRepeated)?.id) || null };
}

/** The columns that link a change of place to the line that gave the place its present name. */
export async function sourcesOfPlace(db, meetup, { from, to }) {
  const former = await findLine(db, meetup.placeMessageId);
  const formerSourceId = former && isShown(former) ? sourceOf(former) : null;
  return { formerSourceId, sourceId: from.placeName === to.placeName ? formerSourceId : null };
}

/**
 * Runs `edit`, which copies the words of the shown message `original` to the meetup, and gives the
 * two one source. `column` is the meetup's `noteMessageId` or `placeMessageId`.
 */
export async function copyWords({ db }, original, column, edit) {
  const readLineId = async () => {
    const meetup = db.selectFrom('meetups').where('id', '=', original.meetupId);
    return (await meetup.select(column).executeTakeFirstOrThrow())[column];
  };
  const formerLineId = await readLineId();
  await edit();
  const lineId = await readLineId();
  if (lineId === formerLineId) return;
  // A move under the same name has its source already, which the proposal only repeated.
  const { sourceId, formerSourceId } = await findMessage(db, lineId);
  const [copyId, link] =
    sourceId && formerSourceId ? [original.id, sourceId] : [lineId, original.id];
  await sql`update messages set source_id = ${link} where id = ${copyId}`.execute(db);
}

async function followNote(tx, meetup, line) {
  const note = isShown(line) ? line.text : '';
  if (note === meetup.note) return;
  await tx.db.updateTable('meetups').set({ note }).where('id', '=', meetup.id).execute();
  announceTouched(tx, meetup);
}

async function followPlace(tx, meetup, line) {
  const named = { placeName: line.text, placeAddress: line.data.placeAddress };
  const [stale, due] = isShown(line)
    ? [unnamedPlace(meetup), named]
    : [named, unnamedPlace(meetup)];
  if (meetup.placeName === stale.placeName) await updateMeetup(tx, meetup, due);
}

/** Makes the locked meetup's note and place show what their lines show. */
export async function followLines(tx, meetup) {
  const note = await findLine(tx.db, meetup.noteMessageId);
  if (note) await followNote(tx, meetup, note);
  const place = await findLine(tx.db, meetup.placeMessageId);
  if (place) await followPlace(tx, meetup, place);
  // The detail reads the reason for cancelling from its line, which may be the one that changed.
  if (meetup.cancelledAt) announceTouched(tx, meetup);
}
