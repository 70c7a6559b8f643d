import { useTranslation } from 'react-i18next';
import { loadMore, refreshAreaLists } from '../../../stores/live/live';
import { setFilters } from '../../../stores/nearby/browsing';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import LoadingState from '../../common/LoadingState';
import { useCreateAction } from './CreateButton';

/** What follows the cards: more on the way, more on a tap, a failure, or why there are none. */
export default function ListEnd({ nearby, isEmpty }) {
  const { t } = useTranslation();
  const create = useCreateAction();
  const { scope, wider } = nearby;

  if (nearby.loading) return <LoadingState />;
  if (nearby.failed)
    return isEmpty && <ErrorState error={nearby.error} onRetry={refreshAreaLists} />;
  if (nearby.hasMore) {
    return (
      <Button
        variant="secondary"
        label={t('nearby.list.more')}
        onPress={() => loadMore(scope.areas)}
      />
    );
  }
  if (!isEmpty) return null;

  return (
    <EmptyState
      icon="lightning-bolt"
      title={t('nearby.list.empty')}
      message={t(wider ? 'nearby.list.widerHint' : 'nearby.list.emptyHint')}
      action={create}>
      {wider && (
        <Button
          variant="text"
          label={t('nearby.list.wider', { count: wider.count })}
          onPress={() => setFilters(wider.filters)}
        />
      )}
    </EmptyState>
  );
}
