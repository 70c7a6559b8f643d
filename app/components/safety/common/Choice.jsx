import { StyleSheet } from 'react-native';
import { pressedStyle, sizes, spacing } from '../../../theme';
import Icon from '../../common/Icon';
import Tappable from '../../common/Tappable';

/** One option of a radio group. */
export default function Choice({ chosen, style, children, ...tappable }) {
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      style={({ pressed }) => [styles.choice, style, pressed && pressedStyle]}
      {...tappable}>
      <Icon
        name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
        color={chosen ? 'primary' : 'muted'}
      />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.touch },
});
