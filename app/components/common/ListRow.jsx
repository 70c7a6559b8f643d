import { StyleSheet, View } from 'react-native';
import { pressedStyle, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Tappable from './Tappable';
import Text from './Text';

// At twice its size, a long word would break in two between the icon and the chevron.
const TITLE_GROWTH = 1.7;

/**
 * `icon` or `left`, a title over a subtitle, then `right`. With `onPress` it is a button, and
 * `right` defaults to a chevron. It has no side padding of its own. `lines` cuts each text short.
 */
export default function ListRow({
  title,
  subtitle,
  icon,
  left,
  right,
  danger,
  lines,
  style,
  ...row
}) {
  const content = (
    <>
      {left}
      {icon && <Icon name={icon} size={22} color={danger ? 'danger' : 'primary'} />}
      <View style={styles.texts}>
        <Text
          variant="subheading"
          numberOfLines={lines}
          maxFontSizeMultiplier={TITLE_GROWTH}
          color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={lines} color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right === undefined && row.onPress ? <Icon name="chevron-right" color="muted" /> : right}
    </>
  );

  if (!row.onPress) {
    return (
      <View style={[styles.row, style]} {...row}>
        {content}
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      style={({ pressed }) => [styles.row, style, (pressed || row.disabled) && pressedStyle]}
      {...row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
  // With less room than this, `right` moves to a line of its own.
  texts: { flex: 1, minWidth: '38%' },
});
