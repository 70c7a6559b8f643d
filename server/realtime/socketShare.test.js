import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import WebSocket from 'ws';
import { SHARES } from '../runtime/shareTable.js';
import { eventually } from '../testing/caller.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer({ env: { RATE_LIMIT_SCALE: '1' } });
after(() => server.close());

/** A client that never hangs up by itself. `answer` is the server's reply to its sign-in. */
async function dial({ token }) {
  const ws = new WebSocket(
    `${server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`
  );
  await once(ws, 'message');
  ws.send(`40${JSON.stringify({ token })}`);
  const [frame] = await once(ws, 'message');
  return { ws, answer: JSON.parse(String(frame).slice(2)) };
}

test('an account holds only its share of connections, and others are still served', async () => {
  const [offender, bystander] = [await server.person(), await server.person()];
  const { engine } = server.services.realtime.io;
  const held = [];
  while (held.length < SHARES.sockets.size) held.push(await dial(offender));
  assert.ok(held.every(({ answer }) => answer.sid));
  // Leaving Socket.IO while the connection stays open gives nothing back.
  held[0].ws.send('41');

  const { answer } = await dial(offender);
  assert.equal(answer.data.code, 'rate_limited');
  assert.ok(answer.data.retryAfterS > 0);
  await eventually(() => engine.clientsCount === held.length, 'the refused connection to close');
  assert.ok((await dial(bystander)).answer.sid);

  held[1].ws.terminate();
  await eventually(() => engine.clientsCount === held.length);
  assert.ok((await dial(offender)).answer.sid);
});
