import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isPlanNews, systemLineOf } from '../../../stores/chat/chatWording';
import { useNow } from '../../../stores/clock';
import { planChangeRows } from '../../../stores/meetups/planChange';
import { radius, spacing, tones } from '../../../theme';
import { formatTime } from '../../../utils/time';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import MenuTarget from './MenuTarget';
import { useRoomActions } from './roomActions';

export const QuietLine = ({ children }) => (
  <Text variant="caption" color="muted" align="center" style={styles.quiet}>
    {children}
  </Text>
);

function NewsCard({ tone, icon, title, at, children }) {
  const { color, tint } = tones[tone];
  return (
    <View testID="plan-news" style={[styles.card, { borderColor: color, backgroundColor: tint }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={color} />
        <Text variant="label" color={color} style={styles.title}>
          {title}
        </Text>
        <Text variant="tiny" color="textSoft" maxFontSizeMultiplier={1.3}>
          {formatTime(at)}
        </Text>
      </View>
      {children}
    </View>
  );
}

function ChangeRows({ change }) {
  const now = useNow(60_000);
  return planChangeRows(change, now).map(({ field, label, from, to }) => (
    <View key={field}>
      <Text variant="tiny" color="textSoft">
        {label}
      </Text>
      <Text variant="small" color="textSoft">
        <Text variant="small" color="textSoft" style={styles.old}>
          {from}
        </Text>
        {' → '}
        <Text variant="subheading" weight="bold">
          {to}
        </Text>
      </Text>
    </View>
  ));
}

function Line({ message, person, blocked }) {
  const { t } = useTranslation();
  const { data, text, sentAt } = message;
  if (!isPlanNews(message)) {
    return (
      <QuietLine>{blocked && text ? t('chat.blocked') : systemLineOf(message, person)}</QuietLine>
    );
  }
  if (data.event === 'cancelled') {
    return (
      <NewsCard tone="danger" icon="calendar-remove" title={t('chat.system.cancelled')} at={sentAt}>
        {text && !blocked ? (
          <UserText
            variant="small"
            foldAfter={3}
            text={t('chat.system.reason', { reason: text })}
          />
        ) : null}
      </NewsCard>
    );
  }
  return (
    <NewsCard tone="warning" icon="calendar-alert" title={t('chat.system.planChanged')} at={sentAt}>
      {data.to ? (
        <ChangeRows change={data} />
      ) : (
        <Text variant="subheading">{systemLineOf(message)}</Text>
      )}
    </NewsCard>
  );
}

/** Who came or left, in a quiet line. A changed or cancelled plan is a card that stands out. */
export default function SystemLine(props) {
  const { openSheet } = useRoomActions();
  const { message } = props;
  // A note, a place's name and a reason are the host's own words, so they can be reported.
  if (!message.text) return <Line {...props} />;
  return (
    <MenuTarget onMenu={() => openSheet({ name: 'message', message })}>
      <Line {...props} />
    </MenuTarget>
  );
}

const styles = StyleSheet.create({
  quiet: { paddingTop: 10, paddingHorizontal: spacing.lg },
  card: {
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: 14,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  old: { textDecorationLine: 'line-through' },
});
