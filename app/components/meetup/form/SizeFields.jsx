import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DURATION_MIN, PARTICIPANTS } from '../../../../rules/limits.js';
import { spacing } from '../../../theme';
import { formatMinutes } from '../../../utils/time';
import Stepper from './Stepper';
import { useFormField } from './useFormField';

const DURATION_STEP_MIN = 30;

export function DurationField({ style }) {
  const { t } = useTranslation();
  const [anchor, duration] = useFormField('durationMin');
  return (
    <View ref={anchor} collapsable={false} style={style}>
      <Stepper
        {...duration}
        {...DURATION_MIN}
        step={DURATION_STEP_MIN}
        label={t('meetup.form.duration')}
        text={formatMinutes(duration.value)}
        less={t('meetup.form.shorter')}
        more={t('meetup.form.longer')}
      />
    </View>
  );
}

/** How long, and for how many. The seats cannot go below the `members` who already have one. */
export default function SizeFields({ members = 1 }) {
  const { t } = useTranslation();
  const [anchor, people] = useFormField('maxParticipants');

  return (
    <View ref={anchor} collapsable={false} style={styles.row}>
      <DurationField style={styles.half} />
      <Stepper
        {...people}
        min={Math.max(PARTICIPANTS.min, members)}
        max={PARTICIPANTS.max}
        step={1}
        label={t('meetup.form.people')}
        text={t('meetup.form.peopleCount', { people: people.value })}
        less={t('meetup.form.fewer')}
        more={t('meetup.form.more')}
        style={styles.half}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  half: { flexGrow: 1, flexBasis: 160 },
});
