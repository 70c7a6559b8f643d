import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusOf } from '../../../../rules/meetupStatus.js';
import { spacing } from '../../../theme';
import Avatar from '../../common/Avatar';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import PersonRow from '../common/PersonRow';
import Seats from './Seats';

export default function PeopleCard({ meetup, now }) {
  const { t } = useTranslation();
  const { host } = meetup;
  const role = t('meetup.detail.host');

  return (
    <Card style={styles.card}>
      {host ? (
        <PersonRow
          person={host}
          subtitle={[role, host.neighborhoodName].filter(Boolean).join(' · ')}
        />
      ) : (
        <ListRow left={<Avatar />} title={role} />
      )}
      <Seats meetup={meetup} joinable={statusOf(meetup, now) === 'open'} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
