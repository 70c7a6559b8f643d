import { planChangeOf } from '../../rules/planChange.js';
import { inSeoul, seoulDate } from '../../rules/seoulTime.js';
import { DAY_MS, toMs } from '../../rules/time.js';

// Each fits the 90 bytes of one Korean SMS, and holds nothing that a user typed.
const WORDS = {
  ko: {
    sender: '[번개]',
    days: ['오늘', '내일'],
    meetup_cancelled: (when) => `${when} 모임이 취소됐어요`,
    meetup_hidden: (when) => `${when} 모임이 운영 정책에 따라 중단됐어요`,
    seat_lost: (when) => `${when} 모임에 더 이상 참여할 수 없어요`,
    approved: (when) => `${when} 모임 참여가 승인됐어요`,
    approvedAndChanged: (when) => `${when} 모임 참여가 승인됐어요. 바뀐 약속을 앱에서 확인하세요`,
    time: (when, to) => `${when} 모임 시간이 바뀌었어요: ${to}`,
    timeAndPlace: (when, to) => `${when} 모임 시간과 장소가 바뀌었어요: ${to}, 장소는 앱에서 확인`,
    place: (when) => `${when} 모임 장소가 바뀌었어요. 앱에서 확인하세요`,
    placeName: (when) => `${when} 모임 장소의 이름이 바뀌었어요. 앱에서 확인하세요`,
    duration: (when, to, end) => `${when} 모임이 끝나는 시간이 바뀌었어요: ${end}`,
  },
  en: {
    sender: '[Beongae]',
    days: ['today', 'tomorrow'],
    meetup_cancelled: (when) => `Your meetup (${when}) was cancelled`,
    meetup_hidden: (when) => `Your meetup (${when}) was taken down by a moderator`,
    seat_lost: (when) => `You no longer have a seat in your meetup (${when})`,
    approved: (when) => `You are in: your request for ${when} was approved`,
    approvedAndChanged: (when) => `You are in, for ${when}. The plan changed: see the app`,
    time: (when, to) => `Your meetup (${when}) moved to ${to}`,
    timeAndPlace: (when, to) => `Meetup (${when}) moved to ${to} and a new place. See the app`,
    place: (when) => `Your meetup (${when}) has a new place. See the app`,
    placeName: (when) => `The place of your meetup (${when}) has a new name. See the app`,
    duration: (when, to, end) => `Your meetup (${when}) now ends ${end}`,
  },
};

const ENDINGS = ['meetup_hidden', 'meetup_cancelled', 'seat_lost'];

function subjectOf(kinds, change) {
  const ending = ENDINGS.find((kind) => kinds.includes(kind));
  if (ending) return ending;
  if (kinds.includes('request_approved')) return change ? 'approvedAndChanged' : 'approved';
  if (!change || !kinds.includes('plan_changed')) return null;
  const { from, to } = change;
  const hasMoved = from.placeLat !== to.placeLat || from.placeLng !== to.placeLng;
  if (to.startAt) return hasMoved ? 'timeAndPlace' : 'time';
  if (hasMoved) return 'place';
  return to.placeName ? 'placeName' : 'duration';
}

/**
 * The one text for the notifications that someone `missed` (oldest first) of a meetup, which it
 * names by the start that they last knew. Null when none is news, or the edits undid each other.
 */
export function textFor(missed, { language, ...meetup }, now) {
  const known = missed.reduceRight(
    (plan, { data }) => ({ ...plan, ...data?.change?.from }),
    meetup
  );
  const kinds = missed.filter(({ isNews }) => isNews).map(({ kind }) => kind);
  const subject = subjectOf(kinds, planChangeOf(known, meetup));
  if (!subject) return null;
  const words = WORDS[language];
  const write = (at) => {
    const day = words.days[(toMs(seoulDate(at)) - toMs(seoulDate(now))) / DAY_MS];
    return `${day ?? inSeoul(at).format('M/D')} ${inSeoul(at).format('HH:mm')}`;
  };
  const when = subject === 'approvedAndChanged' ? meetup.startAt : known.startAt;
  return `${words.sender} ${words[subject](...[when, meetup.startAt, meetup.endAt].map(write))}`;
}
