import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNearby } from '../../stores/nearby/browsing';
import { spacing } from '../../theme';
import Notice from '../common/Notice';
import { hasMap } from '../map/hasMap';
import BrowseFrame from './common/BrowseFrame';
import MeetupList from './common/MeetupList';
import MeetupMap from './common/MeetupMap';

export default function NearbyMapScreen() {
  const { t } = useTranslation();
  const nearby = useNearby();
  const noMap = <Notice icon="map-outline" text={t('nearby.map.noKey')} style={styles.notice} />;
  return (
    <BrowseFrame nearby={nearby}>
      {hasMap() ? <MeetupMap nearby={nearby} /> : <MeetupList nearby={nearby} header={noMap} />}
    </BrowseFrame>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
