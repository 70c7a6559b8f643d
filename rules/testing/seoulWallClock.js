import moment from 'moment';

/** Reads a wall-clock time such as `2027-01-06T19:00` as Seoul's. */
export const fromSeoulWallClock = (text) => moment.utc(text).utcOffset('+09:00', true);
