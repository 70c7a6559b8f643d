import { isUpcoming, readOnlyReason } from '../../../rules/meetupStatus.js';
import { removalRefusal } from '../../../rules/participation.js';
import { personIn } from '../chat/people.js';

/**
 * Whom or what the sheet can be about, each as `{ targetType, targetId, person? }`. `chat` is the
 * meetup's, if the member has a seat in it.
 */
export function subjectsOf({ meetupId, person, messageId, host, aboutMeetup }, chat, myId) {
  const asSubject = (one) => ({ targetType: 'user', targetId: one.id, person: one });
  const meetup = { targetType: 'meetup', targetId: meetupId };
  if (messageId) return [{ targetType: 'message', targetId: messageId, person }];
  if (person) return [asSubject(person)];
  if (aboutMeetup) return [{ ...meetup, person: host }];

  // The members in their order, then those who have left.
  const ids = chat && new Set([...chat.members.map(({ id }) => id), ...Object.keys(chat.people)]);
  const people = chat ? [...ids].map((id) => personIn(chat.people, id)) : [host];
  const others = people.filter((one) => one && one.id !== myId).map(asSubject);
  return (chat?.meetup.hostId ?? host?.id) === myId ? others : [...others, meetup];
}

/**
 * How the member can part from `person`, as `{ kind, meetups }` or null: `leave` for a guest and
 * `remove` for a host. It is about `meetupId`, or without one about every open chat that they share.
 */
export function exitOf({ meetupId, person }, chats, myId, now) {
  const isShared = ({ members }) => members.some(({ id }) => id === person?.id);
  const rooms = Object.values(chats).filter((chat) =>
    meetupId ? chat.meetupId === meetupId : isShared(chat) && !readOnlyReason(chat.meetup, now)
  );
  const joined = rooms.filter(({ meetup }) => meetup.hostId !== myId);
  const hosted = rooms.filter((chat) => isShared(chat) && !removalRefusal(chat.meetup, now));
  const [kind, parted] = joined.length > 0 ? ['leave', joined] : ['remove', hosted];
  return parted.length > 0 ? { kind, meetups: parted.map(({ meetup }) => meetup) } : null;
}

/** Whose seat a block would end: `own`, `their`, or null if neither hosts the other before a start. */
export function seatEndedByBlock(person, chats, myId, now) {
  const hosts = (hostId, guestId) =>
    Object.values(chats).some(
      ({ meetup, members }) =>
        meetup.hostId === hostId &&
        isUpcoming(meetup, now) &&
        members.some(({ id }) => id === guestId)
    );
  if (hosts(person.id, myId)) return 'own';
  return hosts(myId, person.id) ? 'their' : null;
}
