// The test server as a child process, for tests that cannot import it: see app/testing/realServer.js.
import { sendAs } from './accounts.js';
import { startTestServer } from './startTestServer.js';

const server = await startTestServer();
const people = new Map();

const COMMANDS = {
  url: () => server.url,
  async person(options) {
    const person = await server.person(options);
    people.set(person.id, person);
    return person;
  },
  act: (id, method, ...args) => people.get(id)[method](...args),
  say: (id, meetup, text) => sendAs(people.get(id), meetup, text),
  rows: (table) => server.db.selectFrom(table).selectAll().execute(),
  now: () => server.clock.now(),
  async pass(ms) {
    server.clock.advance(ms);
    await server.runJobs();
  },
};

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await COMMANDS[command](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});
process.on('disconnect', () => server.close().finally(() => process.exit()));
