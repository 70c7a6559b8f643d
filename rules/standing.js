import { toMs } from './time.js';

/** An account's status now: a suspension ends by the clock, with no write. */
export const standingOf = ({ status, suspendedUntil }, now) =>
  status === 'suspended' && toMs(suspendedUntil) <= now ? 'active' : status;
