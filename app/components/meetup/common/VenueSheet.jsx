import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { centerOf, venueOf } from '../../../../rules/distance.js';
import { useHostingAreas } from '../../../stores/meetups/hostingArea';
import { dongName } from '../../../stores/nearby/nearbyLabels';
import { useMe } from '../../../stores/session/session';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import Segmented from '../../common/Segmented';
import Sheet from '../../common/Sheet';
import PinPlacer from './PinPlacer';
import PlaceSearch from './PlaceSearch';

const WAYS = ['search', 'pin'];
const NEW_PIN = { point: null, name: '', isPublic: false };

// A guest is not told where the host's centres are, so they look around the venue.
const areaOfVenue = ({ neighborhoodCode, placeLat, placeLng }) => ({
  code: neighborhoodCode,
  centerLat: placeLat,
  centerLng: placeLng,
});

/**
 * It stays mounted while closed, so a stray tap outside loses nothing that was typed. `present` is
 * the venue so far, if any, and `asGuestOf` the meetup when the user is not its host.
 */
export default function VenueSheet({ present, asGuestOf, refusalAt, onPick, ...sheet }) {
  const { t } = useTranslation();
  const { neighborhoods } = useMe();
  const [way, setWay] = useState('search');
  const [switchedTo, setSwitchedTo] = useState(null);
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState(NEW_PIN);

  const own = useHostingAreas(present && venueOf(present));
  const allowed = asGuestOf ? [] : own.allowed;
  const area = asGuestOf
    ? areaOfVenue(asGuestOf)
    : (allowed.find(({ code }) => code === switchedTo) ?? own.likeliest ?? neighborhoods[0]);
  const frame = { ...sheet, tall: true, scroll: false, title: t('meetup.venue.choose') };

  if (!area) {
    return (
      <Sheet {...frame}>
        <EmptyState icon="map-marker-check-outline" title={t('meetup.form.verifyFirst')} />
      </Sheet>
    );
  }

  const otherArea = allowed.find((one) => one !== area);
  function switchArea() {
    setSwitchedTo(otherArea.code);
    setPin({ ...pin, point: null, isPublic: false });
  }
  const [name, other] = otherArea ? [area, otherArea].map((one) => dongName(one, allowed)) : [];
  const areaSwitch = otherArea && (
    <Button
      small
      variant="text"
      icon="swap-horizontal"
      label={name}
      accessibilityLabel={t('meetup.venue.switchArea', { name, other })}
      onPress={switchArea}
    />
  );

  function pick(venue) {
    setSwitchedTo(null);
    setPin(NEW_PIN);
    onPick(venue);
  }
  const shared = { area, areaSwitch, refusalAt, onPick: pick };
  const start = present && !switchedTo ? venueOf(present) : centerOf(area);

  return (
    <Sheet {...frame}>
      <Segmented
        label={t('meetup.venue.way')}
        options={WAYS.map((value) => ({ value, label: t(`meetup.venue.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'search' ? (
        <PlaceSearch
          {...shared}
          asGuestOf={asGuestOf}
          typed={typed}
          onType={setTyped}
          onUsePin={() => setWay('pin')}
        />
      ) : (
        <PinPlacer {...shared} start={start} allowed={allowed} pin={pin} onChange={setPin} />
      )}
    </Sheet>
  );
}
