import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import Screen, { ScreenFooter } from './Screen';
import { SubmitScope, useSubmitScope } from './submitting';

/** A padded page that scrolls. The `footer` rides on the keyboard, and the focused field above it. */
export default function FormScreen({ scrollRef, contentStyle, footer, children, ...screen }) {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scope = useSubmitScope();

  return (
    <SubmitScope value={scope}>
      <Screen {...screen}>
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}>
          {children}
        </KeyboardAwareScrollView>
        {footer ? (
          <KeyboardStickyView offset={{ opened: bottom }}>
            <ScreenFooter
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </ScreenFooter>
          </KeyboardStickyView>
        ) : null}
      </Screen>
    </SubmitScope>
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
