import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../theme';
import Pinned from './Pinned';

export const ScreenFooter = (view) => (
  <Pinned>
    <View style={styles.footer} {...view} />
  </Pinned>
);

/** A page clear of the system's bars. `inTab` leaves the bottom edge to the tab bar. */
export default function Screen({ header, footer, inTab = false, style, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingBottom: inTab ? 0 : bottom }]}>
      <Pinned>{header}</Pinned>
      <View style={[styles.body, style]}>{children}</View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    backgroundColor: colors.page,
  },
});
