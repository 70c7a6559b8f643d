import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceKm, venueOf } from '../../../../rules/distance.js';
import { howFarText } from '../../../stores/chat/chatWording';
import { mapFrame } from '../../../theme';
import ListRow from '../../common/ListRow';
import Sheet from '../../common/Sheet';
import AreaMap from '../../map/AreaMap';
import OpenInMapsButton from '../../map/OpenInMapsButton';

const LEAST_SPAN_KM = 0.5;

/** A map that holds both places: a pin on the proposed one, and a ring on the present one. */
function mapOf(plan, meetup) {
  const [from, to] = [meetup, plan].map(venueOf);
  const spanKm = Math.max(LEAST_SPAN_KM, distanceKm(from, to) * 1.8);
  return {
    spanKm,
    center: { lat: (from.lat + to.lat) / 2, lng: (from.lng + to.lng) / 2 },
    pins: [{ id: 'proposed', ...to }],
    circles: [{ ...from, radiusKm: spanKm / 25 }],
  };
}

export default function ProposedPlaceSheet({ plan, meetup, onClose }) {
  const { t } = useTranslation();
  const map = useMemo(() => mapOf(plan, meetup), [plan, meetup]);
  const title = t('chat.proposal.placeTitle');

  return (
    <Sheet visible title={title} onClose={onClose}>
      <AreaMap {...map} label={title} style={styles.map} />
      <View>
        <ListRow
          icon="map-marker"
          title={plan.placeName}
          subtitle={[howFarText(plan, meetup), plan.placeAddress].filter(Boolean).join('\n')}
        />
        <ListRow
          icon="circle-outline"
          title={meetup.placeName}
          subtitle={t('chat.proposal.presentPlace')}
        />
      </View>
      <OpenInMapsButton meetup={plan} variant="outline" />
    </Sheet>
  );
}

const styles = StyleSheet.create({ map: { ...mapFrame, height: 240 } });
