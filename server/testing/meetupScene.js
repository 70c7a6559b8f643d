import { after } from 'node:test';
import { meetupInput } from './people.js';
import { startTestServer } from './startTestServer.js';

export const pathOf = (meetup, suffix = '') => `/api/meetups/${meetup.id}${suffix}`;

/** Starts a server for a test file, and returns it with what tests of meetups ask of it. */
export async function meetupScene(options) {
  const server = await startTestServer(options);
  after(() => server.close());

  async function column(table, name, where) {
    const rows = await server.db
      .selectFrom(table)
      .select(name)
      .where((eb) => eb.and(where))
      .execute();
    return rows.map((row) => row[name]);
  }

  return {
    server,
    column,
    people: (count, options) =>
      Promise.all(Array.from({ length: count }, () => server.person(options))),
    fromNow: (ms) => new Date(server.clock.now() + ms).toISOString(),
    createRefusal: (person, overrides) =>
      person.refusalOf('POST', '/api/meetups', meetupInput(server.clock.now(), overrides)),
    notified: (person) => column('notifications', 'kind', { userId: person.id }),
    inbox: async (person) => (await person.get('/api/notifications')).items,
    chatEvents: async (meetup) =>
      (await column('messages', 'data', { meetupId: meetup.id })).map(({ event }) => event).sort(),
  };
}
