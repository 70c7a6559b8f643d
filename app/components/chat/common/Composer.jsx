import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { countCharacters } from '../../../../rules/text.js';
import { useChats, useChatSync } from '../../../stores/chat/chat';
import { useOnline } from '../../../stores/live/connection';
import { spacing } from '../../../theme';
import { errorText } from '../../../utils/errors';
import IconButton from '../../common/IconButton';
import Text from '../../common/Text';
import MessageInput from './MessageInput';
import Quote from './Quote';
import { useRoomActions } from './roomActions';

const { max } = TEXT_LENGTH.message;
const COUNT_FROM = max * 0.9;

export default function Composer({ meetupId, canPlan }) {
  const { t } = useTranslation();
  const { openSheet, showLatest } = useRoomActions();
  const sync = useChatSync();
  const online = useOnline();
  const input = useRef(null);
  const text = useChats((state) => state.drafts[meetupId] ?? '');
  const replyToId = useChats((state) => state.replies[meetupId]);
  const [refusal, setRefusal] = useState(null);

  const count = text.length >= COUNT_FROM ? countCharacters(text) : 0;
  const fault = count > max ? 'too_long' : refusal;

  // A reply that was kept with the draft does not raise the keyboard as the room opens.
  const shownReplyId = useRef(replyToId);
  useEffect(() => {
    if (replyToId && replyToId !== shownReplyId.current) input.current.focus();
    shownReplyId.current = replyToId;
  }, [replyToId]);

  function change(typed) {
    setRefusal(null);
    sync.setDraft(meetupId, typed);
    if (typed) sync.notifyTyping(meetupId);
  }

  function send() {
    // From the store: a second tap, or the last keystroke, can come before the next draw.
    const draft = useChats.getState().drafts[meetupId] ?? '';
    if (!online || !draft) return;
    const refused = sync.send(meetupId, draft, { replyToId });
    setRefusal(refused);
    if (refused) return;
    input.current.startAfresh(draft);
    sync.setReply(meetupId, null);
    showLatest();
  }

  return (
    <View style={styles.composer}>
      {(fault || count >= COUNT_FROM) && (
        <View style={styles.notes}>
          {fault && (
            <Text role="alert" variant="caption" color="danger" style={styles.fault}>
              {t(`chat.refusals.${fault}`, { max, defaultValue: errorText(fault) })}
            </Text>
          )}
          {count >= COUNT_FROM && (
            <Text variant="caption" color={count > max ? 'danger' : 'muted'}>
              {`${count}/${max}`}
            </Text>
          )}
        </View>
      )}
      {replyToId && (
        <View testID="replying" style={styles.replying}>
          <Quote reply={{ meetupId, replyToId }} style={styles.quote} />
          <IconButton
            icon="close"
            size={20}
            color="muted"
            label={t('chat.reply.cancel')}
            onPress={() => sync.setReply(meetupId, null)}
          />
        </View>
      )}
      <View style={styles.row}>
        {canPlan && (
          <IconButton
            icon="plus"
            size={28}
            color="muted"
            label={t('chat.planning.open')}
            onPress={() => openSheet({ name: 'planning' })}
          />
        )}
        {/* It gives its room to the text. */}
        {!(text && canPlan) && (
          <IconButton
            icon="camera-outline"
            color="muted"
            label={t('chat.photo.send')}
            disabled={!online}
            onPress={() => openSheet({ name: 'photoSource' })}
          />
        )}
        <MessageInput ref={input} value={text} onChangeText={change} onSubmit={send} />
        <IconButton
          filled
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!online || !text.trim()}
          onPress={send}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingRight: spacing.md },
  notes: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingBottom: spacing.xs,
  },
  fault: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: spacing.xs },
  replying: { flexDirection: 'row', paddingLeft: spacing.page, paddingBottom: spacing.sm },
  quote: { flex: 1 },
  send: { marginLeft: spacing.sm },
});
