import { StyleSheet, View } from 'react-native';
import { pinLooks } from '../../../palette';
import { colors, pressedStyle, radius, shadows, sizes } from '../../../theme';
import Icon from '../../common/Icon';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

const COUNT_LOOK = { color: colors.textSoft };

/** A pin or a count, in the middle of a 44 px target. */
export function MapMarker({ marker: { ids, category = 'place', label }, onPress }) {
  const { icon, color } = ids.length > 1 ? COUNT_LOOK : pinLooks[category];
  const face = (
    <View style={[styles.disc, { backgroundColor: color }]}>
      {!icon ? (
        <Text variant="label" color="onPrimary" allowFontScaling={false}>
          {ids.length}
        </Text>
      ) : (
        <Icon name={icon} size={18} color="onPrimary" />
      )}
    </View>
  );
  if (!onPress) return <View style={[styles.target, styles.inert]}>{face}</View>;
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress(ids)}
      style={({ pressed }) => [styles.target, pressed && pressedStyle]}>
      {face}
    </Tappable>
  );
}

export function UserDot({ label }) {
  return (
    <View role="img" aria-label={label} style={[styles.target, styles.inert]}>
      <View style={styles.halo} />
      <View style={styles.dot} />
    </View>
  );
}

const round = { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' };
const ringed = { ...round, borderColor: colors.card, ...shadows.floating };

const styles = StyleSheet.create({
  target: { ...round, width: sizes.touch, height: sizes.touch },
  inert: { pointerEvents: 'none' },
  disc: { ...ringed, minWidth: 34, height: 34, paddingHorizontal: 3, borderWidth: 2 },
  halo: {
    ...round,
    position: 'absolute',
    width: sizes.touch,
    height: sizes.touch,
    backgroundColor: colors.mapHighlight,
  },
  dot: { ...ringed, width: 20, height: 20, borderWidth: 3, backgroundColor: colors.primary },
});
