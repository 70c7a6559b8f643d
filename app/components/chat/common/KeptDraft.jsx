import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { oneLine } from '../../../../rules/chat.js';
import { useChats } from '../../../stores/chat/chat';
import { copyText } from '../../../stores/meetups/meetupSharing';
import { spacing } from '../../../theme';
import Button from '../../common/Button';
import Text from '../../common/Text';

/** What was in the composer when the room became read-only. */
export default function KeptDraft({ meetupId }) {
  const { t } = useTranslation();
  const draft = useChats((state) => state.drafts[meetupId])?.trim();
  if (!draft) return null;
  return (
    <View style={styles.row}>
      <Text variant="small" color="muted" numberOfLines={2} style={styles.text}>
        {t('chat.keptDraft', { text: oneLine(draft) })}
      </Text>
      <Button
        small
        variant="text"
        label={t('chat.copy')}
        onPress={() => copyText(draft, 'chat.copied')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.page,
    paddingRight: spacing.md,
    marginBottom: -spacing.sm,
  },
  text: { flex: 1 },
});
