import { createRetry } from '../../../api/retry.js';

const SESSION_ENDINGS = ['session_expired', 'banned', 'account_deleted', 'signed_out'];

/** Socket.IO dials again after a loss. This dials again after the server refused or closed. */
export function createDialer({ socket, onSessionEnded, timing }) {
  const retry = createRetry(() => socket.connect(), timing);
  return {
    reset: retry.reset,
    hearDisconnect: (reason) => reason === 'io server disconnect' && retry.later(),
    hearFailure(refusal) {
      if (SESSION_ENDINGS.includes(refusal?.code)) onSessionEnded(refusal.code);
      else if (!socket.active) retry.later(refusal);
    },
  };
}
