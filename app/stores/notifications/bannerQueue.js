import { throttle } from 'es-toolkit/function';
import i18next from 'i18next';
import { useBanner } from '../toast';
import { UPDATES_ROUTE } from './notices';

const SHOWN_MS = { plain: 4000, long: 8000 };
// A banner counts as seen only after it could be read.
const SEEN_AFTER_MS = 2000;
// Long enough for one catch-up to arrive whole.
const GATHER_MS = 30;
const DIGEST_FROM = 3;

const [MESSAGE, NEWS, URGENT] = [0, 1, 2];
function rankOf({ notice }) {
  if (notice.urgent) return URGENT;
  return notice.kind === 'chat_message' ? MESSAGE : NEWS;
}
const topRank = (entries) => Math.max(...entries.map(rankOf));

/** The latest of the most urgent leads, since that is what would send someone to an empty table. */
function digestOf(entries) {
  const lead = entries.findLast((entry) => rankOf(entry) === topRank(entries)).notice;
  const alike = entries
    .map(({ notice }) => notice)
    .filter(({ kind, meetupId }) => kind === lead.kind && meetupId === lead.meetupId);
  return {
    ...lead,
    title: `${i18next.t('news.count', { count: entries.length })} · ${lead.title}`,
    text: lead.urgent ? lead.text : alike.map(({ text }) => text).join(' '),
    route: UPDATES_ROUTE,
  };
}

/** Messages are not in Updates, so they share no digest. */
function pickNext(waiting) {
  const updates = waiting.filter((entry) => rankOf(entry) > MESSAGE);
  if (updates.length >= DIGEST_FROM) return updates;
  const rank = topRank(waiting);
  return rank === MESSAGE ? waiting.slice(-1) : [waiting.find((entry) => rankOf(entry) === rank)];
}

/**
 * The one queue of banners. Urgent news goes before other news, and that before messages. What is
 * pushed aside before it could be read has another turn. A tap calls `onOpen(route, ids)`.
 */
export function createBannerQueue(onOpen) {
  let waiting = [];
  let showing = [];
  let timers = [];
  const makeWaySoon = throttle(makeWay, GATHER_MS, { edges: ['trailing'] });

  function settle(entries, wasSeen) {
    for (const entry of entries) {
      entry.isSettled = true;
      entry.resolve(wasSeen);
    }
  }

  function draw() {
    if (showing.length === 0) return useBanner.setState(null, true);
    const notice = showing.length > 1 ? digestOf(showing) : showing[0].notice;
    const readIds = showing.length > 1 ? [] : [notice.id];
    const open = () => {
      dismiss();
      onOpen(notice.route, readIds);
    };
    useBanner.setState({ ...notice, open, dismiss }, true);
  }

  function showNext() {
    timers.forEach(clearTimeout);
    waiting = [...showing.filter(({ isSettled }) => !isSettled), ...waiting];
    showing = waiting.length > 0 ? pickNext(waiting) : [];
    waiting = waiting.filter((entry) => !showing.includes(entry));
    draw();
    if (showing.length === 0) return;
    const isLong = showing.length > 1 || topRank(showing) === URGENT;
    timers = [
      setTimeout(() => settle(showing, true), SEEN_AFTER_MS),
      setTimeout(dismiss, isLong ? SHOWN_MS.long : SHOWN_MS.plain),
    ];
  }

  function dismiss() {
    settle(showing, true);
    showNext();
  }

  function makeWay() {
    if (waiting.length === 0) return;
    // Chats keeps the messages, so the newest simply takes the place of the one before.
    if (topRank(showing) === MESSAGE) dismiss();
    else if (topRank(waiting) > topRank(showing)) showNext();
  }

  function drop(isOver, wasSeen) {
    const over = [...showing, ...waiting].filter(isOver);
    if (over.length === 0) return;
    settle(over, wasSeen);
    const wasShowing = showing.some((entry) => over.includes(entry));
    waiting = waiting.filter((entry) => !over.includes(entry));
    showing = showing.filter((entry) => !over.includes(entry));
    if (wasShowing && showing.length === 0) showNext();
    else draw();
  }

  return {
    /** Resolves to true once the notice needs no more showing, and to false after `handBack`. */
    show: (notice, isStillNews) =>
      new Promise((resolve) => {
        waiting.push({ notice, isStillNews, resolve });
        makeWaySoon();
      }),

    /** Takes down whatever is no longer news. */
    review: () => drop(({ isStillNews }) => !isStillNews(), true),

    /** Empties the queue and the screen, for when nobody is looking. */
    handBack: () => drop(() => true, false),
  };
}
