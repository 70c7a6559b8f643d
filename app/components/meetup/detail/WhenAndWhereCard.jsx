import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { venueOf } from '../../../../rules/distance.js';
import { endOf } from '../../../../rules/meetupStatus.js';
import { useDistanceKm } from '../../../stores/nearby/browsing';
import { copyAddress, shareMeetup } from '../../../stores/meetups/meetupSharing';
import { mapFrame, spacing } from '../../../theme';
import { conditionLabels, formatDistance } from '../../../stores/nearby/nearbyLabels';
import { formatDayAndTime, formatMinutes, formatTime } from '../../../utils/time';
import Button from '../../common/Button';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import AreaMap from '../../map/AreaMap';
import OpenInMapsButton from '../../map/OpenInMapsButton';

const LINKS = { copyAddress, share: shareMeetup };

function VenueMap({ meetup: { id, placeLat: lat, placeLng: lng, ...meetup } }) {
  const { t } = useTranslation();
  const pins = useMemo(() => [{ id, lat, lng }], [id, lat, lng]);
  return (
    <AreaMap
      label={t('meetup.detail.map', { name: meetup.placeName })}
      center={{ lat, lng }}
      spanKm={0.9}
      highlightCodes={[meetup.neighborhoodCode]}
      pins={pins}
      style={styles.map}
    />
  );
}

/** When, who may come, and where. */
export default function WhenAndWhereCard({ meetup, now }) {
  const { t } = useTranslation();
  const km = useDistanceKm(venueOf(meetup));
  const distance = km !== null && formatDistance(km);
  const whereabouts = [meetup.neighborhoodName, distance].filter(Boolean).join(' · ');
  const conditions = conditionLabels(meetup).join(' · ');
  const span = { start: formatDayAndTime(meetup.startAt, now), end: formatTime(endOf(meetup)) };

  return (
    <Card style={styles.card}>
      <ListRow
        icon="clock-outline"
        title={t('meetup.time.span', span)}
        subtitle={formatMinutes(meetup.durationMin)}
      />
      {conditions ? (
        <ListRow
          icon="account-check-outline"
          title={t('meetup.conditions.label')}
          subtitle={conditions}
        />
      ) : null}
      <ListRow
        icon="map-marker-outline"
        title={meetup.placeName}
        subtitle={[whereabouts, meetup.placeAddress].filter(Boolean).join('\n')}
      />
      <VenueMap meetup={meetup} />
      <View style={styles.links}>
        <OpenInMapsButton meetup={meetup} variant="text" style={styles.link} />
        {Object.entries(LINKS).map(([name, follow]) => (
          <Button
            key={name}
            small
            variant="text"
            label={t(`meetup.detail.${name}`)}
            onPress={() => follow(meetup)}
            style={styles.link}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  map: { height: 116, marginTop: spacing.xs, ...mapFrame },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: spacing.xs,
    marginHorizontal: -spacing.sm,
  },
  link: { flexGrow: 1 },
});
