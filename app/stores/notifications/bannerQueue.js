import i18next from 'i18next';
import { create } from 'zustand';
import { isAppActive, onAppResume } from '../../device/appState';
import { showBanner } from '../toast';

const BANNER_MS = 4000;
// Long enough for one catch-up to arrive whole.
const GATHER_MS = 50;
const DIGEST_FROM = 3;
const DIGEST_MS = 8000;

/** The notices that shared a banner, newest first, for the Updates screen. */
export const useDigest = create(() => ({ notices: [] }));

function digestOf(notices) {
  useDigest.setState((held) => ({ notices: [...[...notices].reverse(), ...held.notices] }));
  // A cancellation is what would send someone to an empty table, so it is read without a tap.
  const lead = notices.find(({ urgent }) => urgent) ?? notices.at(-1);
  return {
    title: `${i18next.t('account.updates.count', { count: notices.length })} · ${lead.title}`,
    text: lead.text,
    route: { name: 'Updates' },
    visibleMs: DIGEST_MS,
  };
}

/**
 * Shows notices only while the app is in view: in turn, or in one banner when several are waiting.
 * `open` takes a route.
 */
export function createBannerQueue(open) {
  const waiting = new Map();
  let timer;

  function showNext() {
    timer = undefined;
    if (!isAppActive()) return;
    const all = [...waiting.values()];
    const news = all.filter(({ isStillNews }) => isStillNews());
    const shown = news.length < DIGEST_FROM ? news.slice(0, 1) : news;
    for (const entry of all.filter((one) => shown.includes(one) || !news.includes(one))) {
      waiting.delete(entry.notice.topic);
      entry.settle();
    }
    if (shown.length === 0) return;
    const notices = shown.map(({ notice }) => notice);
    const banner = notices.length > 1 ? digestOf(notices) : { ...notices[0], visibleMs: BANNER_MS };
    timer = setTimeout(showNext, banner.visibleMs);
    showBanner(banner, open);
  }
  const showSoon = () => (timer ??= setTimeout(showNext, GATHER_MS));
  const stopResuming = onAppResume(showSoon);

  return {
    /** Resolves once the notice has had its turn, or gives way to a newer one on the same topic. */
    add: (notice, isStillNews) =>
      new Promise((settle) => {
        waiting.get(notice.topic)?.settle();
        waiting.set(notice.topic, { notice, isStillNews, settle });
        showSoon();
      }),
    withdraw(id) {
      for (const [topic, { notice }] of waiting) if (notice.id === id) waiting.delete(topic);
      useDigest.setState(({ notices }) => ({ notices: notices.filter((one) => one.id !== id) }));
    },
    stop() {
      stopResuming();
      clearTimeout(timer);
      waiting.clear();
      useDigest.setState({ notices: [] });
    },
  };
}
