import { DAY_MS } from './time.js';

/** An account that was unused for this long asks for its birth date at sign-in. */
export const DORMANT_AFTER_MS = 30 * DAY_MS;
export const BIRTH_DATE_TRIES = 5;
