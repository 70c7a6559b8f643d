import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CATEGORIES } from '../../../../rules/limits.js';
import { setFilters } from '../../../stores/nearby/browsing';
import { useLocation } from '../../../stores/nearby/location';
import { dongName } from '../../../stores/nearby/nearbyLabels';
import { useMe } from '../../../stores/session/session';
import { shadows, spacing } from '../../../theme';
import Chip from '../../common/Chip';
import Pinned from '../../common/Pinned';
import Segmented from '../../common/Segmented';
import Text from '../../common/Text';
import ScopeSwitcher from './ScopeSwitcher';

const DAYS = ['today', 'upcoming'];

function originText({ id, areas }, demoSpot, dongs, t) {
  if (id === 'here')
    return t(demoSpot ? 'nearby.scope.fromSpot' : 'nearby.scope.fromHere', {
      name: demoSpot?.name,
    });
  if (areas.length === 1) return t('nearby.scope.fromCenter', { name: dongName(areas[0], dongs) });
  return areas.length > 1 ? t('nearby.scope.fromCenters') : '';
}

// Paper's chips are slow to draw, so a tap redraws only those that it changes.
const CategoryChip = memo(function CategoryChip({ category, selected }) {
  const { t } = useTranslation();
  const label = t(`common.categories.${category ?? 'all'}`);
  return <Chip label={label} selected={selected} onPress={() => setFilters({ category })} />;
});

const ToggleChip = memo(function ToggleChip({ name, selected }) {
  const { t } = useTranslation();
  const toggle = () => setFilters({ [name]: !selected });
  return <Chip small label={t(`nearby.filters.${name}`)} selected={selected} onPress={toggle} />;
});

/** Where, when and what to look for. Home and the map share it, and its state. */
export default function FilterBar({ scope, filters }) {
  const { t } = useTranslation();
  const demoSpot = useLocation((location) => location.demoSpot);
  const dong = useLocation((location) => location.dong);
  const { neighborhoods } = useMe();

  return (
    <Pinned>
      <View>
        <View style={styles.line}>
          <ScopeSwitcher scope={scope} />
          <Segmented
            label={t('nearby.filters.day')}
            options={DAYS.map((value) => ({ value, label: t(`nearby.filters.${value}`) }))}
            value={filters.soon ? null : filters.day}
            onChange={(day) => setFilters({ day, soon: false })}
          />
        </View>
        <View style={styles.strip}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.categories}>
            {[null, ...CATEGORIES].map((category) => (
              <CategoryChip
                key={category ?? 'all'}
                category={category}
                selected={category === filters.category}
              />
            ))}
          </ScrollView>
          <View style={styles.fade} />
        </View>
        <View style={styles.line}>
          <Text variant="caption" color="muted" style={styles.origin}>
            {originText(scope, demoSpot, [...neighborhoods, dong], t)}
          </Text>
          {['canJoin', 'soon'].map((name) => (
            <ToggleChip key={name} name={name} selected={filters[name]} />
          ))}
        </View>
      </View>
    </Pinned>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 6,
    paddingHorizontal: spacing.page,
  },
  strip: { overflow: 'hidden', paddingTop: spacing.xs },
  categories: { gap: spacing.sm, paddingLeft: spacing.page, paddingRight: spacing.xxl },
  fade: { position: 'absolute', top: 0, bottom: 0, right: -10, width: 1, ...shadows.fade },
  origin: { flex: 1, minWidth: 80 },
});
