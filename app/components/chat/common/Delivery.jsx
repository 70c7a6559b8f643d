import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChats, useChatSync } from '../../../stores/chat/chat';
import { useReadOnlyReason } from '../../../stores/chat/chatRoom';
import { copyText } from '../../../stores/meetups/meetupSharing';
import { spacing } from '../../../theme';
import { errorText } from '../../../utils/errors';
import { formatTime } from '../../../utils/time';
import Button from '../../common/Button';
import Icon from '../../common/Icon';
import Text from '../../common/Text';

const UNSENT_LOOKS = {
  sending: { icon: 'clock-outline', color: 'muted', label: 'chat.sending' },
  failed: { icon: 'alert-circle', color: 'danger', label: 'chat.notSent' },
};

/** Beside a bubble: sending or failed, and after that who has yet to read it and its time. */
export function DeliveryMark({ message, mine, yetToRead, showsTime }) {
  const { t } = useTranslation();

  if (message.delivery) {
    const { icon, color, label } = UNSENT_LOOKS[message.delivery];
    return (
      <View style={[styles.mark, styles.unsent]}>
        <Icon name={icon} size={13} color={color} />
        <Text variant="tiny" color={color} maxFontSizeMultiplier={1.3}>
          {t(label)}
        </Text>
      </View>
    );
  }
  return (
    <View aria-live="off" style={[styles.mark, mine && styles.mine]}>
      {yetToRead > 0 && (
        <View accessible role="img" aria-label={t('chat.yetToRead', { count: yetToRead })}>
          <Text variant="badge" color="primary" maxFontSizeMultiplier={1.3}>
            {yetToRead}
          </Text>
        </View>
      )}
      {showsTime && (
        <Text variant="tiny" color="muted" maxFontSizeMultiplier={1.3}>
          {formatTime(message.sentAt)}
        </Text>
      )}
    </View>
  );
}

export function FailedActions({ message: { meetupId, clientId, errorCode, text } }) {
  const { t } = useTranslation();
  const sync = useChatSync();
  const readOnly = useReadOnlyReason(useChats((state) => state.chats[meetupId]?.meetup));
  return (
    <>
      {errorCode && (
        <Text role="alert" variant="tiny" color="danger" align="right">
          {errorText(errorCode)}
        </Text>
      )}
      <View style={styles.actions}>
        <Button
          small
          variant="dangerText"
          label={t('chat.delete')}
          onPress={() => sync.discard(meetupId, clientId)}
        />
        {!readOnly && (
          <Button
            small
            variant="secondary"
            label={t('common.retry')}
            onPress={() => sync.retry(meetupId, clientId)}
          />
        )}
        {readOnly && text ? (
          <Button
            small
            variant="secondary"
            label={t('chat.copy')}
            onPress={() => copyText(text, 'chat.copied')}
          />
        ) : null}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As wide as a time, so that a bubble does not wrap anew when its mark changes.
  mark: { minWidth: 62, alignItems: 'flex-start' },
  mine: { alignItems: 'flex-end' },
  unsent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xs },
});
