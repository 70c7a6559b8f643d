import { inSeoul } from './seoulTime.js';

// The server writes this line into a link's preview, so its words are not the app's alone.
const WORDS = {
  ko: {
    restaurant: '맛집',
    cafe: '카페',
    drinks: '술',
    exercise: '운동',
    walk: '산책',
    study: '공부',
    hobby: '취미',
    cancelled: '취소된 모임',
    ended: '끝난 모임',
    time: (start) =>
      start.format(
        `M월 D일 (${'일월화수목금토'[start.day()]}) ${start.hour() < 12 ? '오전' : '오후'} h:mm`
      ),
  },
  en: {
    restaurant: 'Restaurant',
    cafe: 'Cafe',
    drinks: 'Drinks',
    exercise: 'Exercise',
    walk: 'Walk',
    study: 'Studying',
    hobby: 'Hobby',
    cancelled: 'Cancelled',
    ended: 'Ended',
    time: (start) => start.locale('en').format('ddd, MMM D, h:mm A'),
  },
};

/** What a shared link says under the title. It has the date, as "today" would soon be wrong. */
export function invitationLine({ category, startAt, neighborhoodName, status }, language) {
  const words = WORDS[language];
  const parts = [words[status], words[category], words.time(inSeoul(startAt)), neighborhoodName];
  return parts.filter(Boolean).join(' · ');
}
