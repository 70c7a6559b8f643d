import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { REACTIONS, reactionsOf } from '../../../../rules/chat.js';
import { useChatAction } from '../../../stores/chat/chatRoom';
import { nameOf } from '../../../stores/chat/chatWording';
import { personIn } from '../../../stores/chat/people';
import { useOnline } from '../../../stores/live/connection';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useMe } from '../../../stores/session/session';
import { colors, pressedStyle, radius, reactionLooks, sizes, spacing } from '../../../theme';
import Avatar from '../../common/Avatar';
import Icon from '../../common/Icon';
import ListRow from '../../common/ListRow';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import { useRoomActions } from './roomActions';

function Reaction({ emoji, size }) {
  const { icon, color } = reactionLooks[emoji];
  return <Icon name={icon} color={color} size={size} />;
}

function useReactions(message) {
  const blockedIds = useBlockedIds();
  return reactionsOf(message, (id) => blockedIds.has(id));
}

/** Under a bubble: each emoji with its count. A tap shows who. */
export function ReactionCounts({ message, mine }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const myId = useMe()?.id;
  const reactions = useReactions(message);
  if (reactions.length === 0) return null;

  const countOf = ({ emoji, userIds }) => `${emoji} ${userIds.length}`;
  return (
    <Tappable
      role="button"
      aria-label={t('chat.reactions.counts', { counts: reactions.map(countOf).join(', ') })}
      onPress={() => openSheet({ name: 'reactions', message })}
      style={({ pressed }) => [styles.counts, mine && styles.myCounts, pressed && pressedStyle]}>
      {reactions.map((reaction) => (
        <View
          key={reaction.emoji}
          style={[styles.count, reaction.userIds.includes(myId) && styles.chosen]}>
          <Reaction emoji={reaction.emoji} size={16} />
          <Text variant="badge" color="textSoft">
            {reaction.userIds.length}
          </Text>
        </View>
      ))}
    </Tappable>
  );
}

/** The fixed set. A tap on one's own reaction removes it. */
export function ReactionPicker({ message, onPicked }) {
  const { t } = useTranslation();
  const online = useOnline();
  const chosen = message.reactions[useMe()?.id];
  const react = useChatAction((sync, emoji) => sync.react(message.meetupId, message.id, emoji));

  function pick(emoji) {
    react.mutate(emoji === chosen ? null : emoji);
    onPicked();
  }

  return (
    <View style={styles.picker}>
      {REACTIONS.map((emoji) => (
        <Tappable
          key={emoji}
          role="button"
          aria-label={t(emoji === chosen ? 'chat.reactions.remove' : 'chat.reactions.add', {
            emoji,
          })}
          disabled={!online}
          onPress={() => pick(emoji)}
          style={({ pressed }) => [
            styles.emoji,
            emoji === chosen && styles.chosen,
            (pressed || !online) && pressedStyle,
          ]}>
          <Reaction emoji={emoji} size={26} />
        </Tappable>
      ))}
    </View>
  );
}

export function ReactionNames({ message, people }) {
  const rows = useReactions(message).flatMap(({ emoji, userIds }) =>
    userIds.map((id) => ({ id, emoji, person: personIn(people, id) }))
  );
  return (
    <View>
      {rows.map(({ id, emoji, person }) => (
        <ListRow
          key={id}
          left={<Avatar user={person?.deleted ? null : person} size={36} />}
          title={nameOf(person)}
          right={
            <View accessible role="img" aria-label={emoji}>
              <Reaction emoji={emoji} size={24} />
            </View>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The target is taller than what it shows, and reaches into the gaps around it.
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    alignContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    marginTop: -10,
    marginBottom: -6,
  },
  myCounts: { alignSelf: 'flex-end', justifyContent: 'flex-end' },
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  picker: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  emoji: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
});
