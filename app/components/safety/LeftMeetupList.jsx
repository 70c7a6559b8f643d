import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { titleOf } from '../../stores/chat/chatWording';
import { useLeftMeetups } from '../../stores/safety/leftMeetups';
import { formatDateAndTime } from '../../utils/time';
import Card from '../common/Card';
import QueryList from '../common/QueryList';
import Text from '../common/Text';

/** The meetups that the member has left, and can still report. */
export default function LeftMeetupList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryList
      query={useLeftMeetups()}
      renderItem={(meetup) => (
        <Card onPress={() => navigation.navigate('LeftMeetup', { meetupId: meetup.id })}>
          <Text variant="subheading">{titleOf(meetup)}</Text>
          <Text variant="caption" color="muted">
            {t('safety.left.until', { until: formatDateAndTime(meetup.reportableUntil) })}
          </Text>
        </Card>
      )}
      empty={{ icon: 'exit-to-app', title: t('account.meetups.left.empty') }}
    />
  );
}
