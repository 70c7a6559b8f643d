import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../../utils/time';
import Notice from '../../common/Notice';
import Text from '../../common/Text';

export default function EarlierSanctions({ sanctions }) {
  const { t } = useTranslation();
  const list = sanctions.map(({ type, reason, createdAt }) =>
    t('safety.moderation.earlier.one', {
      action: t(`safety.moderation.actions.${type}`),
      reason: t(`safety.reasons.${reason}`),
      date: formatFullDate(createdAt),
    })
  );
  return list.length > 0 ? (
    <Notice
      tone="danger"
      icon="history"
      text={t('safety.moderation.earlier.some', { list: list.join(', ') })}
    />
  ) : (
    <Text variant="caption" color="muted">
      {t('safety.moderation.earlier.none')}
    </Text>
  );
}
