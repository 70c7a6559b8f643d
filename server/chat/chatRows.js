import { proposalStateOf } from '../../rules/chat.js';
import { toPerson } from '../users/publicProfile.js';
import { statusOfStored } from '../meetupStore/shapes.js';
import { planWordsFor } from '../messageStore/copiedWords.js';
import { jsonToMessage } from '../messageStore/shapes.js';

// `read_chats.sql` answers in tuples, which are less work to write and to parse.

const WITHHELD = { title: '', placeName: '', placeAddress: '', placeLat: 0, placeLng: 0, note: '' };

function toRoomMeetup(id, plan, now) {
  const [
    hostId,
    title,
    category,
    version,
    start,
    durationMin,
    placeName,
    placeAddress,
    placeLat,
    placeLng,
    participantCount,
    maxParticipants,
    note,
    noteMessageId,
    cancelledAt,
    hiddenAt,
    placeMessageId,
    neighborhoodName,
    blocksHost,
  ] = plan;
  const startAt = new Date(start);
  const status = statusOfStored(
    { hiddenAt, cancelledAt },
    { startAt, durationMin, participantCount, maxParticipants },
    now
  );
  const words = { note, placeName, placeAddress, placeMessageId, neighborhoodName };
  const meetup = {
    id,
    hostId,
    title,
    category,
    status,
    startAt: startAt.toISOString(),
    durationMin,
    placeLat,
    placeLng,
    participantCount,
    maxParticipants,
    noteMessageId,
    placeMessageId,
    placeWithheld: blocksHost && placeMessageId !== null,
    version,
    ...planWordsFor(words, blocksHost),
  };
  return hiddenAt ? { ...meetup, ...WITHHELD } : meetup;
}

// PostgreSQL names a row's fields f1, f2 and so on.
function toPeople(seats) {
  const people = Object.create(null);
  const members = [];
  for (const seat of seats) {
    const { f1: id, f2: nickname, f3: photoId, f4: mannerScore, f5: status, f6: isSample } = seat;
    const { f7: position, f8: joinedSeq, f9: readSeq, f10: arrival } = seat;
    people[id] = toPerson({ id, nickname, photoId, mannerScore, status, isSample });
    if (position) members[position - 1] = { id, joinedSeq, readSeq, arrival };
  }
  return { people, members };
}

/** Exactly what `chatSchema` sends, so that it can go out as it is. */
export function toChat(row, now) {
  const [
    meetupId,
    liveUntil,
    plan,
    seats,
    headSeq,
    joinedSeq,
    readSeq,
    muted,
    stamp,
    lastMessage,
    proposals,
    unreadCount,
  ] = row;
  const meetup = toRoomMeetup(meetupId, plan, now);
  const { members, people } = toPeople(seats);
  return {
    meetupId,
    meetup,
    members,
    people,
    proposals: (proposals ?? [])
      .map(jsonToMessage)
      .filter((one) => one.seq < joinedSeq || proposalStateOf(one, meetup, now) === 'open'),
    lastMessage: lastMessage && jsonToMessage(lastMessage),
    unreadCount,
    headSeq,
    joinedSeq,
    readSeq,
    muted,
    liveUntil: new Date(liveUntil).toISOString(),
    stamp,
  };
}
