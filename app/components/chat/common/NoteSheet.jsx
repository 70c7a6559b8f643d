import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { oneLine } from '../../../../rules/chat.js';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { meetupEditSchema } from '../../../../rules/schemas/meetup.js';
import { useChatAction } from '../../../stores/chat/chatRoom';
import Button from '../../common/Button';
import FormTextField from '../../common/FormTextField';
import Sheet from '../../common/Sheet';

/** The host's note for finding the group. It starts from the message `source`, if given. */
export default function NoteSheet({ meetup, source, ...sheet }) {
  const { t } = useTranslation();
  const save = useChatAction((sync, { note }) => sync.setNote(meetup.id, note, source?.id), {
    onError: undefined,
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(meetupEditSchema),
    defaultValues: { note: source ? oneLine(source.text) : (meetup.note ?? '') },
  });

  const submit = handleSubmit((edit) =>
    save.mutate(edit, {
      onSuccess: sheet.onClose,
      onError: (error) => setError('note', { message: error.fields?.note ?? error.code }),
    })
  );

  return (
    <Sheet
      {...sheet}
      unsaved={formState.isDirty}
      title={t('chat.note.title')}
      footer={<Button label={t('common.save')} loading={save.isPending} onPress={submit} />}>
      <FormTextField
        autoFocus
        control={control}
        name="note"
        label={t('chat.note.label')}
        placeholder={t('chat.note.example')}
        hint={t('chat.note.hint')}
        maxLength={TEXT_LENGTH.hostNote.max}
        errorValues={TEXT_LENGTH.hostNote}
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
