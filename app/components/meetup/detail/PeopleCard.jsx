import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { statusOf } from '../../../../rules/meetupStatus.js';
import { spacing } from '../../../theme';
import { tellApart } from '../../../utils/namesakes';
import Avatar from '../../common/Avatar';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';
import PersonRow from '../common/PersonRow';
import Seats from './Seats';

export default function PeopleCard({ meetup, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nameOf = ({ deleted, nickname }) => (deleted ? t('common.deletedUser') : nickname);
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
      {meetup.participants?.some(({ id }) => !id) && (
        <Text variant="caption" color="muted">
          {t('meetup.detail.namesForMembers')}
        </Text>
      )}
      {meetup.viewer?.formerMembers.length > 0 && (
        <ListRow
          icon="history"
          title={t('meetup.detail.formerMembers')}
          subtitle={tellApart(meetup.viewer.formerMembers).map(nameOf).join(', ')}
          onPress={() => navigation.navigate('LeftMeetup', { meetupId: meetup.id })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.sm, paddingBottom: spacing.md } });
