import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endOf } from '../../../../rules/meetupStatus.js';
import { copyAddress, openInMaps } from '../../../stores/meetupSharing';
import { spacing } from '../../../theme';
import { formatDayAndTime, formatMinutes, formatTime } from '../../../utils/time';
import Button from '../../common/Button';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';

/** When, who may come, and where. */
export default function FactsCard({ meetup, now }) {
  const { t } = useTranslation();
  const span = { start: formatDayAndTime(meetup.startAt, now), end: formatTime(endOf(meetup)) };

  return (
    <Card style={styles.card}>
      <ListRow
        icon="clock-outline"
        title={t('meetup.time.span', span)}
        subtitle={formatMinutes(meetup.durationMin)}
      />
      <ListRow
        icon="map-marker-outline"
        title={meetup.placeName}
        subtitle={[meetup.neighborhoodName, meetup.placeAddress].filter(Boolean).join('\n')}
      />
      <View style={styles.links}>
        <Button
          small
          variant="text"
          label={t('meetup.detail.openInMaps')}
          onPress={() => openInMaps(meetup)}
          style={styles.link}
        />
        <Button
          small
          variant="text"
          label={t('meetup.detail.copyAddress')}
          onPress={() => copyAddress(meetup)}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs },
  link: { flexGrow: 1 },
});
