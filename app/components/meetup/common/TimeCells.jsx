import { StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radius, sizes } from '../../../theme';
import Field from '../../common/Field';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

/** One row of `startGrid`, as radio buttons in `columns`. */
export default function TimeCells({ label, unlabelled, cells, columns, wording, onPick }) {
  return (
    <Field label={unlabelled ? null : label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {cells.map(({ from, at, selected, disabled }) => (
          <Tappable
            key={from}
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onPick(at)}
            style={({ pressed }) => [
              styles.target,
              { minWidth: `${Math.floor(10_000 / columns) / 100}%` },
              pressed && pressedStyle,
              disabled && styles.disabled,
            ]}>
            <View style={[styles.cell, selected && styles.selected]}>
              <Text
                variant={selected ? 'label' : 'small'}
                color={selected ? 'onPrimary' : 'textSoft'}
                align="center">
                {wording(from)}
              </Text>
            </View>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const GUTTER = 2;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GUTTER },
  target: { flexGrow: 1, minHeight: sizes.touch, padding: GUTTER },
  cell: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
});
