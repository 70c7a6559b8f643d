import { DAY_MS, HOUR_MS, MINUTE_MS } from './time.js';

export const CATEGORIES = ['restaurant', 'cafe', 'drinks', 'exercise', 'walk', 'study', 'hobby'];
export const GENDERS = ['m', 'f', 'none'];
export const GENDER_LIMITS = ['any', 'm', 'f'];
export const REPORT_TARGETS = ['user', 'meetup', 'message'];
export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'no-show',
  'underage',
  'other',
];

/** In characters as a person sees them. Unless `multiline`, a line break becomes a space. */
export const TEXT_LENGTH = {
  nickname: { min: 2, max: 12 },
  bio: { min: 0, max: 100, multiline: true },
  title: { min: 4, max: 40 },
  description: { min: 0, max: 500, multiline: true },
  placeName: { min: 1, max: 60 },
  placeAddress: { min: 0, max: 200 },
  hostNote: { min: 0, max: 100 },
  requestNote: { min: 0, max: 100 },
  cancelReason: { min: 0, max: 100 },
  message: { min: 1, max: 1000, multiline: true },
  reportNote: { min: 0, max: 300, multiline: true },
};

export const CODE_LENGTH = 6;

export const ADULT_AGE = 18;
export const DRINKING_AGE = 19;
export const AGE_CONDITION = { min: ADULT_AGE, max: 120 };

export const NEARBY_KM = 3;
export const MAX_ACCURACY_M = 200;
export const MAX_NEIGHBORHOODS = 2;
export const NEW_NEIGHBORHOODS_PER_DAY = 5;
export const NEIGHBORHOOD_LIFETIME_MS = 30 * DAY_MS;

export const START_LEAD_MS = { min: 15 * MINUTE_MS, max: 7 * DAY_MS };
export const DURATION_MIN = { min: 30, max: 240 };
export const PARTICIPANTS = { min: 2, max: 10 };
export const MAX_ACTIVE_MEETUPS = 3;
export const ALERTS_PER_DAY = 5;
export const REMINDER_LEAD_MS = 30 * MINUTE_MS;
export const CHAT_OPEN_AFTER_END_MS = 24 * HOUR_MS;

export const PAGE_SIZE = 50;
