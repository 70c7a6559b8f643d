import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/limits.js';
import { categoryLooks, colors, pressedStyle, radius, spacing } from '../../../theme';
import Icon from '../../common/Icon';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

export default function CategoryGrid({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {CATEGORIES.map((category) => {
        const { icon, color, tint } = categoryLooks[category];
        const chosen = category === value;
        return (
          <Tappable
            key={category}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(category)}
            style={({ pressed }) => [
              styles.cell,
              chosen && { borderColor: color, backgroundColor: tint },
              pressed && pressedStyle,
            ]}>
            <Icon name={icon} size={22} color={color} />
            <Text variant={chosen ? 'badge' : 'tiny'} color={chosen ? color : 'textSoft'}>
              {t(`common.categories.${category}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // Four to a row, and fewer when large text needs the room.
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '22%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
});
