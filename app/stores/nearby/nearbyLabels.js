import i18next from 'i18next';
import { centerOf, distanceKm, roundedKm } from '../../../rules/distance.js';
import { daysLeft } from './verification';

const word = (key, values) => i18next.t(`nearby.${key}`, values);

/** "~0.5 km" */
export const formatDistance = (km) => word('distance', { km: roundedKm(km).toFixed(1) });

function ageLabel({ minAge, maxAge }) {
  if (minAge && maxAge) return word('card.ageBetween', { minAge, maxAge });
  if (minAge) return word('card.ageFrom', { minAge });
  return maxAge && word('card.ageUpTo', { maxAge });
}

/** Such as "Women only", "Age 25–35" and "Approval". */
export const conditionLabels = (meetup) =>
  [
    ['m', 'f'].includes(meetup.genderLimit) && word(`card.gender_${meetup.genderLimit}`),
    ageLabel(meetup),
    meetup.approvalRequired && word('card.approval'),
  ].filter(Boolean);

/** "12 days left" or "Expired" */
export function validityLabel(neighborhood, now) {
  const count = daysLeft(neighborhood, now);
  return count === 0 ? word('neighborhoods.expired') : word('neighborhoods.daysLeft', { count });
}

/** "강남구 신사동" */
export const nameWithDistrict = ({ district, name }) => [district, name].filter(Boolean).join(' ');

/** A dong's name, with its district only when another of `others` has that name too. */
export const dongName = (dong, others) =>
  others.some((other) => other?.name === dong.name && other.code !== dong.code)
    ? nameWithDistrict(dong)
    : dong.name;

/** Why `venue` is out of range, by the nearest of `dongs`. Rounded up, so it never reads "3.0 km". */
export function outOfRangeText(venue, dongs) {
  const kmFrom = (dong) => distanceKm(centerOf(dong), venue);
  const nearest = dongs.reduce((a, b) => (kmFrom(b) < kmFrom(a) ? b : a));
  const km = (Math.ceil(kmFrom(nearest) * 10) / 10).toFixed(1);
  return word('outOfRange', { name: dongName(nearest, dongs), km });
}
