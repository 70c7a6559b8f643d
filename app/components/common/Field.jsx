import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

/** The label above any control, and its `error` or `hint` below. `aside` sits beside the label. */
export default function Field({ label, aside, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labels}>
          <Text variant="label" color="textSoft" style={styles.label}>
            {label}
          </Text>
          {aside}
        </View>
      ) : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
