import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { switchMeetupScreen } from '../../../stores/navigation';
import { useMe } from '../../../stores/session/session';
import { mainActionOf } from '../../../stores/meetups/meetupViewer';
import Button from '../../common/Button';
import HostAgainButton from '../HostAgainButton';
import JoinButton from './JoinButton';
import JoinRefusal from './JoinRefusal';
import PendingRequest from './PendingRequest';
import SeatAlert from './SeatAlert';

/** The foot of the detail screen: the one thing that the member can do, or why they cannot. */
export default function MainAction({ meetup, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { action, refusal } = mainActionOf(meetup, useMe(), now);
  const label = t([`meetup.actions.${action}`, `meetup.statuses.${action}`]);

  if (refusal === 'meetup_full') return <SeatAlert meetup={meetup} label={label} />;
  if (refusal) return <JoinRefusal meetup={meetup} refusal={refusal} label={label} />;
  if (action === 'pending') return <PendingRequest meetup={meetup} />;
  if (action !== 'openChat') return <JoinButton meetup={meetup} label={label} />;

  return (
    <>
      <HostAgainButton small meetup={meetup} />
      <Button
        label={label}
        onPress={() => switchMeetupScreen(navigation, 'MeetupChat', meetup.id)}
      />
    </>
  );
}
