import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBanner } from '../../stores/toast';
import { colors, pressedStyle, radius, shadows, sizes, spacing } from '../../theme';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';
import Text from '../common/Text';
import NoticeIcon from './common/NoticeIcon';

/** The head of the banner queue. It has a place of its own, so that no toast can wipe it. */
export default function Banner() {
  const { t } = useTranslation();
  const banner = useBanner();
  if (!banner) return null;
  const { id, icon, tone, title, text, urgent, open, dismiss } = banner;

  return (
    <View key={id} role="alert" style={styles.card}>
      <Tappable
        role="link"
        onPress={open}
        style={({ pressed }) => [styles.body, pressed && pressedStyle]}>
        <NoticeIcon icon={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" color="textSoft" numberOfLines={urgent ? 4 : 2}>
            {text}
          </Text>
        </View>
      </Tappable>
      <IconButton icon="chevron-up" color="muted" label={t('news.putAway')} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '92%',
    marginBottom: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
