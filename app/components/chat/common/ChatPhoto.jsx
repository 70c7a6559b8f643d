import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import Icon from '../../common/Icon';
import Text from '../../common/Text';

function Progress({ share }) {
  const { t } = useTranslation();
  const percent = Math.round(100 * share);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('chat.photo.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

/** Fills its parent with a `photo` of `usePhoto`. The parent retries it on a tap. */
export default function ChatPhoto({ photo: { source, hasFailed, progress, fail }, ...image }) {
  const { t } = useTranslation();

  if (hasFailed) {
    return (
      <View style={styles.failed}>
        <Icon name="reload" color="textSoft" />
        <Text variant="tiny" color="textSoft" align="center" maxFontSizeMultiplier={1.3}>
          {t('chat.photo.failed')}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Image
        testID="chat-photo"
        source={source}
        accessibilityLabel={t('chat.photo.label')}
        cachePolicy="memory"
        onError={fail}
        style={StyleSheet.absoluteFill}
        {...image}
      />
      {progress !== null && <Progress share={progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  failed: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    backgroundColor: colors.bubbleOther,
  },
  track: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: spacing.md,
    height: 8,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.tintStrong,
  },
  done: { flex: 1, backgroundColor: colors.primary },
});
