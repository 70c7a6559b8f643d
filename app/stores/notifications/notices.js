import i18next from 'i18next';
import { toMs } from '../../../rules/time.js';
import { nameOf } from '../chat/chatWording';
import { formatDayAndTime, formatTime } from '../../utils/time';

const LOOKS = {
  participant_joined: { icon: 'account-plus-outline', screen: 'MeetupDetail' },
  join_requested: { icon: 'account-clock-outline', screen: 'JoinRequests' },
  request_approved: { icon: 'check-circle-outline', screen: 'MeetupDetail' },
  request_rejected: { icon: 'close-circle-outline', screen: 'MeetupDetail' },
  chat_message: { icon: 'chat-outline', screen: 'MeetupChat' },
  meetup_reminder: { icon: 'clock-outline', screen: 'MeetupChat' },
  meetup_cancelled: { icon: 'calendar-remove-outline', screen: 'MeetupDetail' },
};

export const reminderId = ({ meetupId, startAt }) => `reminder:${meetupId}:${toMs(startAt)}`;

/** Words a notification, and names the screen that a tap on it opens. */
export function toNotice({ id, kind, meetupId, meetupTitle, startAt, actor, text }, now) {
  const { icon, screen } = LOOKS[kind];
  const replace = {
    name: nameOf(actor),
    time: formatTime(startAt),
    when: formatDayAndTime(startAt, now),
    text: text || i18next.t('account.notices.proposal'),
  };
  return {
    id,
    icon,
    urgent: kind === 'meetup_cancelled',
    topic: `${kind}:${meetupId}`,
    title: meetupTitle,
    text: i18next.t(`account.notices.${kind}`, { replace }),
    route: { name: screen, params: { meetupId } },
  };
}
