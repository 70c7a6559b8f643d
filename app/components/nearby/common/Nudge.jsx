import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE_MS } from '../../../../rules/time.js';
import { useNow } from '../../../stores/clock';
import { useLocation } from '../../../stores/nearby/location';
import { dongName } from '../../../stores/nearby/nearbyLabels';
import { useMe } from '../../../stores/session/session';
import { spacing } from '../../../theme';
import { formatFullDate } from '../../../utils/time';
import { daysLeft, dueForRenewal } from '../../../stores/nearby/verification';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/** Says what keeps, or soon will keep, the member from joining, above the cards. */
export default function Nudge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { neighborhoods, status, suspendedUntil } = useMe();
  const hereCode = useLocation((location) => location.dong?.code);
  const now = useNow(MINUTE_MS);

  if (status === 'suspended') {
    const text = t('nearby.nudge.suspended', { date: formatFullDate(suspendedUntil) });
    return <Notice tone="danger" text={text} style={styles.nudge} />;
  }

  const toVerify = (label, renew) => (
    <Button
      small
      variant="text"
      label={label}
      onPress={() => navigation.navigate('VerifyNeighborhood', { renew })}
    />
  );
  if (neighborhoods.length === 0) {
    const verify = toVerify(t('nearby.verify.verify'));
    return <Notice text={t('nearby.nudge.unverified')} right={verify} style={styles.nudge} />;
  }

  return dueForRenewal(neighborhoods, hereCode, now).map((due) => {
    const count = daysLeft(due, now);
    const name = dongName(due, neighborhoods);
    return (
      <Notice
        key={due.code}
        tone="warning"
        text={t(count > 0 ? 'nearby.nudge.expiring' : 'nearby.nudge.expired', { name, count })}
        right={toVerify(t('nearby.verify.renew'), due.code)}
        style={styles.nudge}
      />
    );
  });
}

const styles = StyleSheet.create({ nudge: { marginBottom: spacing.md } });
