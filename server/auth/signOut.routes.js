import { done } from '../http/schemas.js';
import { userRoom } from '../realtime/realtime.js';
import { endOtherSessions, endSession } from './sessions.js';

export default async function signOutRoutes(api) {
  const { bus, inTransaction, realtime } = api.services;

  // Each node looks among its own sockets, since a room for every session would cost memory.
  bus.subscribe('signed out', async ({ userId, sid, keptSid }) => {
    for (const socket of await realtime.io.local.in(userRoom(userId)).fetchSockets()) {
      const own = socket.data.claims.sid;
      if (keptSid ? own === keptSid : own !== sid) continue;
      socket.emit('session:ended', { code: 'signed_out' });
      socket.disconnect();
    }
  });

  api.delete(
    '/api/auth/session',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Sign out: revoke this token, with those that it renewed or was renewed to',
        response: { 200: done },
      },
    },
    async ({ claims }) => {
      await inTransaction((tx) => endSession(tx, claims));
      return {};
    }
  );

  api.delete(
    '/api/auth/other-sessions',
    { schema: { summary: 'Sign out every other device', response: { 200: done } } },
    async ({ claims }) => {
      await inTransaction((tx) => endOtherSessions(tx, claims));
      return {};
    }
  );
}
