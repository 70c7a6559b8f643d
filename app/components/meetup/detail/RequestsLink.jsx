import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';

export default function RequestsLink({ meetup: { id, pendingCount } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon={pendingCount > 0 ? 'account-clock' : 'account-clock-outline'}
        title={t('meetup.requests.title')}
        subtitle={t(pendingCount > 0 ? 'meetup.requests.waiting' : 'meetup.requests.empty', {
          count: pendingCount,
        })}
        onPress={() => navigation.navigate('JoinRequests', { meetupId: id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
