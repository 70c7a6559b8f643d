import { StyleSheet } from 'react-native';
import { pressedStyle, sizes, spacing } from '../../theme';
import Field from './Field';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

export default function Checkbox({ label, checked, onChange, error, style }) {
  return (
    <Field error={error} style={style}>
      <Tappable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={({ pressed }) => [styles.row, pressed && pressedStyle]}>
        <Icon
          name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          color={checked ? 'primary' : 'muted'}
        />
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
      </Tappable>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touch },
  label: { flex: 1, minWidth: 0 },
});
