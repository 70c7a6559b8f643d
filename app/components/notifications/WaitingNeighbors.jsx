import { useTranslation } from 'react-i18next';
import { useWaitingNeighbors } from '../../stores/notifications/waitingNeighbors';
import Notice from '../common/Notice';

/** "5 or more neighbors are waiting for a walk", or nothing when fewer than three are. */
export default function WaitingNeighbors({ code, category, style }) {
  const { t } = useTranslation();
  const atLeast = useWaitingNeighbors(code, category);
  if (atLeast === 0) return null;
  const what = t(`news.awaited.${category || 'any'}`);
  const text = t('news.neighborsWaiting', { atLeast, what });
  return <Notice icon="account-group-outline" text={text} style={style} />;
}
