import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

/** Paper's modal over the whole app. It steps aside while another screen covers its own. */
export default function Overlay({ onClose, ...modal }) {
  const { t } = useTranslation();
  const shown = useIsFocused();
  // A field underneath would keep the keyboard, over a dialog's buttons, and take what is typed.
  useLayoutEffect(() => {
    if (shown) Keyboard.dismiss();
  }, [shown]);
  if (!shown) return null;

  return (
    <Portal>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel={t('common.close')} {...modal} />
    </Portal>
  );
}
