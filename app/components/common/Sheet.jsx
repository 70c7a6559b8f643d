import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, spacing } from '../../theme';
import DiscardGuard, { DiscardDialog } from './DiscardGuard';
import IconButton from './IconButton';
import KeyboardSafe from './KeyboardSafe';
import Overlay from './Overlay';
import Pinned from './Pinned';
import { SubmitScope, useSubmitScope } from './submitting';
import Tappable from './Tappable';
import Text from './Text';
import { useDialogKeys } from './useDialogKeys';

function OpenSheet({ onClose, title, footer, tall, scroll = true, children }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  // Paper's portal carries no context, so the scope is provided again inside it.
  const scope = use(SubmitScope);
  const close = () => scope.submitting || onClose();
  const dialog = useDialogKeys(close);

  return (
    <Overlay onClose={close} style={styles.modal} contentContainerStyle={styles.frame}>
      <SubmitScope value={scope}>
        <KeyboardSafe style={styles.dock}>
          {/* On iOS the frame takes every tap, so none reaches Paper's backdrop behind it. */}
          <Tappable aria-hidden tabIndex={-1} onPress={close} style={StyleSheet.absoluteFill} />
          <View
            ref={dialog}
            role="dialog"
            aria-modal
            aria-label={title ?? t('common.more')}
            style={[styles.sheet, tall && styles.tall, { paddingBottom: bottom + spacing.lg }]}>
            <Pinned>
              <View style={styles.header}>
                <Text variant="heading" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={close} />
              </View>
            </Pinned>
            {scroll ? (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.body, styles.fitted]}>{children}</View>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </KeyboardSafe>
      </SubmitScope>
    </Overlay>
  );
}

/** Asks before its input is lost: by closing the sheet, by Back, or by a tap on a banner. */
function InputSheet({ unsaved, onClose, ...sheet }) {
  const [closing, setClosing] = useState(false);
  return (
    <>
      <OpenSheet {...sheet} onClose={unsaved ? () => setClosing(true) : onClose} />
      <DiscardGuard unsaved={unsaved} onDiscard={onClose} />
      <DiscardDialog visible={closing} onConfirm={onClose} onClose={() => setClosing(false)} />
    </>
  );
}

/**
 * A bottom sheet that stays above the keyboard. `tall` gives it the full height; turn `scroll` off
 * when it holds a list or a map of its own. One that takes input says whether it is `unsaved`.
 */
export default function Sheet({ visible, ...sheet }) {
  const scope = useSubmitScope();
  if (!visible) return null;
  return (
    <SubmitScope value={scope}>
      {'unsaved' in sheet ? <InputSheet {...sheet} /> : <OpenSheet {...sheet} />}
    </SubmitScope>
  );
}

const styles = StyleSheet.create({
  modal: { marginTop: 0, marginBottom: 0 },
  // Not `flex`: on iOS Paper's frame is two views, and only a height makes the inner one fill.
  frame: { height: '100%' },
  dock: { justifyContent: 'flex-end', paddingTop: 64 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingBottom: spacing.xs,
    paddingLeft: spacing.page,
  },
  title: { flex: 1, marginVertical: spacing.xs },
  body: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  fitted: { flexGrow: 1, flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
});
