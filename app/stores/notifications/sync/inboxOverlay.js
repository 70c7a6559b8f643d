import { topicOf } from '../../../../rules/notifications.js';
import { createEventLog } from '../../../utils/lateReplies.js';

/** What has happened in the inbox while an answer may have been under way, to lay over that answer. */
export function createInboxOverlay() {
  const log = createEventLog();
  let heardSince = log.follow();
  const readIds = new Set();
  const withdrawnIds = new Set();

  return {
    /** A page keeps what this returns, as its `heardSince`. */
    follow: log.follow,
    hear: log.record,
    read: (ids) => ids.forEach((id) => readIds.add(id)),
    withdraw: (id) => withdrawnIds.add(id),

    /** The latest notification of each topic, newest first. */
    itemsOf(pages) {
      heardSince = pages[0]?.heardSince ?? heardSince;
      const latest = new Map();
      for (const one of [...heardSince().reverse(), ...pages.flatMap((page) => page.items)]) {
        if (withdrawnIds.has(one.id) || latest.has(topicOf(one))) continue;
        latest.set(topicOf(one), readIds.has(one.id) ? { ...one, read: true } : one);
      }
      return [...latest.values()];
    },
  };
}
