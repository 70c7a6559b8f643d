import { StyleSheet, View } from 'react-native';
import { radius, spacing, tones } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** A tinted line of information. `tone` is a key of the theme's `tones`; `right` a control. */
export default function Notice({ text, icon, tone = 'primary', right, style, ...view }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]} {...view}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="small" color={color} style={styles.text}>
        {text}
      </Text>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, minWidth: '60%', paddingVertical: 10 },
});
