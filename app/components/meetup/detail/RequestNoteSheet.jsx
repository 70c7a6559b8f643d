import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { joinRequestSchema } from '../../../../rules/schemas/meetup.js';
import { useOnline } from '../../../stores/live/connection';
import { useJoin } from '../../../stores/meetups/meetupActions';
import { applyFieldErrors } from '../../../utils/errors';
import Button from '../../common/Button';
import FormTextField from '../../common/FormTextField';
import Sheet from '../../common/Sheet';
import JoinObstacle from './JoinObstacle';

/** Asks to join with a line for the host, or changes the line of a request that waits. */
export default function RequestNoteSheet({ meetupId, note = '', label, onClose }) {
  const { t } = useTranslation();
  const online = useOnline();
  const join = useJoin(meetupId);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { note },
  });
  const submit = handleSubmit((request) =>
    join.mutate(request, {
      onSuccess: onClose,
      onError: (error) => applyFieldErrors(error, setError),
    })
  );

  return (
    <Sheet
      visible
      title={t('meetup.actions.request')}
      unsaved={formState.isDirty}
      onClose={onClose}
      footer={
        <Button label={label} disabled={!online} loading={join.isPending} onPress={submit} />
      }>
      <FormTextField
        autoFocus
        control={control}
        name="note"
        label={t('meetup.request.note')}
        placeholder={t('meetup.request.example')}
        hint={t('meetup.request.hint')}
        maxLength={TEXT_LENGTH.requestNote.max}
        errorValues={TEXT_LENGTH.requestNote}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <JoinObstacle join={join} onJoined={onClose} />
    </Sheet>
  );
}
