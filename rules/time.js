export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Rules take an instant as a Date (from the database), ISO text (from JSON) or milliseconds. */
export const toMs = (instant) => new Date(instant).getTime();
