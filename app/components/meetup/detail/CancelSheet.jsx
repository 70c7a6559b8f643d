import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { cleanText, textFault } from '../../../../rules/text.js';
import { useCancel } from '../../../stores/meetups/meetupActions';
import { showToast } from '../../../stores/toast';
import { errorText, fieldFaultsOf } from '../../../utils/errors';
import Button from '../../common/Button';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import TextField from '../../common/TextField';

/** Asks before cancelling. A host who `canExplain` may give the others a reason. */
export default function CancelSheet({ meetupId, isOver, canExplain, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const cancel = useCancel(meetupId);
  const refused = cancel.variables?.reason === reason && fieldFaultsOf(cancel.error).reason;
  const fault = refused || textFault(cleanText(reason), TEXT_LENGTH.cancelReason);

  // A refusal shows by itself, and leaves the sheet open with what was typed.
  const run = () =>
    cancel.mutateAsync({ reason }).then(
      () => {
        showToast(t('meetup.confirm.cancel.done'));
        onClose();
      },
      () => {}
    );

  const footer = (
    <>
      <Button
        variant="danger"
        label={t('meetup.confirm.cancel.action')}
        disabled={Boolean(fault)}
        loading={cancel.isPending}
        onPress={run}
      />
      <Button variant="text" label={t('meetup.confirm.cancel.keep')} onPress={onClose} />
    </>
  );
  return (
    <Sheet
      visible={!isOver || cancel.isPending}
      unsaved={reason.trim() !== ''}
      title={t('meetup.confirm.cancel.title')}
      footer={footer}
      onClose={onClose}>
      <Text color="textSoft">{t('meetup.confirm.cancel.message')}</Text>
      {canExplain && (
        <TextField
          label={t('news.cancelReason')}
          placeholder={t('news.cancelReasonExample')}
          value={reason}
          onChangeText={setReason}
          maxLength={TEXT_LENGTH.cancelReason.max}
          error={fault && errorText(fault, TEXT_LENGTH.cancelReason)}
        />
      )}
    </Sheet>
  );
}
