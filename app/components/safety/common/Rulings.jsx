import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuling } from '../../../stores/safety/moderation';
import { spacing } from '../../../theme';
import { nameOf } from '../../../stores/chat/chatWording';
import { formatDateAndTime } from '../../../utils/time';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';
import Notice from '../../common/Notice';

// These reach the person at once, and an undo does not bring back what a ban cancelled.
const ASKED_FIRST = ['suspend', 'ban'];

function Record({ action: { type, until, moderator, createdAt, undoneAt, undoneBy } }) {
  const { t } = useTranslation();
  const parts = [
    t(`safety.moderation.taken.${type}`, { until: until && formatDateAndTime(until) }),
    nameOf(moderator),
    undoneAt
      ? t('safety.moderation.undoneBy', { name: nameOf(undoneBy) })
      : formatDateAndTime(createdAt),
  ];
  return (
    <Notice
      tone={undoneAt ? 'neutral' : 'success'}
      icon={undoneAt ? 'undo' : 'check'}
      text={parts.join(' · ')}
    />
  );
}

/** What was done about a report, and the buttons for what still can be. */
export default function Rulings({ report }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const ruling = useRuling(report.id);
  const choices = [...report.availableActions, ...(report.status === 'open' ? [] : ['undo'])];
  const rule = (type) => ruling.mutate(type, { onSettled: () => setAsking(null) });

  return (
    <>
      {report.actions.map((action) => (
        <Record key={action.id} action={action} />
      ))}
      <View style={styles.choices}>
        {choices.map((type) => (
          <Button
            key={type}
            small
            variant={type === 'dismiss' || type === 'undo' ? 'outline' : 'secondary'}
            label={t(`safety.moderation.actions.${type}`)}
            disabled={ruling.isPending}
            onPress={() => (ASKED_FIRST.includes(type) ? setAsking(type) : rule(type))}
            style={styles.choice}
          />
        ))}
      </View>
      {asking && (
        <ConfirmDialog
          danger
          visible
          title={t(`safety.moderation.ask.${asking}.title`, { name: nameOf(report.subject) })}
          message={t(`safety.moderation.ask.${asking}.message`)}
          confirmLabel={t(`safety.moderation.ask.${asking}.confirm`)}
          loading={ruling.isPending}
          onConfirm={() => rule(asking)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  choice: { flexGrow: 1 },
});
