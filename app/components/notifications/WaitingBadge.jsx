import { useTranslation } from 'react-i18next';
import { useWaitingCount } from '../../stores/notifications/inbox';
import Badge from '../common/Badge';

/** "2 requests waiting" for a meetup that the member hosts, and else ''. */
export function useWaitingLabel(meetupId) {
  const { t } = useTranslation();
  const count = useWaitingCount(meetupId);
  return count > 0 ? t('news.waiting', { count }) : '';
}

export default function WaitingBadge({ label, style }) {
  return label ? (
    <Badge tone="warning" icon="account-clock-outline" label={label} style={style} />
  ) : null;
}
