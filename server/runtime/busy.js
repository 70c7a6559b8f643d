import { Refusal } from './Refusal.js';

/** How long a write waits for its turn: longer than a paused node keeps a lock, less than a phone waits. */
export const PATIENCE_MS = 8000;

/** Nothing was done, and the same request may be sent again. */
export const serverBusy = (retryAfterS = 1) =>
  new Refusal(503, 'server_error', 'The server is busy. Try again in a moment.', { retryAfterS });
