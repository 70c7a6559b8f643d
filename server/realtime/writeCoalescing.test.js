// Write coalescing relies on internals of Socket.IO and Engine.IO. These tests fail if those change.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Server } from 'socket.io';
import WebSocket from 'ws';
import { eventually } from '../testing/caller.js';
import { MAX_BACKLOG } from './slowReaders.js';
import { coalesceWrites } from './writeCoalescing.js';

/** A bare server with one client. `frames` are what the client got after its handshake. */
async function connect(t, onConnection) {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const io = new Server(http);
  io.engine.on('connection', onConnection);
  const ws = new WebSocket(
    `ws://127.0.0.1:${http.address().port}/socket.io/?EIO=4&transport=websocket`
  );
  t.after(() => (ws.terminate(), io.close()));
  await once(ws, 'message');
  ws.send('40');
  await once(ws, 'message');
  const frames = [];
  ws.on('message', (data, isBinary) => frames.push([String(data), isBinary]));
  const [socket] = io.sockets.sockets.values();
  return { io, socket, ws, frames };
}

/** Every kind of packet that the server sends, in each size of WebSocket header. */
async function framesOfEachKind({ io, socket, ws, frames }) {
  socket.on('ask', (acknowledge) => {
    for (const length of [1, 200, 70_000]) io.to(socket.id).emit('to room', '가'.repeat(length));
    socket.emit('to one', { text: '👍' });
    acknowledge({ id: 1 });
    socket.disconnect();
  });
  ws.send('421["ask"]');
  await eventually(() => frames.length >= 6);
  return frames;
}

test('a client gets the same frames as from Engine.IO itself, in one write', async (t) => {
  const [plain, coalesced] = [await connect(t, () => {}), await connect(t, coalesceWrites)];
  const { mock } = t.mock.method(coalesced.socket.request.socket, 'write');
  assert.deepEqual(await framesOfEachKind(coalesced), await framesOfEachKind(plain));
  assert.equal(mock.callCount(), 1);
});

test('a client that stops reading is cut off', async (t) => {
  const { socket, ws } = await connect(t, coalesceWrites);
  ws.pause();
  // The kernel's buffers fill first.
  for (let sent = 0; sent < 100 && socket.connected; sent += 1) {
    socket.emit('filler', 'x'.repeat(MAX_BACKLOG / 2));
    await nextTurn();
  }
  assert.ok(!socket.connected);
});
