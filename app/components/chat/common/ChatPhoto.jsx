import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhoto } from '../../../stores/chat/messageParts';
import { useOnline } from '../../../stores/live/connection';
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

function Picture({ message, contentFit }) {
  const { t } = useTranslation();
  const { source, progress } = usePhoto(message);
  const [failed, setFailed] = useState(false);

  if (failed) {
    return (
      <View style={styles.failed}>
        <Icon name="image-broken-variant" color="textSoft" />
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
        contentFit={contentFit}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {message.delivery === 'sending' && <Progress share={progress ?? 0} />}
    </>
  );
}

/** Fills its parent with a message's photo. One that did not load is tried again once online. */
export default function ChatPhoto(props) {
  return <Picture key={useOnline()} {...props} />;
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
