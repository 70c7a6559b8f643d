import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveWarning } from '../../stores/leaveWarning';
import ConfirmDialog from './ConfirmDialog';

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

/** Asks before a screen with `unsaved` input is left, by any way back or by a reload. */
export default function DiscardGuard({ unsaved }) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setHeldAction(data.action));
  useLeaveWarning(unsaved);

  return (
    <DiscardDialog
      visible={Boolean(heldAction)}
      onConfirm={() => navigation.dispatch(heldAction)}
      onClose={() => setHeldAction(null)}
    />
  );
}
