import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../../rules/time.js';
import { useNow } from '../../../stores/clock';
import { useMe } from '../../../stores/session/session';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/time';
import { daysLeft, needsRenewal } from '../../../stores/nearby/verification';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/** Says what keeps, or soon will keep, the member from joining, above the cards. */
export default function Nudge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { neighborhoods, status, suspendedUntil } = useMe();
  const now = useNow(MINUTE_MS);

  if (status === 'suspended') {
    const text = t('nearby.nudge.suspended', { date: formatFullDate(suspendedUntil) });
    return <Notice tone="danger" text={text} style={styles.nudge} />;
  }

  const due = neighborhoods.find((one) => needsRenewal(one, now));
  if (!due && neighborhoods.length > 0) return null;
  const count = due && daysLeft(due, now);
  const reason = due ? (count > 0 ? 'expiring' : 'expired') : 'unverified';

  return (
    <Notice
      tone={due ? 'warning' : 'primary'}
      text={t(`nearby.nudge.${reason}`, { name: due?.name, count })}
      right={
        <Button
          small
          variant="text"
          label={t(due ? 'nearby.verify.renew' : 'nearby.verify.verify')}
          onPress={() => navigation.navigate('VerifyNeighborhood', { renew: due?.code })}
        />
      }
      style={styles.nudge}
    />
  );
}

const styles = StyleSheet.create({ nudge: { marginBottom: spacing.md } });
