import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuling } from '../../../stores/safety/moderation';
import { spacing } from '../../../theme';
import { nameOf } from '../../../stores/chat/chatWording';
import { formatDateAndTime } from '../../../utils/time';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import RulingSheet from './RulingSheet';

// The person hears nothing new from these, so they need no reason.
const AT_ONCE = ['dismiss', 'undo'];

function Record({ action }) {
  const { type, reason, hidesPosts, until, moderator, createdAt, undoneAt, undoneBy } = action;
  const { t } = useTranslation();
  const parts = [
    t(`safety.moderation.taken.${type}`, { until: until && formatDateAndTime(until) }),
    hidesPosts && t('safety.moderation.taken.hidesPosts'),
    type !== 'dismiss' && t(`safety.reasons.${reason}`),
    nameOf(moderator),
    undoneAt
      ? t('safety.moderation.undoneBy', { name: nameOf(undoneBy) })
      : formatDateAndTime(createdAt),
  ];
  return (
    <Notice
      tone={undoneAt ? 'neutral' : 'success'}
      icon={undoneAt ? 'undo' : 'check'}
      text={parts.filter(Boolean).join(' · ')}
    />
  );
}

/** What was done about a report, and the buttons for what still can be. */
export default function Rulings({ report, keep }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(null);
  const ruling = useRuling(report, keep);
  const choices = [...report.availableActions, ...(report.status === 'open' ? [] : ['undo'])];
  const rule = (input) => ruling.mutate(input, { onSuccess: () => setAsking(null) });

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
            variant={AT_ONCE.includes(type) ? 'outline' : 'secondary'}
            label={t(`safety.moderation.actions.${type}`)}
            disabled={ruling.isPending}
            onPress={() => (AT_ONCE.includes(type) ? rule({ type }) : setAsking(type))}
            style={styles.choice}
          />
        ))}
      </View>
      {asking && (
        <RulingSheet
          type={asking}
          report={report}
          loading={ruling.isPending}
          onConfirm={rule}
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
