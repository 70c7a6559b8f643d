import moment from 'moment';

// Korea keeps UTC+9 all year.
const SEOUL_OFFSET_MIN = 540;

export const inSeoul = (instant) => moment(instant).utcOffset(SEOUL_OFFSET_MIN);

export const seoulDate = (instant) => inSeoul(instant).format('YYYY-MM-DD');

/** The midnight, in milliseconds, at which Today ends and Upcoming begins. */
export const nextSeoulMidnight = (now) => inSeoul(now).startOf('day').add(1, 'day').valueOf();
