import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { venueOf } from '../../../../rules/distance.js';
import { shareMeetup } from '../../../stores/meetups/meetupSharing';
import { spacing } from '../../../theme';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Text from '../../common/Text';
import WaitingNearVenue from '../common/WaitingNearVenue';

/** For a host with no guest yet: who is waiting nearby, and a way to ask friends. */
export default function InviteCard({ meetup }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <WaitingNearVenue venue={venueOf(meetup)} category={meetup.category} />
      <Text variant="small" color="textSoft">
        {t('meetup.invite.message')}
      </Text>
      <Button
        small
        variant="secondary"
        icon="share-variant-outline"
        label={t('meetup.invite.action')}
        accessibilityLabel={t('meetup.invite.action')}
        onPress={() => shareMeetup(meetup)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
