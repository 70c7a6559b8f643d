import { useTranslation } from 'react-i18next';
import { endOf } from '../../../../rules/meetupStatus.js';
import { clashesWith } from '../../../../rules/participation.js';
import { useNow } from '../../../stores/clock';
import { useSeatedMeetups } from '../../../stores/meetups/seatedMeetups';
import { formatTime } from '../../../utils/time';
import Notice from '../../common/Notice';

/** Warns of the member's other meetups during `plan`: all, or those whose ids are in `among`. */
export default function ClashNotice({ plan, among }) {
  const { t } = useTranslation();
  const others = useSeatedMeetups().filter(({ id }) => !among || among.includes(id));
  const clashes = clashesWith(plan, others, useNow());
  if (clashes.length === 0) return null;

  const names = clashes.map((meetup) =>
    t('meetup.clashWith', {
      title: meetup.title,
      start: formatTime(meetup.startAt),
      end: formatTime(endOf(meetup)),
    })
  );
  return (
    <Notice
      role="status"
      tone="warning"
      icon="calendar-alert"
      text={t('meetup.clash', { meetups: names.join(', ') })}
    />
  );
}
