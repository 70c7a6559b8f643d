import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useChats } from '../../../stores/chat/chat';
import { colors, radius, spacing } from '../../../theme';
import { nameOf } from '../../../stores/chat/chatWording';
import { personIn } from '../../../stores/chat/people';
import Text from '../../common/Text';

/** Floats over the list's end, so that nothing moves as it comes and goes. */
export default function TypingLine({ meetupId, people }) {
  const { t } = useTranslation();
  const blockedIds = useBlockedIds();
  const typists = useChats((state) => state.typing[meetupId])?.filter(
    (id) => people[id] && !blockedIds.has(id)
  );
  if (!typists?.length) return null;

  return (
    <Text variant="tiny" color="muted" numberOfLines={1} style={styles.line}>
      {typists.length === 1
        ? t('chat.typing', { name: nameOf(personIn(people, typists[0])) })
        : t('chat.severalTyping', { count: typists.length })}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    bottom: 0,
    left: spacing.sm,
    maxWidth: '75%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
    backgroundColor: colors.page,
  },
});
