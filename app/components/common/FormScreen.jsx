import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import KeyboardSafe from './KeyboardSafe';
import Screen from './Screen';

/** A padded page that scrolls, with `footer` kept above the keyboard. */
export default function FormScreen({ scrollRef, contentStyle, children, ...screen }) {
  return (
    <KeyboardSafe>
      <Screen {...screen}>
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </ScrollView>
      </Screen>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.page,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
