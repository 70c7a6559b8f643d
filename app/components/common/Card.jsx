import { StyleSheet, View } from 'react-native';
import { colors, pressedStyle, radius, shadows, spacing } from '../../theme';
import Tappable from './Tappable';

/** A white card; a button when it has `onPress`. */
export default function Card({ style, ...card }) {
  if (!card.onPress) return <View style={[styles.card, style]} {...card} />;
  return (
    <Tappable
      role="button"
      style={({ pressed }) => [styles.card, style, pressed && pressedStyle]}
      {...card}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.card,
  },
});
