import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveWarning } from '../../stores/leaveWarning';
import { askBeforeOpening } from '../../stores/navigation';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';
import { useSubmitting } from './submitting';

export function DiscardDialog(dialog) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      {...dialog}
    />
  );
}

/**
 * Asks before a screen with `unsaved` input is left, by any way back or by a reload. With
 * `onDiscard`, which drops that input, it also asks before a banner opens another screen. With
 * `dropDraft`, the input is stored too, so it can be left without being lost. Input that is being
 * submitted can no longer be discarded, so the screen then stays without a question.
 */
export default function DiscardGuard({ unsaved, onDiscard, dropDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const submitting = useSubmitting();
  const ask = useCallback((go) => submitting || setHeld({ go }), [submitting]);
  usePreventRemove(unsaved, ({ data }) => ask(() => navigation.dispatch(data.action)));
  useLeaveWarning(unsaved);

  const holdsBanners = unsaved && Boolean(onDiscard);
  useFocusEffect(
    useCallback(() => (holdsBanners ? askBeforeOpening(ask) : undefined), [holdsBanners, ask])
  );

  function discard() {
    held.go();
    onDiscard?.();
    dropDraft?.();
  }

  return (
    <DiscardDialog
      {...(dropDraft && { message: t('common.discard.draftMessage') })}
      visible={Boolean(held)}
      onConfirm={discard}
      onClose={() => setHeld(null)}>
      {dropDraft && <Button variant="text" label={t('common.discard.keep')} onPress={held?.go} />}
    </DiscardDialog>
  );
}
