import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { loadMore, refreshAreaLists } from '../../../stores/live/live';
import { setFilters } from '../../../stores/nearby/browsing';
import { shadows, spacing } from '../../../theme';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import Pinned from '../../common/Pinned';
import { useWaysOn } from './useWaysOn';

/** Lies over the map's foot while its pins are not the whole answer, or there are none. */
export default function MapStatus({ nearby }) {
  const { t } = useTranslation();
  const { rows, scope, wider } = nearby;
  const waysOn = useWaysOn(scope);

  const say = (text, action) => (
    <Pinned>
      <Notice
        text={text}
        right={action && <Button small variant="text" {...action} />}
        style={styles.status}
      />
    </Pinned>
  );

  if (nearby.loading) return say(t('common.loading'));
  if (nearby.failed)
    return say(t('common.errorTitle'), { label: t('common.retry'), onPress: refreshAreaLists });
  if (nearby.hasMore) {
    const more = { label: t('nearby.list.more'), onPress: () => loadMore(scope.areas) };
    return say(t('nearby.map.cluster', { count: rows.length }), more);
  }
  if (nearby.hasUpcoming) return null;
  const widen = wider && {
    label: t('nearby.list.wider', { count: wider.count }),
    onPress: () => setFilters(wider.filters),
  };
  return say(
    t(rows.length > 0 ? 'nearby.list.allRunning' : 'nearby.list.empty'),
    widen ?? waysOn.action
  );
}

const styles = StyleSheet.create({
  status: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    // Above the map provider's logo, which must stay visible.
    bottom: spacing.xxl + spacing.sm,
    ...shadows.card,
  },
});
