import { StyleSheet, View } from 'react-native';
import { fieldBox } from '../../../theme';
import Field from '../../common/Field';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';

/** A number between `min` and `max`, shown as `text`. `less` and `more` name its buttons. */
export default function Stepper({ value, text, onChange, min, max, step, less, more, ...field }) {
  return (
    <Field {...field}>
      <View style={fieldBox}>
        <IconButton
          repeats
          icon="minus"
          size={20}
          color="primary"
          label={less}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text aria-live="polite" variant="label" align="center" style={styles.value}>
          {text}
        </Text>
        <IconButton
          repeats
          icon="plus"
          size={20}
          color="primary"
          label={more}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
