import { useTranslation } from 'react-i18next';
import { useWaitingNeighbors } from '../../stores/notifications/waitingNeighbors';
import Notice from '../common/Notice';

/** "5 or more neighbors are waiting for a walk", or nothing when fewer than three are. */
export function WaitingNotice({ atLeast, category, style }) {
  const { t } = useTranslation();
  if (atLeast === 0) return null;
  const what = t(`news.awaited.${category || 'any'}`);
  const text = t('news.neighborsWaiting', { atLeast, what });
  return <Notice icon="account-group-outline" text={text} style={style} />;
}

export default function WaitingNeighbors({ code, ...notice }) {
  return <WaitingNotice atLeast={useWaitingNeighbors(code, notice.category)} {...notice} />;
}
