import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isExpired } from '../../../../rules/neighborhood.js';
import { serverNow } from '../../../stores/clock';
import { useLocation } from '../../../stores/location';
import Chip from '../../common/Chip';
import EmptyState from '../../common/EmptyState';
import Segmented from '../../common/Segmented';
import Sheet from '../../common/Sheet';
import ChipRow from './ChipRow';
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
  const shared = { area, refusalAt, onPick };
  const frame = { ...sheet, tall: true, scroll: false, title: t('meetup.venue.choose') };

  if (!area) {
    return (
      <Sheet {...frame}>
        <EmptyState icon="map-marker-check-outline" title={t('meetup.form.verifyFirst')} />
      </Sheet>
    );
  }

  function chooseArea({ code }) {
    setAreaCode(code);
    setPin({ ...pin, point: null });
  }

  return (
    <Sheet {...frame}>
      <Segmented
        label={t('meetup.venue.way')}
        options={WAYS.map((value) => ({ value, label: t(`meetup.venue.${value}`) }))}
        value={way}
        onChange={setWay}
      />
      {unexpired.length > 1 && (
        <ChipRow>
          {unexpired.map((one) => (
            <Chip
              key={one.code}
              label={t('meetup.venue.near', { name: one.name })}
              selected={one === area}
              onPress={() => chooseArea(one)}
            />
          ))}
        </ChipRow>
      )}
      {way === 'search' ? (
        <PlaceSearch {...shared} typed={typed} onType={setTyped} onUsePin={() => setWay('pin')} />
      ) : (
        <PinPlacer {...shared} allowed={ranged ? unexpired : []} pin={pin} onChange={setPin} />
      )}
    </Sheet>
  );
}
