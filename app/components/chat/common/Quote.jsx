import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWithheld } from '../../../../rules/chat.js';
import { useChats } from '../../../stores/chat/chat';
import { contentOf, nameOf } from '../../../stores/chat/chatWording';
import { useQuoted } from '../../../stores/chat/messageParts';
import { personIn } from '../../../stores/chat/people';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { colors, pressedStyle, sizes, spacing } from '../../../theme';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import { useRoomActions } from './roomActions';

/** The start of the message that `reply` answers, as far as this reader may read it. */
export default function Quote({ reply, onLongPress, style }) {
  const { t } = useTranslation();
  const { jumpTo } = useRoomActions();
  const original = useQuoted(reply);
  const sender = useChats(({ chats }) =>
    personIn(chats[reply.meetupId]?.people ?? {}, original?.senderId)
  );
  const blocked = useBlockedIds().has(original?.senderId);

  if (!original) {
    return (
      <View style={[styles.quote, style]}>
        <Text variant="caption" color="textSoft">
          {t(original === null ? 'chat.reply.unavailable' : 'chat.reply.loading')}
        </Text>
      </View>
    );
  }
  return (
    <Tappable
      role="button"
      accessibilityHint={t('chat.reply.goTo')}
      onPress={() => jumpTo(original.seq)}
      onLongPress={onLongPress}
      style={({ pressed }) => [styles.quote, style, pressed && pressedStyle]}>
      {!blocked && !isWithheld(original) && (
        <Text variant="badge" color="textSoft" numberOfLines={1}>
          {t('chat.reply.to', { name: nameOf(sender) })}
        </Text>
      )}
      <Text variant="caption" color="textSoft" numberOfLines={1}>
        {blocked ? t('chat.blocked') : contentOf(original)}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  quote: {
    justifyContent: 'center',
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    paddingLeft: spacing.sm,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
  },
});
