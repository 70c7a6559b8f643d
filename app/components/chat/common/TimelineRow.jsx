import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import { formatLongDay } from '../../../utils/time';
import Text from '../../common/Text';
import MessageRow from './MessageRow';
import SystemLine, { QuietLine } from './SystemLine';

function DayPill({ at }) {
  return (
    <View style={styles.day}>
      <Text variant="tiny" color="textSoft">
        {formatLongDay(at)}
      </Text>
    </View>
  );
}

function UnreadDivider() {
  const { t } = useTranslation();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <Text variant="badge" color="primary">
        {t('chat.unreadDivider')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

function EarlierNotice() {
  const { t } = useTranslation();
  return <QuietLine>{t('chat.earlierNotShown')}</QuietLine>;
}

/** A glow that fades, behind the message that a quote led to. */
function Glow() {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const fading = Animated.timing(opacity, { toValue: 0, delay: 1200, useNativeDriver });
    fading.start();
    return () => fading.stop();
  }, [opacity]);
  return <Animated.View style={[styles.glow, { opacity }]} />;
}

const ROWS = {
  earlier: EarlierNotice,
  day: DayPill,
  unread: UnreadDivider,
  system: SystemLine,
  message: MessageRow,
};

export default memo(function TimelineRow({ type, isTarget, isNews, ...row }) {
  const Row = ROWS[type];
  // Of all that is added to the list, a browser's screen reader speaks only what has just come.
  return (
    <View aria-live={isNews ? undefined : 'off'}>
      {isTarget && type === 'message' && <Glow />}
      <Row {...row} />
    </View>
  );
});

const styles = StyleSheet.create({
  day: {
    alignSelf: 'center',
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.datePill,
  },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
  rule: { flex: 1, height: 1, backgroundColor: colors.tintStrong },
  glow: {
    position: 'absolute',
    top: 2,
    bottom: -4,
    left: -spacing.lg,
    right: -spacing.lg,
    backgroundColor: colors.warningTint,
  },
});
