import { useTranslation } from 'react-i18next';
import { openSafety } from '../../stores/safety/safetySheet';
import Button from '../common/Button';

/** Opens the safety sheet for a person. Takes Button's props. */
export default function ReportButton({ user, ...button }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('safety.report.action')}
      onPress={() => openSafety({ person: user })}
      {...button}
    />
  );
}
