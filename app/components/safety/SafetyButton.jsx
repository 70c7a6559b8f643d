import { useTranslation } from 'react-i18next';
import { openSafety } from '../../stores/safety/safetySheet';
import IconButton from '../common/IconButton';

/** For a meetup's header: opens the sheet that blocks, reports and leaves. */
export default function SafetyButton({ meetupId, host }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="shield-alert-outline"
      label={t('safety.sheet.open')}
      onPress={() => openSafety({ meetupId, host })}
    />
  );
}
