import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const { pageContent } = StyleSheet.create({
  pageContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});

/** A padded column of cards. */
export default function ScrollPage({ children }) {
  return <ScrollView contentContainerStyle={pageContent}>{children}</ScrollView>;
}
