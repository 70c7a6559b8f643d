import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { centerOf, distanceKm } from '../../../../rules/distance.js';
import { usePlaceSearch, useRecentVenues } from '../../../stores/meetups/placeSearch';
import { formatDistance } from '../../../stores/nearby/nearbyLabels';
import Badge from '../../common/Badge';
import EmptyState from '../../common/EmptyState';
import ErrorState from '../../common/ErrorState';
import ListRow from '../../common/ListRow';
import LoadingState from '../../common/LoadingState';
import Text from '../../common/Text';
import TextField from '../../common/TextField';
import { iconOfPlace } from '../../map/placeIcons';

function PlaceRow({ place, icon = iconOfPlace(place), area, refusalAt, onPick }) {
  const { t } = useTranslation();
  const { name, address, lat, lng } = place;
  const outOfRange =
    place.inHostRange === false
      ? t('meetup.venue.outOfHostRange')
      : refusalAt(place) && t('meetup.venue.outOfRange');
  const distance = (
    <Text variant="caption" color="muted">
      {formatDistance(distanceKm(centerOf(area), place))}
    </Text>
  );
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={place.exitAsTyped ? t('meetup.venue.exitAsTyped') : address}
      right={outOfRange ? <Badge tone="warning" label={outOfRange} /> : distance}
      onPress={() =>
        onPick({ placeName: name, placeAddress: address, placeLat: lat, placeLng: lng })
      }
    />
  );
}

// A guest gets no recent venues: only a search can say what is in the host's range.
function BeforeTyping({ asGuestOf, ...row }) {
  const { t } = useTranslation();
  const recent = useRecentVenues(!asGuestOf);
  if (recent.length === 0) {
    return (
      <EmptyState title={t('meetup.venue.searchTitle')} message={t('meetup.venue.searchHint')} />
    );
  }
  return (
    <>
      <Text role="heading" variant="label" color="muted">
        {t('meetup.venue.recent')}
      </Text>
      {recent.map((place, index) => (
        <PlaceRow key={index} place={place} icon="history" {...row} />
      ))}
    </>
  );
}

function Results({ typed, asGuestOf, onUsePin, ...row }) {
  const { t } = useTranslation();
  const { data: places, error, refetch } = usePlaceSearch(typed, row.area, asGuestOf?.id);
  const pinInstead = { label: t('meetup.venue.usePin'), variant: 'secondary', onPress: onUsePin };

  if (typed.trim() === '') return <BeforeTyping asGuestOf={asGuestOf} {...row} />;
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
  return places.map((place) => <PlaceRow key={place.id + place.name} place={place} {...row} />);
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
