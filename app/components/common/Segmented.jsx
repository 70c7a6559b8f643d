import { StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radius, shadows, sizes, spacing } from '../../theme';
import Tappable from './Tappable';
import Text from './Text';

/** One of a few `options`, each `{ value, label }`. `label` names the group for screen readers. */
export default function Segmented({ options, value, onChange, label, disabled, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [styles.target, (pressed || disabled) && pressedStyle]}>
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant={chosen ? 'label' : 'small'}
                color={chosen ? 'text' : 'muted'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touch, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: 9,
  },
  chosen: { backgroundColor: colors.card, ...shadows.card },
});
