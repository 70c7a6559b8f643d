import { Pressable, StyleSheet } from 'react-native';
import { pressedStyle, sizes, spacing } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import Text from './Text';

export default function Checkbox({ label, checked, onChange, error }) {
  return (
    <Field error={error}>
      <Pressable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={({ pressed }) => [styles.row, pressed && pressedStyle]}>
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checked ? 'primary' : 'muted'}
        />
        <Text style={styles.label}>{label}</Text>
      </Pressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
  label: { flex: 1 },
});
