import { randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const samplePicture = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

/** Connects `person` and adds what a member does in `meetup`'s chat. Sends resolve to the ack. */
export async function inChat(person, meetup) {
  const socket = await person.connect();
  const meetupId = meetup.id;
  const ask = (event, payload) => socket.emitWithAck(event, { meetupId, ...payload });
  return {
    ...person,
    socket,
    ask,
    say: (text, clientId = randomUUID()) => ask('message:send', { text, clientId }),
    reply: (replyToId, text) => ask('message:send', { text, replyToId, clientId: randomUUID() }),
    sendPhoto: async (picture, clientId = randomUUID()) =>
      (
        await person.request(
          'POST',
          `/api/meetups/${meetupId}/photos?clientId=${clientId}`,
          picture
        )
      ).body,
    chat: () => person.get(`/api/chats/${meetupId}`),
    history: (query = '') => person.get(`/api/meetups/${meetupId}/messages?${query}`),
  };
}

/** A meetup with a connected host and `guestCount` connected guests. */
export async function openChatRoom(server, guestCount, overrides) {
  const host = await server.person();
  const meetup = await host.host({ maxParticipants: 10, ...overrides });
  async function admit() {
    const guest = await server.person();
    await guest.join(meetup);
    return inChat(guest, meetup);
  }
  const guests = [];
  while (guests.length < guestCount) guests.push(await admit());
  return {
    meetup,
    path: `/api/meetups/${meetup.id}`,
    host: await inChat(host, meetup),
    guests,
    admit,
  };
}
