import { hasExpired } from '../runtime/access.js';
import { Refusal } from '../runtime/Refusal.js';

const SWEEP_EVERY_MS = 1000;
const CHECKS_AT_ONCE = 500;

/**
 * A socket is checked when it connects, and a later sign-out, ban or deletion is announced. This
 * closes what that leaves open: a socket whose token has run out, and one whose announcement was
 * lost with Redis. Returns the function that stops it.
 */
export function closeStaleSockets({ realtime, bus, authorize, clock, log }) {
  const { sockets } = realtime.io.sockets;
  let unchecked = [];
  let isChecking = false;
  bus.subscribe('resync', () => (unchecked = [...sockets.values()]));

  async function check(socket) {
    try {
      await authorize(socket.data.claims, 'member');
    } catch (error) {
      if (!(error instanceof Refusal && error.status === 401)) throw error;
      if (error.code === 'session_expired') return;
      socket.emit('session:ended', { code: error.code });
      socket.disconnect();
    }
  }

  async function checkAll() {
    isChecking = true;
    let some;
    try {
      while ((some = unchecked.splice(-CHECKS_AT_ONCE)).length > 0) {
        await Promise.all(some.map(check));
      }
    } catch (err) {
      log.warn({ err }, 'cannot check the sockets yet');
      unchecked.push(...some);
    }
    isChecking = false;
  }

  const timer = setInterval(() => {
    const now = clock.now();
    for (const socket of sockets.values()) {
      // Closing the transport makes a phone reconnect, with its renewed token if it has one.
      if (hasExpired(socket.data.claims, now)) socket.conn.close(true);
    }
    if (!isChecking) checkAll();
  }, SWEEP_EVERY_MS).unref();
  return () => clearInterval(timer);
}
