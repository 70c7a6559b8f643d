/* global __dirname */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const ENTRY = path.join(__dirname, '../../server/testing/serveByIpc.js');
const ACTIONS = ['get', 'post', 'put', 'patch', 'delete', 'host', 'join'];

/** The real server on loopback, for Jest. It has a process of its own, as Jest cannot import it. */
export async function startRealServer() {
  const child = fork(ENTRY, { execArgv: [] });
  const waiting = new Map();
  let lastId = 0;
  child.on('message', ({ id, result, error }) => waiting.get(id)(error, result));
  child.on('exit', (code) => waiting.forEach((settle) => settle(`The server ended with ${code}.`)));

  const call = (command, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(++lastId, (error, result) =>
        error ? reject(new Error(error)) : resolve(result)
      );
      child.send({ id: lastId, command, args });
    });

  return {
    url: await call('url'),
    /** As the server's own tests have them, with `say(meetup, text)` too. */
    async person(options = {}) {
      const person = await call('person', options);
      for (const action of ACTIONS)
        person[action] = (...args) => call('act', person.id, action, ...args);
      return { ...person, say: (...args) => call('say', person.id, ...args) };
    },
    rows: (table) => call('rows', table),
    now: () => call('now'),
    /** Moves the server's clock on, and runs its jobs. */
    pass: (ms) => call('pass', ms),
    close() {
      child.disconnect();
      return once(child, 'exit');
    },
  };
}
