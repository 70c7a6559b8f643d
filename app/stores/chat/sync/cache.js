import { once, throttle } from 'es-toolkit/function';
import { toMs } from '../../../../rules/time.js';
import { KEPT_WHILE_CLOSED } from './histories.js';
import { keepingNewest } from './historyUpdates.js';
import { createTaskQueue } from './taskQueue.js';

// Android's AsyncStorage holds 2 MB a row and 6 MB in all. A character takes up to 3 bytes.
const MAX_CHATS = 20;
const MAX_HISTORIES = 10;
const MAX_HISTORY_CHARS = 80_000;

const CHATS = 'chat:list';
const HISTORY = 'chat:history:';

const latestChats = (chats) =>
  Object.values(chats)
    .sort((a, b) => toMs(b.liveUntil) - toMs(a.liveUntil))
    .slice(0, MAX_CHATS);

function boundedHistory(history, count = KEPT_WHILE_CLOSED) {
  const kept = { ...keepingNewest(history, count), ahead: [] };
  const fits = count === 1 || JSON.stringify(kept).length <= MAX_HISTORY_CHARS;
  return fits ? kept : boundedHistory(history, Math.floor(count * 0.7));
}

/** By key: the part of the state that belongs there, and how to cut it to size. */
function partsOf({ chats, histories, listStatus }) {
  const parts = new Map();
  if (listStatus === 'ready') parts.set(CHATS, [chats, latestChats]);
  latestChats(chats)
    .filter(({ meetupId }) => histories[meetupId]?.status === 'ready')
    .slice(0, MAX_HISTORIES)
    .forEach(({ meetupId }) =>
      parts.set(HISTORY + meetupId, [histories[meetupId], boundedHistory])
    );
  return parts;
}

/** Writes the chats and histories to storage a little after they change, and only those that did. */
export function createCache({ store, storage, signal, timing, warn }) {
  const enqueue = createTaskQueue({ onError: warn });
  const written = new Map();

  async function read() {
    const keys = (await storage.keys()).filter((key) => key.startsWith(HISTORY));
    const [list, ...saved] = await Promise.all(
      [CHATS, ...keys].map((key) => storage.get(key).catch(() => null))
    );
    const chats = Object.fromEntries((list ?? []).map((chat) => [chat.meetupId, chat]));
    const histories = { ...store.getState().histories };
    keys.forEach((key, index) => {
      const meetupId = key.slice(HISTORY.length);
      const history = saved[index];
      written.set(key, history);
      if (history && chats[meetupId]) histories[meetupId] = history;
    });
    store.setState({ chats, listStatus: list ? 'ready' : 'loading', histories });
  }

  const load = once(() => read().catch(warn));

  async function writeChanges() {
    await load();
    const parts = partsOf(store.getState());
    for (const key of [...written.keys()].filter((one) => !parts.has(one))) {
      await storage.remove(key);
      written.delete(key);
    }
    for (const [key, [part, bound]] of parts) {
      if (written.get(key) === part) continue;
      await storage.set(key, bound(part));
      written.set(key, part);
    }
  }

  const save = () => enqueue('save', writeChanges);
  const saveSoon = throttle(save, timing.saveEveryMs, { edges: ['trailing'], signal });

  store.subscribe(({ chats, histories }, before) => {
    if (chats !== before.chats || histories !== before.histories) saveSoon();
  });

  return { load, save };
}
