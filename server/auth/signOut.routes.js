import { lockOwnAccount, updateUser } from '../accounts/users.js';
import { done } from '../http/schemas.js';
import { userRoom } from '../realtime/realtime.js';
import { TOKEN_LIFETIME_MS } from './tokens.js';

/** An ended session is remembered for as long as a token of it could still be good. */
async function endSession(work, { sub: userId, sid }) {
  const user = await lockOwnAccount(work, userId);
  const remembered = Object.entries(user.endedSessions).filter(([, until]) => until > work.now);
  const endedSessions = { ...Object.fromEntries(remembered), [sid]: work.now + TOKEN_LIFETIME_MS };
  await updateUser(work.db, userId, { endedSessions });
  work.afterCommit(() => work.bus.publish('signed out', { userId, sid }));
}

export default async function signOutRoutes(api) {
  const { bus, inTransaction, realtime } = api.services;

  // Each node looks among its own sockets, since a room for every session would cost memory.
  bus.subscribe('signed out', async ({ userId, sid }) => {
    for (const socket of await realtime.io.local.in(userRoom(userId)).fetchSockets()) {
      if (socket.data.claims.sid !== sid) continue;
      socket.emit('session:ended', { code: 'signed_out' });
      socket.disconnect();
    }
  });

  api.delete(
    '/api/auth/session',
    {
      schema: {
        summary: 'Sign out: revoke this token, with those that it renewed or was renewed to',
        response: { 200: done },
      },
    },
    async ({ claims }) => {
      await inTransaction((work) => endSession(work, claims));
      return {};
    }
  );
}
