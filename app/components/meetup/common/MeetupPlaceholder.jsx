import { useTranslation } from 'react-i18next';
import { openTab } from '../../../stores/navigation';
import { isUnavailable } from '../../../stores/meetups/meetupViewer';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import LoadingState from '../../common/LoadingState';
import Screen from '../../common/Screen';

function Reason({ query: { error, refetch } }) {
  const { t } = useTranslation();
  if (!error) return <LoadingState />;
  if (!isUnavailable(error)) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t('meetup.detail.unavailable')}
      action={{ label: t('meetup.detail.seeNearby'), onPress: () => openTab('Home') }}
    />
  );
}

/** The page for a `query` that has no meetup to show: loading, unavailable or failed. */
export default function MeetupPlaceholder({ header, query }) {
  return (
    <Screen header={header}>
      <Reason query={query} />
    </Screen>
  );
}
