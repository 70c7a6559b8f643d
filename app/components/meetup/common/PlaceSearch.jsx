import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { centerOf, distanceKm } from '../../../../rules/distance.js';
import { usePlaceSearch } from '../../../stores/meetups/placeSearch';
import { formatDistance } from '../../../stores/nearby/nearbyLabels';
import Badge from '../../common/Badge';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import ListRow from '../../common/ListRow';
import LoadingState from '../../common/LoadingState';
import Text from '../../common/Text';
import TextField from '../../common/TextField';

const KIND_ICONS = {
  station: 'subway-variant',
  park: 'tree-outline',
  library: 'bookshelf',
  cafe: 'coffee-outline',
  restaurant: 'silverware-fork-knife',
  bar: 'glass-mug-variant',
  study: 'book-open-page-variant-outline',
  sport: 'run',
};

function PlaceRow({ place, area, outOfRange, onPick }) {
  const { t } = useTranslation();
  const { name, address, lat, lng } = place;
  const distance = (
    <Text variant="caption" color="muted">
      {formatDistance(distanceKm(centerOf(area), place))}
    </Text>
  );
  return (
    <ListRow
      icon={KIND_ICONS[place.kind] ?? 'map-marker-outline'}
      title={name}
      subtitle={address}
      right={outOfRange ? <Badge tone="warning" label={t('meetup.venue.outOfRange')} /> : distance}
      onPress={() =>
        onPick({ placeName: name, placeAddress: address, placeLat: lat, placeLng: lng })
      }
    />
  );
}

function Results({ typed, area, refusalAt, onPick, onUsePin }) {
  const { t } = useTranslation();
  const { data: places, error, refetch } = usePlaceSearch(typed, area.code);
  const pinInstead = { label: t('meetup.venue.usePin'), variant: 'secondary', onPress: onUsePin };

  if (typed.trim() === '') {
    return (
      <EmptyState title={t('meetup.venue.searchTitle')} message={t('meetup.venue.searchHint')} />
    );
  }
  if (error && !places) return <ErrorState error={error} onRetry={refetch} />;
  if (!places) return <LoadingState />;
  if (places.length === 0) {
    return (
      <EmptyState
        title={t('meetup.venue.noResults')}
        message={t('meetup.venue.noResultsHint')}
        action={pinInstead}
      />
    );
  }
  return places.map((place) => (
    <PlaceRow
      key={place.id}
      place={place}
      area={area}
      outOfRange={Boolean(refusalAt(place))}
      onPick={onPick}
    />
  ));
}

export default function PlaceSearch({ onType, areaSwitch, ...results }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
        icon="magnify"
        aria-label={t('meetup.venue.searchLabel')}
        placeholder={t('meetup.venue.searchPlaceholder')}
        value={results.typed}
        onChangeText={onType}
        right={areaSwitch}
      />
      <ScrollView keyboardShouldPersistTaps="handled">
        <Results {...results} />
      </ScrollView>
    </>
  );
}
