import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../theme';
import Pinned from './Pinned';
import Text from './Text';

/** The round indigo count of unread things. Draws nothing for zero. */
export default function CountBadge({ count, style, ...view }) {
  if (!count) return null;
  return (
    <Pinned>
      <View style={[styles.badge, style]} {...view}>
        <Text variant="badge" color="onPrimary">
          {count > 99 ? '99+' : count}
        </Text>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
