import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../stores/live/connection';
import { useLeave } from '../../../stores/meetups/meetupActions';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import ConfirmAction from '../ConfirmAction';

export default function PendingRequest({ meetup }) {
  const { t } = useTranslation();
  const online = useOnline();
  const leave = useLeave(meetup.id);
  const [asking, setAsking] = useState(false);

  return (
    <>
      <Notice icon="timer-sand" text={t('meetup.detail.waiting')} />
      <Button disabled label={t('meetup.actions.pending')} />
      <Button
        small
        variant="text"
        label={t('meetup.confirm.withdraw.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmAction kind="withdraw" mutation={leave} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
