import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { repeatRefusal } from '../../../rules/participation.js';
import { useClock } from '../../stores/clock';
import { useMe } from '../../stores/session/session';
import Button from '../common/Button';

/** For a member. It shows once the meetup has ended or is cancelled, and takes a Button's props. */
export default function HostAgainButton({ meetup, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useMe();
  const refusal = useClock((now) => repeatRefusal(meetup, now));
  if (refusal || status !== 'active') return null;

  return (
    <Button
      variant="secondary"
      icon="repeat"
      label={t('meetup.hostAgain')}
      accessibilityLabel={t('meetup.hostAgain')}
      onPress={() => navigation.push('MeetupForm', { repeatOf: meetup.id })}
      {...button}
    />
  );
}
