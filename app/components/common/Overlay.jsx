import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useOverlayLayer } from './overlayStack';
import { useGuardedPress } from './tapGuard';

function OpenOverlay({ onClose, ...modal }) {
  const { t } = useTranslation();
  const layer = useOverlayLayer();
  const dismiss = useGuardedPress(onClose);
  // A field underneath would keep the keyboard, over a dialog's buttons, and take what is typed.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <View collapsable={false} style={StyleSheet.absoluteFill} {...layer}>
        <Modal
          visible
          onDismiss={dismiss}
          overlayAccessibilityLabel={t('common.close')}
          {...modal}
        />
      </View>
    </Portal>
  );
}

/** Paper's modal over the whole app. It steps aside while another screen covers its own. */
export default function Overlay(overlay) {
  return useIsFocused() ? <OpenOverlay {...overlay} /> : null;
}
