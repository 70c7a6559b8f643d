import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../stores/clock';
import { useListedMeetups } from '../../../stores/meetups/meetupCopies';
import { useAreaLists } from '../../../stores/nearby/areaLists';
import { chooseScope, setFilters } from '../../../stores/nearby/browsing';
import { dongName } from '../../../stores/nearby/nearbyLabels';
import { meetupsElsewhere } from '../../../stores/nearby/waysOn';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useMe } from '../../../stores/session/session';
import { spacing } from '../../../theme';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import NearbyAlertButton from '../../neighborhood/NearbyAlertButton';
import { WaitingNotice } from '../../notifications/WaitingNeighbors';
import { useWaysOn } from './useWaysOn';

/** A Home with nothing to join, and every way on from it. */
export default function NoMeetups({ nearby, demand }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const viewer = { me, now, blockedIds: useBlockedIds() };
  const elsewhere = meetupsElsewhere(nearby, useListedMeetups(), useAreaLists(), viewer);
  const { scope, filters, wider } = nearby;
  const { around, action } = useWaysOn(scope);
  const nameOf = (neighborhood) => dongName(neighborhood, me.neighborhoods);
  const hint = around.length > 0 ? 'nearby.list.emptyHint' : 'nearby.list.verifyHint';

  function show(other) {
    chooseScope(other.neighborhood.code);
    setFilters(other.filters);
  }

  return (
    <EmptyState
      icon="lightning-bolt"
      style={styles.state}
      title={t(nearby.rows.length > 0 ? 'nearby.list.allRunning' : 'nearby.list.empty')}
      message={t(wider ? 'nearby.list.widerHint' : hint)}>
      <View style={styles.ways}>
        <WaitingNotice
          atLeast={Math.max(0, ...around.map(({ code }) => demand[code]))}
          category={filters.category}
        />
        <Button {...action} />
        {around.map((neighborhood) => (
          <NearbyAlertButton
            key={neighborhood.code}
            neighborhood={neighborhood}
            name={nameOf(neighborhood)}
            named={around.length > 1}
            category={filters.category}
          />
        ))}
        {wider && (
          <Button
            variant="text"
            label={t('nearby.list.wider', { count: wider.count })}
            onPress={() => setFilters(wider.filters)}
          />
        )}
        {elsewhere
          .filter((other) => !wider || other.filters === filters)
          .map((other) => (
            <Button
              key={other.neighborhood.code}
              variant="text"
              label={t('nearby.list.elsewhere', {
                count: other.count,
                name: nameOf(other.neighborhood),
              })}
              onPress={() => show(other)}
            />
          ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: 0 },
  ways: { gap: spacing.sm, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
});
