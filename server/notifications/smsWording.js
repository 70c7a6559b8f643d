import { changesPlace, planChangeOf } from '../../rules/planChange.js';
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
    request_approved: (when) => `${when} 모임 참여가 승인됐어요`,
    approvedAndChanged: (when) => `${when} 모임 참여가 승인됐어요. 바뀐 약속을 앱에서 확인하세요`,
    time: (when, to) => `${when} 모임 시간이 바뀌었어요: ${to}`,
    timeAndPlace: (when, to) => `${when} 모임 시간과 장소가 바뀌었어요: ${to}, 장소는 앱에서 확인`,
    place: (when) => `${when} 모임 장소가 바뀌었어요. 앱에서 확인하세요`,
    duration: (when, to, end) => `${when} 모임이 끝나는 시간이 바뀌었어요: ${end}`,
    meetup_restored: (when) => `중단됐던 ${when} 모임이 다시 열려요. 앱에서 확인하세요`,
    invited: (when) => `취소된 모임이 ${when}에 다시 열려요. 앱에서 참여하세요`,
    blocked_person_near: (when) => `차단한 사람이 ${when} 모임을 알 수도 있어요. 앱에서 확인하세요`,
    blockedPersonJoined: (when) => `차단한 사람이 ${when} 모임에 참여했어요. 앱에서 확인하세요`,
    removal_requested: (when) =>
      `${when} 모임에 참여자를 내보내 달라는 요청이 왔어요. 앱에서 확인하세요`,
    join_requested: (when) => `${when} 모임에 참여 신청이 왔어요. 앱에서 답해 주세요`,
    participant_joined: (when) => `${when} 모임에 첫 참여자가 생겼어요`,
    chat_message: (when) => `${when} 모임 채팅에 안 읽은 메시지가 있어요`,
    report_waiting: () => '빨리 처리할 신고가 있어요. 앱에서 확인하세요',
  },
  en: {
    sender: '[Beongae]',
    days: ['today', 'tomorrow'],
    meetup_cancelled: (when) => `Your meetup (${when}) was cancelled`,
    meetup_hidden: (when) => `Your meetup (${when}) was taken down by a moderator`,
    seat_lost: (when) => `You no longer have a seat in your meetup (${when})`,
    request_approved: (when) => `You are in: your request for ${when} was approved`,
    approvedAndChanged: (when) => `You are in, for ${when}. The plan changed: see the app`,
    time: (when, to) => `Your meetup (${when}) moved to ${to}`,
    timeAndPlace: (when, to) => `Meetup (${when}) moved to ${to} and a new place. See the app`,
    place: (when) => `Your meetup (${when}) has a new place. See the app`,
    duration: (when, to, end) => `Your meetup (${when}) now ends ${end}`,
    meetup_restored: (when) => `Your meetup (${when}) is back on. See the app`,
    invited: (when) => `Your cancelled meetup is hosted again (${when}). Join it in the app`,
    blocked_person_near: (when) =>
      `Someone you blocked may know of your meetup (${when}). See the app`,
    blockedPersonJoined: (when) => `Someone you blocked joined your meetup (${when}). See the app`,
    removal_requested: (when) => `A guest asks you to remove someone from your meetup (${when})`,
    join_requested: (when) => `Someone asks to join your meetup (${when}). Answer in the app`,
    participant_joined: (when) => `Your meetup (${when}) has its first guest`,
    chat_message: (when) => `You have an unread message in your meetup (${when})`,
    report_waiting: () => 'An urgent report is waiting. See the app',
  },
};

// Of what someone missed, the first of these is all that they need to hear.
const FINAL = ['meetup_hidden', 'meetup_cancelled', 'seat_lost', 'meetup_restored'];
// These name the meetup by its present start.
const FRESH_STARTS = ['approvedAndChanged', 'meetup_restored'];

function subjectOf(news, change) {
  const has = (kind) => news.some((one) => one.kind === kind);
  const final = FINAL.find(has);
  if (final) return final;
  if (has('request_approved')) return change ? 'approvedAndChanged' : 'request_approved';
  if (news.some(({ data }) => data?.outcome === 'joined')) return 'blockedPersonJoined';
  if (!has('plan_changed')) return news.at(-1)?.kind;
  if (!change) return null;
  if (change.to.startAt) return changesPlace(change) ? 'timeAndPlace' : 'time';
  return changesPlace(change) ? 'place' : 'duration';
}

/**
 * The one SMS for the notifications that someone `missed` (oldest first) of a meetup, which it
 * names by the start that they last knew. Null when none is news, or the edits undid each other.
 */
export function smsFor(missed, { language, ...meetup }, now) {
  const known = missed.reduceRight(
    (plan, { data }) => ({ ...plan, ...data?.change?.from }),
    meetup
  );
  const news = missed.filter(({ isNews }) => isNews);
  const subject = subjectOf(news, meetup.startAt && planChangeOf(known, meetup));
  if (!subject) return null;
  const words = WORDS[language];
  const write = (at) => {
    const day = words.days[(toMs(seoulDate(at)) - toMs(seoulDate(now))) / DAY_MS];
    return `${day ?? inSeoul(at).format('M/D')} ${inSeoul(at).format('HH:mm')}`;
  };
  const when = FRESH_STARTS.includes(subject) ? meetup.startAt : known.startAt;
  const times = when ? [when, meetup.startAt, meetup.endAt].map(write) : [];
  return `${words.sender} ${words[subject](...times)}`;
}
