import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MINUTE_MS } from '../../../../rules/time.js';
import { useNow } from '../../../stores/clock';
import { formatDayAndTime } from '../../../utils/time';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/** Leads to the meetup that already hosts `past` again, before a second member starts a rival. */
export default function RepeatNotice({ past }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const repeat = past.viewer?.repeat;
  if (!repeat) return null;

  const open = () => navigation.push('MeetupDetail', { meetupId: repeat.id });
  return (
    <Notice
      role="status"
      tone="success"
      icon="repeat"
      text={t('meetup.repeated', { when: formatDayAndTime(repeat.startAt, now) })}
      right={<Button small variant="text" label={t('meetup.seeRepeat')} onPress={open} />}
    />
  );
}
