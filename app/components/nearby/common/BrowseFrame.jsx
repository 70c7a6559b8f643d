import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { refreshAreaLists } from '../../../stores/live/live';
import { useClock } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { useLocation } from '../../../stores/nearby/location';
import { spacing } from '../../../theme';
import { formatAgo } from '../../../utils/time';
import BrandHeader from '../../common/BrandHeader';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import LoadingState from '../../common/LoadingState';
import Notice from '../../common/Notice';
import OfflineBanner from '../../common/OfflineBanner';
import Screen from '../../common/Screen';
import DemoSpotButton from '../../neighborhood/DemoSpotButton';
import FilterBar from './FilterBar';
import OriginNotice from './OriginNotice';
import { useWaysOn } from './useWaysOn';

function Freshness({ loadedAt, error }) {
  const { t } = useTranslation();
  const online = useOnline();
  const ago = useClock((now) => loadedAt && formatAgo(loadedAt, now));
  if (!online) return <OfflineBanner detail={ago && t('nearby.list.updated', { ago })} />;
  if (!error || !loadedAt) return null;
  const retry = (
    <Button small variant="text" label={t('common.retry')} onPress={refreshAreaLists} />
  );
  return (
    <Notice
      role="alert"
      tone="warning"
      text={t('nearby.list.stale')}
      right={retry}
      style={styles.notice}
    />
  );
}

function NowhereToBrowse({ scope }) {
  const { t } = useTranslation();
  const { action } = useWaysOn(scope);
  if (useLocation((location) => location.locating)) return <LoadingState />;
  return (
    <ScrollView contentContainerStyle={styles.grown}>
      <EmptyState
        icon="map-marker-radius-outline"
        title={t('nearby.list.nowhere')}
        message={t('nearby.list.nowhereHint')}
        action={action}>
        <DemoSpotButton />
      </EmptyState>
    </ScrollView>
  );
}

/** What Home and the map have in common. `children` show once there is somewhere to browse from. */
export default function BrowseFrame({ nearby, children }) {
  return (
    <Screen inTab header={<BrandHeader />}>
      <FilterBar scope={nearby.scope} filters={nearby.filters} />
      <Freshness loadedAt={nearby.loadedAt} error={nearby.error} />
      <OriginNotice scope={nearby.scope} style={styles.notice} />
      {nearby.scope.areas.length > 0 ? children : <NowhereToBrowse scope={nearby.scope} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  grown: { flexGrow: 1 },
});
