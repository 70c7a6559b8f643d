import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../stores/live/connection';
import { useJoin } from '../../../stores/meetups/meetupActions';
import Button from '../../common/Button';
import ClashNotice from '../common/ClashNotice';
import JoinObstacle from './JoinObstacle';
import RequestNoteSheet from './RequestNoteSheet';

/** Join, or Request to join. */
export default function JoinButton({ meetup, label }) {
  const { t } = useTranslation();
  const online = useOnline();
  const join = useJoin(meetup.id);
  const [writing, setWriting] = useState(false);

  return (
    <>
      <ClashNotice plan={meetup} />
      <JoinObstacle join={join} />
      <Button
        label={label}
        disabled={!online}
        loading={join.isPending}
        onPress={() => join.mutate()}
      />
      {meetup.approvalRequired && (
        <Button
          small
          variant="text"
          label={t('meetup.request.addNote')}
          disabled={!online || join.isPending}
          onPress={() => setWriting(true)}
        />
      )}
      {writing && (
        <RequestNoteSheet meetupId={meetup.id} label={label} onClose={() => setWriting(false)} />
      )}
    </>
  );
}
