import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { absoluteUrl } from '../../stores/serverConfig';
import { avatarTones, radius, sizes, tones } from '../../theme';
import { usualToneOf } from '../../utils/namesakes';
import Icon from './Icon';
import Text from './Text';

/** `user` is `{ id, nickname, photoUrl, tone? }`. Its first letter stands in for the photo. */
export default function Avatar({ user, size = sizes.touch, style }) {
  const [initial] = splitGraphemes(user?.nickname ?? '');
  const letter = { fontSize: size * 0.38, lineHeight: size * 0.6 };
  const { color, tint } = user?.id ? avatarTones[user.tone ?? usualToneOf(user.id)] : tones.primary;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: tint }, style]}>
      {initial ? (
        <Text weight="semibold" color={color} allowFontScaling={false} style={letter}>
          {initial}
        </Text>
      ) : (
        <Icon name="account" size={size * 0.55} color={user?.id ? color : 'muted'} />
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
  },
});
