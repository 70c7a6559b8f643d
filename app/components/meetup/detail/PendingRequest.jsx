import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOnline } from '../../../stores/live/connection';
import { useLeave } from '../../../stores/meetups/meetupActions';
import { pair } from '../../../theme';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import ConfirmAction from '../ConfirmAction';
import RequestNoteSheet from './RequestNoteSheet';

export default function PendingRequest({ meetup }) {
  const { t } = useTranslation();
  const online = useOnline();
  const leave = useLeave(meetup.id);
  const [asking, setAsking] = useState(false);
  const [writing, setWriting] = useState(false);
  const note = meetup.viewer?.requestNote;

  return (
    <>
      <Notice icon="timer-sand" text={t('meetup.detail.waiting')} />
      <Button disabled label={t('meetup.actions.pending')} />
      <View style={pair.row}>
        <Button
          small
          variant="text"
          label={t(note ? 'meetup.request.editNote' : 'meetup.request.addNote')}
          disabled={!online || !meetup.viewer}
          onPress={() => setWriting(true)}
          style={pair.half}
        />
        <Button
          small
          variant="text"
          label={t('meetup.confirm.withdraw.action')}
          disabled={!online}
          onPress={() => setAsking(true)}
          style={pair.half}
        />
      </View>
      {writing && (
        <RequestNoteSheet
          meetupId={meetup.id}
          note={note}
          label={t('common.save')}
          onClose={() => setWriting(false)}
        />
      )}
      {asking && (
        <ConfirmAction kind="withdraw" mutation={leave} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
