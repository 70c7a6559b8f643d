import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { DAY_MS } from '../../rules/time.js';
import { eventually } from '../testing/caller.js';
import { inChat } from '../testing/chatRoom.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

test('a socket is closed when its token runs out, and a renewed token carries on', async (t) => {
  const [lapsed, renewer] = [await server.person(), await server.person()];
  server.clock.advance(30 * DAY_MS - 60_000);
  const host = await server.person();
  const meetup = await host.host();
  await Promise.all([lapsed.join(meetup), renewer.join(meetup)]);

  // As the app does: each connection presents whatever token the phone has by then.
  const asTheApp = (person) =>
    person.connect({
      auth: (send) => send({ token: person.token }),
      reconnection: true,
      reconnectionDelay: 10,
    });
  const [dead, alive] = [await asTheApp(lapsed), await asTheApp(renewer)];
  t.after(() => [dead, alive].forEach((socket) => socket.close()));
  renewer.token = (await renewer.post('/api/auth/renew')).token;

  const outcomes = Promise.all([once(dead, 'connect_error'), once(alive, 'connect')]);
  server.clock.advance(60_000);
  const [[refusal]] = await outcomes;
  assert.equal(refusal.data.code, 'session_expired');

  await (await inChat(host, meetup)).say('아직 들려요?');
  await alive.hears('message:new');
  assert.deepEqual([dead.connected, dead.heard], [false, []]);
});

test('a check that the database fails is made again', async () => {
  const person = await server.person();
  const socket = await person.connect();
  const rename = (from, to) => server.db.schema.alterTable(from).renameTo(to).execute();
  await server.db
    .updateTable('users')
    .set({ status: 'banned' })
    .where('id', '=', person.id)
    .execute();
  await rename('blocks', 'away');
  server.services.bus.publishLocally('resync');
  await eventually(() => server.logLines.some((line) => line.includes('cannot check the sockets')));
  assert.ok(socket.connected);
  await rename('away', 'blocks');
  assert.deepEqual(await socket.hears('session:ended'), { code: 'banned' });
});
