import { useTranslation } from 'react-i18next';
import { loadMore, refreshAreaLists } from '../../../stores/live/live';
import Button from '../../common/Button';
import ErrorState from '../../common/ErrorState';
import LoadingState from '../../common/LoadingState';
import NoMeetups from './NoMeetups';

/** What follows the cards: more on the way, more on a tap, a failure, or why there are none. */
export default function ListEnd({ nearby, demand, isEmpty }) {
  const { t } = useTranslation();

  if (nearby.loading) return <LoadingState />;
  if (nearby.failed)
    return isEmpty && <ErrorState error={nearby.error} onRetry={refreshAreaLists} />;
  if (nearby.hasMore) {
    return (
      <Button
        variant="secondary"
        label={t('nearby.list.more')}
        onPress={() => loadMore(nearby.scope.areas)}
      />
    );
  }
  return isEmpty && <NoMeetups nearby={nearby} demand={demand} />;
}
