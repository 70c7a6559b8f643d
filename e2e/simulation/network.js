import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { io } from 'socket.io-client';
import { createCaller } from '../../server/testing/caller.js';

const RECONNECT_MS = 50;

/** A signal that loses and delays nothing. */
export const CLEAR_SIGNAL = { loses: () => false, delayMs: () => 0 };

/** A real socket as the sync module sees it through `signal`. `wire` hears all that really came. */
export function connectThrough(signal, nextUrl, token, wire) {
  const events = new EventEmitter();
  let real;
  let isClosed = false;

  function deliver(callback) {
    const carrier = real;
    if (signal.loses()) return;
    const delayMs = signal.delayMs();
    if (delayMs === 0) callback();
    else setTimeout(() => carrier.connected && callback(), delayMs);
  }

  function dial() {
    if (isClosed) return;
    real = io(nextUrl(), {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    real.on('connect', () => events.emit('connect'));
    real.on('disconnect', () => events.emit('disconnect'));
    real.on('disconnect', () => setTimeout(dial, RECONNECT_MS));
    real.on('connect_error', () => setTimeout(dial, RECONNECT_MS));
    real.onAny((event, payload) => {
      wire.onEvent(event, payload);
      if (wire.hearsEvents) deliver(() => events.emit(event, payload));
    });
  }

  return {
    io: new EventEmitter(),
    active: true,
    connect: dial,
    sendBuffer: [],
    get connected() {
      return Boolean(real?.connected);
    },
    on: (event, listener) => events.on(event, listener),
    off: (event, listener) => events.off(event, listener),
    emit(event, payload, onAck) {
      const hearAck = (ack) => {
        if (event === 'message:send' && ack.id) wire.onAck(ack);
        if (onAck) deliver(() => onAck(ack));
      };
      deliver(() => real.emit(event, payload, hearAck));
    },
    drop: () => real.io.engine?.close(),
    disconnect() {
      isClosed = true;
      real.disconnect();
    },
  };
}

/** Real requests with the face of the app's axios instance. Their answers come through `signal`. */
export function requestThrough(signal, currentUrl, token, onRequest) {
  const failure = (refusal) => Object.assign(new Error(refusal.code), refusal);

  async function request(method, path, body) {
    onRequest(path);
    const reply = await createCaller(currentUrl(), token)
      .request(method, `/api${path}`, body)
      .catch(() => null);
    await sleep(signal.delayMs());
    if (!reply || signal.loses()) throw failure({ code: 'network' });
    if (reply.status >= 400)
      throw failure(reply.body.error?.code ? reply.body.error : { code: 'network' });
    return { data: reply.body };
  }

  function withQuery(path, { params = {} } = {}) {
    const given = Object.entries(params).filter(([, value]) => value !== undefined);
    return `${path}?${new URLSearchParams(given)}`;
  }

  return {
    get: (path, options) => request('GET', withQuery(path, options)),
    post: (path, body, options) => request('POST', withQuery(path, options), body),
    put: (path, body) => request('PUT', path, body),
    patch: (path, body) => request('PATCH', path, body),
    delete: (path) => request('DELETE', path),
  };
}
