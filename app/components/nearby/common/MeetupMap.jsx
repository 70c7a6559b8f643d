import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { centerOf, venueOf } from '../../../../rules/distance.js';
import { NEARBY_KM } from '../../../../rules/limits.js';
import { useLocation } from '../../../stores/nearby/location';
import { useMe } from '../../../stores/session/session';
import { colors, spacing } from '../../../theme';
import { viewOfAreas } from '../../../stores/nearby/mapView';
import Sheet from '../../common/Sheet';
import AreaMap from '../../map/AreaMap';
import SampleMapBadge from '../../map/SampleMapBadge';
import MapStatus from './MapStatus';
import MeetupCard from '../MeetupCard';

const toPin = ({ id, meetup, running }, t) => ({
  id,
  ...venueOf(meetup),
  category: running ? 'running' : meetup.category,
  label: running ? t('nearby.map.running', { title: meetup.title }) : meetup.title,
});

/**
 * The rows of `nearby` as pins. A count opens its meetups in a sheet and does not zoom to them:
 * the middle of what lies within 3 km of the fix is close to the fix, and the provider would see it.
 */
export default function MeetupMap({ nearby }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fix, boundary } = useLocation();
  const { neighborhoods } = useMe();
  const [gathered, setGathered] = useState(null);
  const { rows, scope } = nearby;

  const pins = useMemo(() => rows.map((row) => toPin(row, t)), [rows, t]);
  const centers = scope.areas.map(centerOf);
  const listed = gathered ? rows.filter(({ id }) => gathered.has(id)) : [];
  const closeSheet = () => setGathered(null);
  // Once empty the sheet is closed, and stays so if its meetups come back.
  if (gathered && listed.length === 0) closeSheet();

  function open(ids) {
    if (ids.length > 1) setGathered(new Set(ids));
    else navigation.navigate('MeetupDetail', { meetupId: ids[0] });
  }

  return (
    <View style={styles.frame}>
      <AreaMap
        interactive
        label={t('nearby.map.label')}
        {...viewOfAreas(centers, scope.id === 'here' ? boundary : null)}
        around={centers}
        highlightCodes={neighborhoods.map(({ code }) => code)}
        areaCodes={scope.areas.map(({ code }) => code)}
        circles={scope.origins.map(({ lat, lng }) => ({ lat, lng, radiusKm: NEARBY_KM }))}
        pins={pins}
        userDot={fix}
        onPinPress={open}
        style={styles.map}
      />
      <SampleMapBadge />
      <MapStatus nearby={nearby} />
      <Sheet
        visible={listed.length > 0}
        scroll={false}
        title={t('nearby.map.cluster', { count: listed.length })}
        onClose={closeSheet}>
        <FlatList
          data={listed}
          renderItem={({ item }) => (
            <MeetupCard meetup={item.meetup} km={item.km} onOpen={closeSheet} />
          )}
          style={styles.sheetList}
          contentContainerStyle={styles.cards}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderColor: colors.border, borderTopWidth: 1, borderBottomWidth: 1 },
  map: { flex: 1 },
  sheetList: { marginHorizontal: -spacing.page },
  cards: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
