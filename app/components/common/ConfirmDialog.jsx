import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../theme';
import Button from './Button';
import Overlay from './Overlay';
import { SubmitScope, useSubmitScope } from './submitting';
import Text from './Text';
import { useDialogKeys } from './useDialogKeys';

/** A question with two answers. The caller hides it, and it stays up, locked, while `loading`. */
export default function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const scope = useSubmitScope();
  const close = () => scope.submitting || onClose();
  const dialog = useDialogKeys(close);
  if (!visible) return null;

  return (
    <Overlay onClose={close} contentContainerStyle={styles.dialog}>
      <SubmitScope value={scope}>
        <ScrollView
          ref={dialog}
          role="alertdialog"
          aria-modal
          aria-label={title}
          contentContainerStyle={styles.content}>
          <Text variant="heading">{title}</Text>
          {message ? <Text color="textSoft">{message}</Text> : null}
          <View style={styles.answers}>
            <Button
              variant="outline"
              label={cancelLabel ?? t('common.cancel')}
              onPress={onClose}
              style={styles.answer}
            />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={confirmLabel ?? t('common.confirm')}
              loading={loading}
              onPress={onConfirm}
              style={styles.answer}
            />
          </View>
          {children}
        </ScrollView>
      </SubmitScope>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    // Not a `maxHeight` in percent: on iOS it would be a share of the dialog's own height.
    flexShrink: 1,
    margin: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.page },
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  answer: { flexGrow: 1 },
});
