import { useEffect, useState } from 'react';
import { accountStorage } from '../../caching/storage';
import { useMe } from '../session/session';

const KEY = 'firstMeetingAdviceShown';

/**
 * `[isShown, dismiss]`. The advice shows on the first screen on which it `isDue`, and on no later one.
 */
export function useFirstMeetingAdvice(isDue) {
  const { id } = useMe();
  const [isShown, setShown] = useState(false);
  useEffect(() => {
    if (!isDue) return undefined;
    let isCurrent = true;
    async function showOnce() {
      const storage = accountStorage(id);
      if ((await storage.get(KEY)) || !isCurrent) return;
      setShown(true);
      await storage.set(KEY, true);
    }
    // With a full disk, the advice only shows once more.
    showOnce().catch(() => {});
    return () => void (isCurrent = false);
  }, [id, isDue]);
  return [isShown, () => setShown(false)];
}
