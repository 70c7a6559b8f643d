import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../stores/live/connection';
import { useSeatAlert } from '../../../stores/meetups/meetupActions';
import { askIfAskable } from '../../../stores/notifications/notificationPermission';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import AlertsOffNotice from '../AlertsOffNotice';

/** A full meetup's foot, for someone who could take a freed seat. */
export default function SeatAlert({ meetup, label }) {
  const { t } = useTranslation();
  const online = useOnline();
  const save = useSeatAlert(meetup.id);
  const isOn = Boolean(meetup.viewer?.seatAlert);
  const promise = meetup.approvalRequired
    ? 'meetup.seatAlert.onWithApproval'
    : 'meetup.seatAlert.on';

  return (
    <>
      <Notice
        role="status"
        tone={isOn ? 'primary' : 'neutral'}
        icon={isOn ? 'bell-ring-outline' : 'information-outline'}
        text={isOn ? t(promise) : errorText('meetup_full')}
      />
      {isOn && <AlertsOffNotice kind="seat_opened" />}
      <Button disabled label={label} />
      <Button
        small
        variant={isOn ? 'text' : 'secondary'}
        label={t(isOn ? 'meetup.seatAlert.stop' : 'meetup.seatAlert.ask')}
        disabled={!online}
        loading={save.isPending}
        onPress={() => save.mutate(!isOn, { onSuccess: () => isOn || askIfAskable() })}
      />
    </>
  );
}
