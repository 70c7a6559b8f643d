import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useChats } from '../../../stores/chat/chat';
import { useClock } from '../../../stores/clock';
import { useMe } from '../../../stores/session/session';
import { colors, spacing } from '../../../theme';
import { previewOf, stampOf, titleOf } from '../../../stores/chat/chatWording';
import CategoryTile from '../../common/CategoryTile';
import CountBadge from '../../common/CountBadge';
import Icon from '../../common/Icon';
import Pinned from '../../common/Pinned';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';

/** What needs the member's attention comes first: a failed message, then a draft. */
function usePreview({ meetupId, lastMessage, people }) {
  const { t } = useTranslation();
  const myId = useMe()?.id;
  const blockedIds = useBlockedIds();
  const draft = useChats((state) => state.drafts[meetupId])?.trim();
  const unsent = useChats((state) => state.outbox[meetupId]);

  const failed = unsent?.findLast(({ delivery }) => delivery === 'failed');
  if (failed) return { flag: t('chat.notSent'), text: failed.text };
  if (draft) return { flag: t('chat.list.draft'), text: draft };
  const last = unsent?.at(-1) ?? lastMessage;
  return {
    text: last && previewOf(last, people, { myId, blocked: blockedIds.has(last.senderId) }),
  };
}

function ChatListRow({ chat, past }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { meetupId, meetup, members, lastMessage, unreadCount, muted } = chat;
  const { flag, text } = usePreview(chat);
  const stamp = useClock((now) => lastMessage && stampOf(lastMessage.sentAt, now));

  const spoken = [
    titleOf(meetup),
    unreadCount > 0 && t('chat.list.unread', { count: unreadCount }),
    muted && t('chat.list.muted'),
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
  faded: { opacity: 0.6 },
  texts: { flex: 1, gap: 2 },
  titles: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  aside: { alignItems: 'flex-end', gap: spacing.xs, minHeight: 40 },
});
