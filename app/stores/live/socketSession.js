import { listenToSocket, socket } from '../../api/socket';
import { onAppResume } from '../../device/appState';
import { onBackOnline, probeServer } from './connection';
import { endSession, refreshMe } from '../session/session';

const SESSION_ENDINGS = ['session_expired', 'banned', 'account_deleted', 'signed_out'];
const RETRY_REFUSED_MS = 3000;

/** Keeps the socket connected, and the session in step with what it says. */
export function startSocketSession() {
  let retry;
  // Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
  const retryIfGivenUp = () => {
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_REFUSED_MS);
  };
  const skipBackoff = () => {
    if (!socket.connected) socket.disconnect().connect();
  };

  const stops = [
    onBackOnline(skipBackoff),
    onAppResume(skipBackoff),
    listenToSocket({
      connect: refreshMe,
      resync: refreshMe,
      'account:changed': refreshMe,
      'session:ended': ({ code }) => endSession(code),
      disconnect: () => {
        probeServer();
        retryIfGivenUp();
      },
      connect_error: ({ data }) =>
        SESSION_ENDINGS.includes(data?.code) ? endSession(data.code) : retryIfGivenUp(),
    }),
  ];
  socket.connect();

  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    socket.disconnect();
  };
}
