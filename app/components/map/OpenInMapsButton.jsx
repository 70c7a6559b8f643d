import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mapAppsFor } from '../../stores/nearby/mapApps';
import ActionSheet from '../common/ActionSheet';
import Button from '../common/Button';

/** Asks which maps app should show the venue of `meetup`. Takes Button's props. */
export default function OpenInMapsButton({ meetup, ...button }) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const title = t('meetup.detail.openInMaps');
  const actions = mapAppsFor(meetup).map(({ id, open }) => ({
    icon: 'map-outline',
    label: t(`nearby.mapApps.${id}`),
    onPress: open,
  }));
  return (
    <>
      <Button small label={title} onPress={() => setChoosing(true)} {...button} />
      <ActionSheet
        visible={choosing}
        title={title}
        actions={actions}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
