import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { centerOf } from '../../../../rules/distance.js';
import { NEARBY_KM } from '../../../../rules/limits.js';
import { isExpired } from '../../../../rules/neighborhood.js';
import { useNow } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { mapFrame, pair, spacing } from '../../../theme';
import { validityLabel } from '../../../stores/nearby/nearbyLabels';
import { formatFullDate } from '../../../utils/time';
import { needsRenewal } from '../../../stores/nearby/verification';
import Badge from '../../common/Badge';
import Button from '../../common/Button';
import Card from '../../common/Card';
import ListRow from '../../common/ListRow';
import AreaMap from '../../map/AreaMap';
import NearbyAlertButton from '../NearbyAlertButton';

export default function NeighborhoodCard({ neighborhood, name, onRenew, onRemove }) {
  const { t } = useTranslation();
  const now = useNow();
  const online = useOnline();
  const { code, verifiedAt } = neighborhood;
  const center = centerOf(neighborhood);
  const urgent = needsRenewal(neighborhood, now);
  const tone = isExpired(neighborhood, now) ? 'danger' : urgent ? 'warning' : 'success';

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <ListRow
        title={name}
        subtitle={t('nearby.neighborhoods.verifiedOn', { date: formatFullDate(verifiedAt) })}
        right={<Badge tone={tone} label={validityLabel(neighborhood, now)} />}
      />
      <AreaMap
        label={t('nearby.verify.map', { name })}
        center={center}
        spanKm={NEARBY_KM}
        highlightCodes={[code]}
        style={styles.map}
      />
      {!isExpired(neighborhood, now) && <NearbyAlertButton {...{ neighborhood, name }} />}
      <View style={pair.row}>
        <Button
          small
          variant="outline"
          label={t('nearby.neighborhoods.remove')}
          disabled={!online}
          onPress={onRemove}
          style={pair.half}
        />
        <Button
          small
          variant={urgent ? 'primary' : 'secondary'}
          label={t('nearby.verify.renew')}
          onPress={onRenew}
          style={pair.half}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  map: { height: 130, ...mapFrame },
});
