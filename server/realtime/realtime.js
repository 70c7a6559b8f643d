import { Server } from 'socket.io';
import { whenAdmitted } from '../runtime/admission.js';
import { asRefusal } from '../runtime/Refusal.js';
import { shareThroughRedis } from './acrossNodes.js';
import { createBus } from './bus.js';
import { createEventRouter } from './eventRouter.js';
import { createUserEmitter } from './toUsers.js';

// Several devices that each reconnect every few seconds stay under it.
const CONNECTIONS_PER_USER = { count: 120, perSeconds: 60 };

export const userRoom = (userId) => `user:${userId}`;

/**
 * Each socket sits in its user's room. Whoever announces something names the recipients, from
 * the transaction that made it, so there is no room membership that could go stale.
 */
export function createRealtime(services, subscriber) {
  const { settings, tokens, authorize, admit, defineLimit, redis, log } = services;
  const io = new Server({ serveClient: false, cors: settings.demo ? { origin: true } : undefined });
  const bus = createBus(io, Boolean(redis));
  const emitTo = createUserEmitter(io, bus);
  const router = createEventRouter(services);
  const spendConnection = defineLimit('connection', CONNECTIONS_PER_USER);
  if (redis) shareThroughRedis(io, bus, redis, subscriber);

  io.use(async (socket, next) => {
    try {
      socket.data.claims = tokens.read(socket.handshake.auth.token);
      await spendConnection(socket.data.claims.sub);
      await whenAdmitted(admit, 'chat', () => authorize(socket.data.claims, 'member'));
      next();
    } catch (error) {
      const { error: data } = asRefusal(error, log).toJSON();
      next(Object.assign(new Error(data.message), { data }));
    }
  });

  io.on('connection', (socket) => {
    socket.join(userRoom(socket.data.claims.sub));
    socket.onAny((event, ...args) => router.dispatch(socket, event, args));
  });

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
