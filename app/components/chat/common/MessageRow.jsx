import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isWithheld } from '../../../../rules/chat.js';
import { pressedStyle, sizes, spacing } from '../../../theme';
import { isPresent, nameOf } from '../../../stores/chat/chatWording';
import { reportMessage } from '../../../stores/chat/chatRoom';
import Avatar from '../../common/Avatar';
import Tappable from '../../common/Tappable';
import Text from '../../common/Text';
import { WithheldBubble } from './Bubbles';
import { DeliveryMark, FailedActions } from './Delivery';
import { MESSAGE_VIEWS } from './messageViews';
import { ReactionCounts } from './Reactions';
import { useRoomActions } from './roomActions';

const AVATAR_SIZE = 34;

const hasReactions = ({ reactions = {} }) => Object.keys(reactions).length > 0;

function SenderAvatar({ person }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isPresent(person)) return <Avatar size={AVATAR_SIZE} />;
  return (
    <Tappable
      role="button"
      aria-label={t('chat.profileOf', { name: person.nickname })}
      onPress={() => navigation.navigate('UserProfile', { userId: person.id })}
      style={({ pressed }) => [styles.avatarTarget, pressed && pressedStyle]}>
      <Avatar user={person} size={AVATAR_SIZE} />
    </Tappable>
  );
}

export default function MessageRow({ message, person, mine, blocked, startsRun, ...mark }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const [revealed, setRevealed] = useState(false);
  const collapsed = blocked && !revealed;
  const isShown = !isWithheld(message) && !collapsed;
  const { Body, fillsRow } = MESSAGE_VIEWS[message.kind];
  const openMenu = () => openSheet({ name: 'message', message });

  function renderContent() {
    if (message.hidden) return <WithheldBubble icon="eye-off-outline" text={t('chat.hidden')} />;
    if (message.takenBack) {
      // Taking back what was said must not put it beyond a report.
      const onPress = () => reportMessage(message);
      const action = mine ? undefined : { label: t('chat.report'), color: 'muted', onPress };
      return <WithheldBubble icon="undo-variant" text={t('chat.takenBack')} action={action} />;
    }
    if (collapsed) {
      const action = { label: t('chat.show'), onPress: () => setRevealed(true) };
      return <WithheldBubble icon="cancel" text={t('chat.blocked')} action={action} />;
    }
    return <Body message={message} mine={mine} sender={person} onMenu={openMenu} />;
  }

  return (
    <View testID="message" style={[styles.row, startsRun && styles.firstOfRun]}>
      {!mine && <View style={styles.gutter}>{startsRun && <SenderAvatar person={person} />}</View>}
      <View style={styles.body}>
        {startsRun && !mine && (
          <Text variant="tiny" color="muted" numberOfLines={1}>
            {nameOf(person)}
          </Text>
        )}
        <View style={[styles.line, mine && styles.myLine]}>
          {renderContent()}
          {!(fillsRow && isShown) && <DeliveryMark message={message} mine={mine} {...mark} />}
        </View>
        {isShown && hasReactions(message) && <ReactionCounts message={message} mine={mine} />}
        {message.delivery === 'failed' && <FailedActions message={message} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingTop: spacing.xs },
  firstOfRun: { paddingTop: 10 },
  gutter: { width: sizes.touch },
  avatarTarget: { width: sizes.touch, height: sizes.touch },
  body: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  myLine: { flexDirection: 'row-reverse', paddingLeft: spacing.xl },
});
