import { Sender } from 'ws';
import { cutOffWhenBehind, MAX_BACKLOG } from './slowReaders.js';

const TEXT_FRAME = { opcode: 1, fin: true, mask: false, readOnly: false, rsv1: false };
const MESSAGE_PACKET = '4';

let unflushed = [];
// A broadcast hands every recipient the same text, one after another.
let lastText, lastFrame;

function frameOf(text) {
  if (text !== lastText) {
    lastText = text;
    lastFrame = Buffer.concat(Sender.frame(Buffer.from(MESSAGE_PACKET + text), TEXT_FRAME));
  }
  return lastFrame;
}

// Likewise, the watchers of an area all wait for the same frames.
let lastFrames = [];
let lastJoined;

function joined(frames) {
  if (frames.length === 1) return frames[0];
  if (frames.length !== lastFrames.length || frames.some((one, at) => one !== lastFrames[at])) {
    [lastFrames, lastJoined] = [frames, Buffer.concat(frames)];
  }
  return lastJoined;
}

function flush() {
  const connections = unflushed;
  unflushed = [];
  for (const connection of connections) {
    const { frames, request, transport } = connection;
    connection.frames = null;
    if (transport.socket.readyState !== transport.socket.OPEN) continue;
    request.socket.write(joined(frames));
    if (request.socket.writableLength > MAX_BACKLOG) connection.close(true);
  }
}

// One function for every connection, which arrives as `this`: a closure each would cost memory.
function coalesce(text) {
  if (this.frames) return void this.frames.push(frameOf(text));
  this.frames = [frameOf(text)];
  if (unflushed.push(this) === 1) process.nextTick(flush);
}

/**
 * Replaces Engine.IO's `write` for a connection that began as a WebSocket. Its own costs as much
 * again as the system call, and makes one call a packet. This frames a broadcast once, and sends
 * what one piece of work has for a phone (a message and its acknowledgement) in one call.
 * Payloads are JSON, never binary. Chat loses over a quarter of its rate without it, and
 * writeCoalescing.test.js fails if the internals that it relies on change.
 */
export function coalesceWrites(connection) {
  if (connection.transport.name !== 'websocket') return cutOffWhenBehind(connection);
  connection.frames = null;
  connection.write = coalesce;
}
