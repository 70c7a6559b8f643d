import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../../theme';
import { systemLineOf } from '../../../stores/chat/chatWording';
import { formatLongDay } from '../../../utils/time';
import Text from '../../common/Text';
import MenuTarget from './MenuTarget';
import MessageRow from './MessageRow';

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

function SystemLine({ message, person, blocked, onMenu }) {
  const { t } = useTranslation();
  const line = (
    <Text variant="caption" color="muted" align="center" style={styles.system}>
      {blocked && message.text ? t('chat.blocked') : systemLineOf(message, person)}
    </Text>
  );
  // Only the host's note carries someone's own words.
  return message.text ? <MenuTarget onMenu={() => onMenu(message)}>{line}</MenuTarget> : line;
}

const ROWS = { day: DayPill, unread: UnreadDivider, system: SystemLine, message: MessageRow };

export default memo(function TimelineRow({ type, ...row }) {
  const Row = ROWS[type];
  return <Row {...row} />;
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
  system: { paddingTop: 10, paddingHorizontal: spacing.lg },
});
