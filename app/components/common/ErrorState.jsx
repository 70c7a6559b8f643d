import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/errors';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, style }) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), variant: 'secondary', onPress: () => onRetry() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={errorText(error)}
      action={onRetry && retry}
      style={style}
    />
  );
}
