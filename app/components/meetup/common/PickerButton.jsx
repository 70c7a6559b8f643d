import { StyleSheet } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import ListRow from '../../common/ListRow';

/** A field that shows its choice and opens a picker. Takes ListRow's props. */
export default function PickerButton({ invalid, ...row }) {
  return <ListRow {...row} style={[styles.box, invalid && styles.invalid]} />;
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
