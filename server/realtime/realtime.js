import { Server } from 'socket.io';
import { whenAdmitted } from '../runtime/admission.js';
import { asRefusal } from '../runtime/Refusal.js';
import { shareThroughRedis } from './acrossNodes.js';
import { createBus } from './bus.js';
import { createEventRouter } from './eventRouter.js';

const TIMING = {
  // Each side gives a silent line up after the sum of these two.
  pingInterval: 10_000,
  pingTimeout: 8000,
  // A connection that has not signed in by then counts toward nobody's share, so it is closed.
  connectTimeout: 10_000,
};

export const userRoom = (userId) => `user:${userId}`;

/**
 * Each socket sits in its user's room. Whoever announces something names the recipients, from
 * the transaction that made it, so there is no room membership that could go stale.
 */
export function createRealtime(services, subscriber) {
  const { settings, tokens, authorize, admit, shares, redis, log } = services;
  const io = new Server({
    ...TIMING,
    serveClient: false,
    cors: settings.demo ? { origin: true } : undefined,
  });
  const bus = createBus(io, Boolean(redis));
  const router = createEventRouter(services);
  if (redis) shareThroughRedis(io, bus, services, subscriber);

  io.use(async (socket, next) => {
    // It would never give its share back.
    if (socket.conn.readyState === 'closed') return;
    try {
      socket.data.claims = tokens.read(socket.handshake.auth.token);
      // The share is the connection's, which a client can keep open after its socket has left.
      socket.conn.once('close', shares.hold('sockets', socket.data.claims.sub));
      await shares.spend('connections', socket.data.claims.sub);
      await whenAdmitted(admit, 'chat', () => authorize(socket.data.claims, 'member'));
      next();
    } catch (error) {
      const { error: data } = asRefusal(error, log).toJSON();
      next(Object.assign(new Error(data.message), { data }));
      setImmediate(() => socket.conn.close());
    }
  });

  io.on('connection', (socket) => {
    socket.join(userRoom(socket.data.claims.sub));
    socket.onAny((event, ...args) => router.dispatch(socket, event, args));
  });

  /** Reaches these users' sockets on every node. */
  function emitTo(userIds, event, payload) {
    // Socket.IO reads an empty list of rooms as "everyone".
    if (userIds.length > 0) io.to(userIds.map(userRoom)).emit(event, payload);
  }

  const realtime = {
    io,
    events: router.events,
    on: router.on,
    observe: router.observe,
    emitTo,
    /** Signs out every device of a banned or deleted user, on every node. */
    endSessions(userId, code) {
      emitTo([userId], 'session:ended', { code });
      io.in(userRoom(userId)).disconnectSockets();
    },
  };
  return { realtime, bus };
}
