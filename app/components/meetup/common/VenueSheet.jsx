import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isExpired } from '../../../../rules/neighborhood.js';
import { serverNow } from '../../../stores/clock';
import Chip from '../../common/Chip';
import EmptyState from '../../common/EmptyState';
import Sheet from '../../common/Sheet';
import ChipRow from './ChipRow';
import PlaceSearch from './PlaceSearch';

export default function VenueSheet({ neighborhoods, refusalAt, onPick, onClose }) {
  const { t } = useTranslation();
  const unexpired = neighborhoods.filter((one) => !isExpired(one, serverNow()));
  const [area, setArea] = useState(unexpired[0] ?? neighborhoods[0]);
  const [typed, setTyped] = useState('');

  return (
    <Sheet visible tall scroll={false} title={t('meetup.venue.choose')} onClose={onClose}>
      {unexpired.length > 1 && (
        <ChipRow>
          {unexpired.map((one) => (
            <Chip
              key={one.code}
              label={t('meetup.venue.near', { name: one.name })}
              selected={one.code === area.code}
              onPress={() => setArea(one)}
            />
          ))}
        </ChipRow>
      )}
      {area ? (
        <PlaceSearch
          area={area}
          typed={typed}
          onType={setTyped}
          refusalAt={refusalAt}
          onPick={onPick}
        />
      ) : (
        <EmptyState icon="map-marker-check-outline" title={t('meetup.form.verifyFirst')} />
      )}
    </Sheet>
  );
}
