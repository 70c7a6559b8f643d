import { useTranslation } from 'react-i18next';
import { openReport } from '../../stores/safety/reports';
import Button from '../common/Button';

/** Opens the report sheet for a person. Takes Button's props. */
export default function ReportButton({ user, ...button }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="outline"
      label={t('safety.report.action')}
      onPress={() => openReport({ targetType: 'user', targetId: user.id })}
      {...button}
    />
  );
}
