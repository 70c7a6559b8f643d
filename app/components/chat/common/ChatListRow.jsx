import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { traitsOf } from '../../../../rules/messageKinds.js';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useChats } from '../../../stores/chat/chat';
import { useClock } from '../../../stores/clock';
import { useNewest } from '../../../stores/meetups/meetupCopies';
import { useMe } from '../../../stores/session/session';
import { colors, spacing } from '../../../theme';
import { contentOf, previewOf, stampOf, titleOf } from '../../../stores/chat/chatWording';
import { useReadOnlyReason } from '../../../stores/chat/chatRoom';
import CategoryTile from '../../common/CategoryTile';
import CountBadge from '../../common/CountBadge';
import Icon from '../../common/Icon';
import Pinned from '../../common/Pinned';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import WaitingBadge, { useWaitingLabel } from '../../notifications/WaitingBadge';

/** The latest change of plan that the member has yet to see. */
const useUnreadPlanNews = ({ meetupId, lastMessage, readSeq }, myId) =>
  useChats(({ histories }) =>
    [...(histories[meetupId]?.messages ?? []), lastMessage].findLast(
      (message) => message?.seq > readSeq && message.senderId !== myId && traitsOf(message).planNews
    )
  );

/** What needs the member's attention comes first: a changed plan, a failed message, a draft. */
function usePreview(chat) {
  const { t } = useTranslation();
  const { meetupId, meetup, lastMessage, people } = chat;
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const draft = useChats((state) => state.drafts[meetupId])?.trim();
  const unsent = useChats((state) => state.outbox[meetupId]);
  const news = useUnreadPlanNews(chat, myId);
  const readOnly = useReadOnlyReason(meetup);
  const lineOf = (message) =>
    message && previewOf(message, people, { myId, blocked: blockedIds.has(message.senderId) });

  if (news?.data.event === 'cancelled') return { text: lineOf(news) };
  if (news) return { flag: t('chat.list.planChanged'), text: lineOf(lastMessage) };
  // What can no longer be sent needs no attention.
  if (readOnly) return { text: lineOf(lastMessage) };
  const failed = unsent?.findLast(({ delivery }) => delivery === 'failed');
  if (failed) return { flag: t('chat.notSent'), text: contentOf(failed) };
  if (draft) return { flag: t('chat.list.draft'), text: draft };
  return { text: lineOf(unsent?.at(-1) ?? lastMessage) };
}

function ChatListRow({ chat, past }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { meetupId, members, lastMessage, unreadCount, muted } = chat;
  const meetup = useNewest(meetupId, chat.meetup);
  const { flag, text } = usePreview(chat);
  const waiting = useWaitingLabel(meetupId);
  const stamp = useClock((now) => lastMessage && stampOf(lastMessage.sentAt, now));

  const spoken = [
    titleOf(meetup),
    unreadCount > 0 && t('chat.list.unread', { count: unreadCount }),
    muted && t('chat.list.muted'),
    waiting,
    flag,
    text,
    stamp,
  ];

  return (
    <Tappable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('MeetupChat', { meetupId })}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <CategoryTile category={meetup.category} style={past && styles.faded} />
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant="subheading"
            color={past ? 'muted' : 'text'}
            numberOfLines={1}
            style={styles.title}>
            {titleOf(meetup)}
          </Text>
          <Text variant="small" color="muted">
            {members.length}
          </Text>
          {muted && <Icon name="bell-off" size={14} color="muted" />}
        </View>
        <Text variant="small" color="muted" numberOfLines={1}>
          {flag && <Text variant="small" color="dangerText">{`${flag} `}</Text>}
          {text}
        </Text>
        <WaitingBadge label={waiting} style={styles.waiting} />
      </View>
      <Pinned>
        <View style={styles.aside}>
          <Text variant="tiny" color="muted">
            {stamp}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </Pinned>
    </Tappable>
  );
}

export default memo(ChatListRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 72,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
  },
  pressed: { backgroundColor: colors.fill },
  waiting: { alignSelf: 'flex-start' },
  faded: { opacity: 0.6 },
  texts: { flex: 1, gap: 2 },
  titles: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  aside: { alignItems: 'flex-end', gap: spacing.xs, minHeight: 40 },
});
