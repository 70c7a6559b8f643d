import { ADULT_AGE } from './limits.js';
import { seoulDate } from './seoulTime.js';

/** International age on the Seoul date. Someone born on 29 February ages on 1 March. */
export function ageOn(birthDate, now) {
  const today = seoulDate(now);
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

export const isAdult = (birthDate, now) => ageOn(birthDate, now) >= ADULT_AGE;

export const areAgesInOrder = ({ minAge, maxAge }) => (minAge ?? 0) <= (maxAge ?? Infinity);
