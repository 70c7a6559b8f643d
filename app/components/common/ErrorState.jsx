import { useTranslation } from 'react-i18next';
import { errorText } from '../../utils/errors';
import EmptyState from './EmptyState';

// Asking again would get the same refusal.
const FINAL_STATUSES = [400, 403, 404];

export default function ErrorState({ error, onRetry, style }) {
  const { t } = useTranslation();
  const retry = { label: t('common.retry'), variant: 'secondary', onPress: () => onRetry() };
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      message={errorText(error)}
      action={onRetry && !FINAL_STATUSES.includes(error?.status) ? retry : undefined}
      style={style}
    />
  );
}
