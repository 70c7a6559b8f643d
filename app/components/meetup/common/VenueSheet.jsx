import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isExpired } from '../../../../rules/neighborhood.js';
import { serverNow } from '../../../stores/clock';
import { useLocation } from '../../../stores/nearby/location';
import Button from '../../common/Button';
import EmptyState from '../../common/EmptyState';
import Segmented from '../../common/Segmented';
import Sheet from '../../common/Sheet';
import PinPlacer from './PinPlacer';
import PlaceSearch from './PlaceSearch';

const WAYS = ['search', 'pin'];

/** It stays mounted while closed, so a stray tap outside loses nothing that was typed. */
export default function VenueSheet({ neighborhoods, ranged, refusalAt, onPick, ...sheet }) {
  const { t } = useTranslation();
  const [way, setWay] = useState('search');
  const [areaCode, setAreaCode] = useState(() => useLocation.getState().dong?.code);
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState({ point: null, name: '', isPublic: false });

  const unexpired = neighborhoods.filter((one) => !isExpired(one, serverNow()));
  const area = unexpired.find(({ code }) => code === areaCode) ?? unexpired[0] ?? neighborhoods[0];
  const frame = { ...sheet, tall: true, scroll: false, title: t('meetup.venue.choose') };

  if (!area) {
    return (
      <Sheet {...frame}>
        <EmptyState icon="map-marker-check-outline" title={t('meetup.form.verifyFirst')} />
      </Sheet>
    );
  }

  const otherArea = unexpired.find((one) => one !== area);
  function switchArea() {
    setAreaCode(otherArea.code);
    setPin({ ...pin, point: null });
  }
  const areaSwitch = otherArea && (
    <Button
      small
      variant="text"
      icon="swap-horizontal"
      label={area.name}
      accessibilityLabel={t('meetup.venue.switchArea', { name: area.name, other: otherArea.name })}
      onPress={switchArea}
    />
  );
  const shared = { area, areaSwitch, refusalAt, onPick };

  return (
    <Sheet {...frame}>
      <Segmented
        label={t('meetup.venue.way')}
        options={WAYS.map((value) => ({ value, label: t(`meetup.venue.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {way === 'search' ? (
        <PlaceSearch {...shared} typed={typed} onType={setTyped} onUsePin={() => setWay('pin')} />
      ) : (
        <PinPlacer {...shared} allowed={ranged ? unexpired : []} pin={pin} onChange={setPin} />
      )}
    </Sheet>
  );
}
