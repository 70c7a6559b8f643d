import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { centerOf } from '../../../../rules/distance.js';
import { MAX_NEIGHBORHOODS } from '../../../../rules/limits.js';
import { isSamePart } from '../../../../rules/neighborhood.js';
import { useLocation } from '../../../stores/nearby/location';
import { useMe } from '../../../stores/session/session';
import { radius, spacing } from '../../../theme';
import { spanOfPart } from '../../../stores/nearby/mapView';
import ListRow from '../../common/ListRow';
import Text from '../../common/Text';
import AreaMap from '../../map/AreaMap';
import SampleMapBadge from '../../map/SampleMapBadge';

const MAP_SHARE_OF_HEIGHT = 0.38;
const MARGIN_AROUND_DONG = 1.4;

function slotText(t, neighborhoods, dong) {
  const held = neighborhoods.find(({ code }) => code === dong.code);
  if (held) return t(isSamePart(held, dong) ? 'nearby.verify.renews' : 'nearby.verify.movesPart');
  if (neighborhoods.length >= MAX_NEIGHBORHOODS) return t('nearby.verify.replaces');
  return t('nearby.verify.slot', { position: neighborhoods.length + 1 });
}

/** The current dong's outline with the user's dot, and what verifying it means. */
export default function FoundDong() {
  const { t } = useTranslation();
  const { fix, dong, boundary } = useLocation();
  const { neighborhoods } = useMe();
  const { height } = useWindowDimensions();
  const center = centerOf(dong);

  return (
    <>
      <View>
        <AreaMap
          label={t('nearby.verify.map', { name: dong.name })}
          center={center}
          spanKm={spanOfPart(center, boundary) * MARGIN_AROUND_DONG}
          highlightCodes={[dong.code]}
          userDot={fix}
          style={[styles.map, { height: height * MAP_SHARE_OF_HEIGHT }]}
        />
        <SampleMapBadge />
      </View>
      <Text variant="small" color="muted" style={styles.district}>
        {t('nearby.verify.youAreIn', { district: dong.district })}
      </Text>
      <Text role="heading" variant="display">
        {dong.name}
      </Text>
      <ListRow
        icon="crosshairs-gps"
        title={t('nearby.verify.accuracy', { meters: Math.ceil(fix.accuracyM) })}
        subtitle={t('nearby.verify.accuracyHint')}
      />
      {dong.parts && (
        <ListRow
          icon="map-marker-radius-outline"
          title={t('nearby.verify.part', { name: dong.name })}
          subtitle={t('nearby.verify.partHint')}
        />
      )}
      <ListRow
        icon="shield-check-outline"
        title={t('nearby.verify.privacy')}
        subtitle={t('nearby.verify.privacyHint', { name: dong.name })}
      />
      <ListRow
        icon="calendar-check-outline"
        title={t('nearby.verify.valid')}
        subtitle={slotText(t, neighborhoods, dong)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radius.card },
  district: { marginTop: spacing.lg },
});
