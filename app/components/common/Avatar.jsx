import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { absoluteUrl } from '../../stores/serverConfig';
import { colors, radius, sizes } from '../../theme';
import Icon from './Icon';
import Text from './Text';

/** `user` is `{ nickname, photoUrl }`. The first letter shows until, or instead of, the photo. */
export default function Avatar({ user, size = sizes.touch, style }) {
  const [initial] = splitGraphemes(user?.nickname ?? '');
  const letter = { fontSize: size * 0.38, lineHeight: size * 0.6 };

  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }, style]}>
      {initial ? (
        <Text weight="semibold" color="primary" allowFontScaling={false} style={letter}>
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color="muted" />
      )}
      {user?.photoUrl ? (
        <Image source={absoluteUrl(user.photoUrl)} alt="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
});
