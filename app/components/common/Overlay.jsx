import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Modal, Portal } from 'react-native-paper';

/** Paper's modal over the whole app. It steps aside while another screen covers its own. */
export default function Overlay({ onClose, ...modal }) {
  const { t } = useTranslation();
  if (!useIsFocused()) return null;

  return (
    <Portal>
      <Modal visible onDismiss={onClose} overlayAccessibilityLabel={t('common.close')} {...modal} />
    </Portal>
  );
}
