import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { withoutWords } from '../../../../rules/chat.js';
import { traitsOf } from '../../../../rules/messageKinds.js';
import { useChats } from '../../../stores/chat/chat';
import { systemLineOf } from '../../../stores/chat/chatWording';
import { useNow } from '../../../stores/clock';
import { planChangeRows } from '../../../stores/meetups/planChange';
import { radius, spacing, tones } from '../../../theme';
import { formatTime } from '../../../utils/time';
import Icon from '../../common/Icon';
import Text from '../../common/Text';
import UserText from '../../common/UserText';
import BlockedPersonActions from '../../meetup/BlockedPersonActions';
import MenuTarget, { menuActionOf } from './MenuTarget';
import { useRoomActions } from './roomActions';

export const QuietLine = ({ children }) => (
  <Text variant="caption" color="muted" align="center" style={styles.quiet}>
    {children}
  </Text>
);

function NewsCard({ tone, icon, title, at, onMenu, testID = 'plan-news', children }) {
  const { color, tint } = tones[tone];
  return (
    <View testID={testID} style={[styles.card, { borderColor: color, backgroundColor: tint }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={20} color={color} />
        <Text
          variant="label"
          color={color}
          style={styles.title}
          {...(onMenu && menuActionOf(onMenu))}>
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

/** A line about someone whom the reader blocked. While they hold that seat, it offers the ways out. */
function BlockedPersonLine({ message, person }) {
  const { t } = useTranslation();
  const { meetupId, seq, data, sentAt } = message;
  const isSeated = useChats(({ chats }) =>
    chats[meetupId]?.members.some(({ id, joinedSeq }) => id === data.userId && joinedSeq === seq)
  );
  const line = systemLineOf(message, person);
  if (!isSeated) return <QuietLine>{`${line} · ${t('chat.members.blocked')}`}</QuietLine>;
  return (
    <NewsCard testID="blocked-joined" tone="danger" icon="cancel" title={line} at={sentAt}>
      <Text variant="small">{t('chat.system.blockedJoined')}</Text>
      <BlockedPersonActions canAsk meetupId={meetupId} />
    </NewsCard>
  );
}

function PlanNews({ message, onMenu }) {
  const { t } = useTranslation();
  const { data, text, sentAt } = message;
  if (data.event === 'cancelled') {
    return (
      <NewsCard
        tone="danger"
        icon="calendar-remove"
        title={t('chat.system.cancelled')}
        at={sentAt}
        onMenu={onMenu}>
        {text ? (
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
    <NewsCard
      tone="warning"
      icon="calendar-alert"
      title={t('chat.system.planChanged')}
      at={sentAt}
      onMenu={onMenu}>
      {data.to ? (
        <ChangeRows change={data} />
      ) : (
        <Text variant="subheading">{systemLineOf(message)}</Text>
      )}
    </NewsCard>
  );
}

/** Who came or left, in a quiet line. A changed or cancelled plan is a card that stands out. */
export default function SystemLine({ message, person, blocked, aboutBlocked }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  if (aboutBlocked) return <BlockedPersonLine message={message} person={person} />;

  const { planNews } = traitsOf(message);
  // A note, a place's name and a reason are the host's own words, so they can be reported.
  const onMenu = message.text ? () => openSheet({ name: 'message', message }) : undefined;
  const line = planNews ? (
    <PlanNews message={blocked ? withoutWords(message) : message} onMenu={onMenu} />
  ) : (
    <QuietLine>
      {blocked && message.text ? t('chat.blocked') : systemLineOf(message, person)}
    </QuietLine>
  );
  if (!onMenu) return line;
  return (
    <MenuTarget holdsControls={planNews} onMenu={onMenu}>
      {line}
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
