import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { statusOf } from '../../../../rules/meetupStatus.js';
import { useNow } from '../../../stores/clock';
import { spacing } from '../../../theme';
import { formatDayAndTime } from '../../../utils/time';
import Badge from '../../common/Badge';
import Card from '../../common/Card';
import CategoryTile from '../../common/CategoryTile';
import Text from '../../common/Text';

const TONES = { open: 'primary', full: 'primary', ongoing: 'success' };

export default function MyMeetupCard({ meetup, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const state = statusOf(meetup, now);

  return (
    <Card onPress={onPress} style={styles.card}>
      <CategoryTile category={meetup.category} />
      <View style={styles.texts}>
        <Text variant="subheading">{meetup.title}</Text>
        <Text variant="caption" color="muted">
          {`${formatDayAndTime(meetup.startAt, now)} · ${meetup.placeName}`}
        </Text>
        <View style={styles.badges}>
          <Badge tone={TONES[state]} label={t(`meetup.statuses.${state}`)} />
          <Badge
            icon="account-multiple"
            label={`${meetup.participantCount}/${meetup.maxParticipants}`}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
