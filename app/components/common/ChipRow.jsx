import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Chips or small buttons that wrap onto as many lines as they need. */
export default function ChipRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
