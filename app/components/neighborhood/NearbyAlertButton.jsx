import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../stores/live/connection';
import Button from '../common/Button';
import AlertsOffNotice from '../meetup/AlertsOffNotice';
import NearbyAlertSheet from './common/NearbyAlertSheet';

/**
 * Opens the alert of a verified `neighborhood`, which the label names if it is `named`. A new alert
 * starts from `category`.
 */
export default function NearbyAlertButton({ neighborhood, name, named, category }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  const chosen = neighborhood.alertCategories;

  const categories = chosen?.map((one) => t(`common.categories.${one}`)).join(', ');
  const state = chosen
    ? t('nearby.alert.on', { categories: categories || t('nearby.alert.everything') })
    : t('nearby.alert.ask');
  const label = named ? `${name} · ${state}` : state;

  return (
    <>
      <Button
        small
        variant="secondary"
        icon={chosen ? 'bell-ring' : 'bell-outline'}
        label={label}
        accessibilityLabel={label}
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {chosen ? <AlertsOffNotice kind="meetup_nearby" /> : null}
      {open && (
        <NearbyAlertSheet
          {...{ neighborhood, name }}
          initial={chosen ?? (category ? [category] : [])}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
