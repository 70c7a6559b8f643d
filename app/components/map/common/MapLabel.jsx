import { StyleSheet, View } from 'react-native';
import { LABEL_WIDTH_PX } from '../../../stores/nearby/mapLabels';
import { colors, sizes } from '../../../theme';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import { iconOfPlace } from '../placeIcons';

const ICON_PX = 14;
const COLORS = { station: 'primary', park: 'success', dong: 'muted' };

/** A dong's name, or a place's under its icon, in the middle of a 44 px square. */
export default function MapLabel({ label }) {
  const color = COLORS[label.kind] ?? 'textSoft';
  const hasIcon = label.kind !== 'dong' && label.dropPx === 0;
  return (
    <View aria-hidden style={styles.square}>
      {hasIcon && <Icon name={iconOfPlace(label)} size={ICON_PX} color={color} />}
      <View style={[styles.name, label.dropPx > 0 && { top: label.dropPx + ICON_PX / 2 }]}>
        <Text
          variant={label.kind === 'station' ? 'badge' : 'tiny'}
          color={color}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.text}>
          {label.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    paddingTop: (sizes.touch - ICON_PX) / 2,
    pointerEvents: 'none',
  },
  name: { width: LABEL_WIDTH_PX },
  text: {
    fontSize: 11,
    lineHeight: ICON_PX,
    textAlign: 'center',
    // It keeps its contrast over a filled dong or a border.
    textShadowColor: colors.card,
    textShadowRadius: 3,
  },
});
