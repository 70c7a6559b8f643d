import { isAppActive, onAppResume } from '../device/appState';
import { showBanner } from './toast';

const BANNER_MS = 4000;

/** Shows notices one after another, and only while the app is in view. `open` takes a route. */
export function createBannerQueue(open) {
  const waiting = new Map();
  let showing;

  function showNext() {
    const [next] = waiting.values();
    if (!next || showing || !isAppActive()) return;
    const { topic, route, ...banner } = next.notice;
    waiting.delete(topic);
    next.settle();
    if (!next.isStillNews()) return showNext();
    showing = setTimeout(() => {
      showing = undefined;
      showNext();
    }, BANNER_MS);
    showBanner({ ...banner, onPress: () => open(route) });
  }
  const stopResuming = onAppResume(showNext);

  return {
    /** Resolves once the notice has had its turn, or gives way to a newer one on the same topic. */
    add: (notice, isStillNews) =>
      new Promise((settle) => {
        waiting.get(notice.topic)?.settle();
        waiting.set(notice.topic, { notice, isStillNews, settle });
        showNext();
      }),
    withdraw(id) {
      for (const [topic, { notice }] of waiting) if (notice.id === id) waiting.delete(topic);
    },
    stop() {
      stopResuming();
      clearTimeout(showing);
      waiting.clear();
    },
  };
}
