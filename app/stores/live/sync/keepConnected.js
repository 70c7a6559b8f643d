import { createRetry } from '../../../api/retry.js';

const SESSION_ENDINGS = ['session_expired', 'banned', 'account_deleted', 'signed_out'];

/** Connects `socket`. Socket.IO dials again after a loss, but not after the server refused or closed. */
export function keepConnected(socket, { onSessionEnded, timing }) {
  const retry = createRetry(() => socket.connect(), timing);
  const retryIfGivenUp = (refusal) => socket.active || retry.later(refusal);
  const listeners = Object.entries({
    connect: retry.reset,
    disconnect: (reason) => reason === 'io server disconnect' && retry.later(),
    connect_error: ({ data }) =>
      SESSION_ENDINGS.includes(data?.code) ? onSessionEnded(data.code) : retryIfGivenUp(data),
  });
  listeners.forEach(([event, listener]) => socket.on(event, listener));
  socket.connect();

  return {
    /** Skips the wait for the next try. */
    hurry: () => socket.connected || socket.disconnect().connect(),
    stop() {
      listeners.forEach(([event, listener]) => socket.off(event, listener));
      retry.reset();
      socket.disconnect();
    },
  };
}
