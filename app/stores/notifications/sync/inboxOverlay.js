import { topicOf } from '../../../../rules/notifications.js';

/** What has happened in the inbox while an answer may have been under way, to lay over that answer. */
export function createInboxOverlay() {
  let heard = [];
  let heardCount = 0;
  const readIds = new Set();
  const withdrawnIds = new Set();

  return {
    /** A first page notes this, as `heardBefore`, when it is asked for. */
    mark: () => heardCount,
    hear(notification) {
      const others = heard.filter((one) => topicOf(one.notification) !== topicOf(notification));
      heard = [{ notification, position: ++heardCount }, ...others];
    },
    read: (ids) => ids.forEach((id) => readIds.add(id)),
    withdraw: (id) => withdrawnIds.add(id),

    /** The latest notification of each topic, newest first. */
    itemsOf(pages) {
      heard = heard.filter(({ position }) => position > (pages[0]?.heardBefore ?? 0));
      const live = heard.map(({ notification }) => notification);
      const latest = new Map();
      for (const one of [...live, ...pages.flatMap((page) => page.items)]) {
        if (withdrawnIds.has(one.id) || latest.has(topicOf(one))) continue;
        latest.set(topicOf(one), readIds.has(one.id) ? { ...one, read: true } : one);
      }
      return [...latest.values()];
    },
  };
}
