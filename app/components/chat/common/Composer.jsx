import { useRef, useState } from 'react';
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

const { max } = TEXT_LENGTH.message;
const COUNT_FROM = max * 0.9;

export default function Composer({ meetupId, onMore }) {
  const { t } = useTranslation();
  const sync = useChatSync();
  const online = useOnline();
  const input = useRef(null);
  const text = useChats((state) => state.drafts[meetupId] ?? '');
  const [refusal, setRefusal] = useState(null);

  const count = text.length >= COUNT_FROM ? countCharacters(text) : 0;
  const fault = count > max ? 'too_long' : refusal;

  function change(typed) {
    setRefusal(null);
    sync.setDraft(meetupId, typed);
    if (typed) sync.notifyTyping(meetupId);
  }

  function send() {
    // From the store: a second tap, or the last keystroke, can come before the next draw.
    const draft = useChats.getState().drafts[meetupId] ?? '';
    if (!online || !draft) return;
    const refused = sync.send(meetupId, draft);
    setRefusal(refused);
    if (!refused) input.current.startAfresh(draft);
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
      <View style={[styles.row, !onMore && styles.withoutMore]}>
        {onMore && (
          <IconButton
            icon="plus"
            size={28}
            color="muted"
            label={t('chat.planning.open')}
            onPress={onMore}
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
  withoutMore: { paddingLeft: spacing.md },
  send: { marginLeft: spacing.sm },
});
