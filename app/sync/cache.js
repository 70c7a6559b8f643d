import { DAY_MS, toMs } from '../../rules/time.js';
import { KEPT_WHILE_CLOSED } from './histories.js';
import { keepingNewest } from './historyUpdates.js';
import { createTaskQueue } from './taskQueue.js';

// Android's AsyncStorage holds 2 MB a row and 6 MB in all. A character takes up to 3 bytes.
const MAX_CHATS = 20;
const MAX_HISTORIES = 10;
const MAX_HISTORY_CHARS = 80_000;
const MAX_DRAFT_CHARS = 20_000;
// By then its room has closed.
const OUTBOX_LIFETIME_MS = 14 * DAY_MS;

const [CHATS, DRAFTS, OUTBOX, HISTORY] = ['list', 'drafts', 'outbox', 'history:'].map(
  (name) => `chat:${name}`
);

const latestChats = (chats) =>
  Object.values(chats)
    .sort((a, b) => toMs(b.liveUntil) - toMs(a.liveUntil))
    .slice(0, MAX_CHATS);

function boundedHistory(history, count = KEPT_WHILE_CLOSED) {
  const kept = { ...keepingNewest(history, count), loadingOlder: false, ahead: [] };
  const fits = count === 1 || JSON.stringify(kept).length <= MAX_HISTORY_CHARS;
  return fits ? kept : boundedHistory(history, Math.floor(count * 0.7));
}

const boundedDrafts = (drafts) =>
  Object.fromEntries(
    Object.entries(drafts)
      .slice(-MAX_CHATS)
      .map(([meetupId, text]) => [meetupId, text.slice(0, MAX_DRAFT_CHARS)])
  );

/** By key: the part of the state that belongs there, and how to cut it to size. */
function partsOf({ chats, histories, drafts, listStatus }) {
  const parts = new Map([[DRAFTS, [drafts, boundedDrafts]]]);
  if (listStatus === 'ready') parts.set(CHATS, [chats, latestChats]);
  latestChats(chats)
    .filter(({ meetupId }) => histories[meetupId]?.status === 'ready')
    .slice(0, MAX_HISTORIES)
    .forEach(({ meetupId }) =>
      parts.set(HISTORY + meetupId, [histories[meetupId], boundedHistory])
    );
  return parts;
}

/** Writes the state to storage a little after it changes, and only the parts that did. */
export function createCache({ store, storage, now, timers, timing, warn }) {
  const enqueue = createTaskQueue({ onError: warn });
  // Its own queue, so that a send waits behind no history.
  const enqueueOutbox = createTaskQueue({ onError: warn });
  const written = new Map();
  let loading;

  async function read() {
    const keys = (await storage.keys()).filter((key) => key.startsWith(HISTORY));
    const [list, drafts, savedOutbox, ...saved] = await Promise.all(
      [CHATS, DRAFTS, OUTBOX, ...keys].map((key) => storage.get(key))
    );
    const state = store.getState();
    const outbox = { ...state.outbox };
    for (const [meetupId, entries] of Object.entries(savedOutbox ?? {})) {
      const isRecent = toMs(entries.at(-1).sentAt) > now() - OUTBOX_LIFETIME_MS;
      if (isRecent) outbox[meetupId] = [...entries, ...(outbox[meetupId] ?? [])];
    }
    const chats = Object.fromEntries((list ?? []).map((chat) => [chat.meetupId, chat]));
    const histories = { ...state.histories };
    keys.forEach((key, index) => {
      const meetupId = key.slice(HISTORY.length);
      written.set(key, saved[index]);
      if (saved[index] && chats[meetupId]) histories[meetupId] = saved[index];
    });
    const listStatus = list ? 'ready' : 'loading';
    store.setState({
      chats,
      listStatus,
      histories,
      outbox,
      drafts: { ...drafts, ...state.drafts },
    });
  }

  const load = () => (loading ??= read().catch(warn));

  async function writeChanges(isWanted) {
    await load();
    const parts = partsOf(store.getState());
    for (const key of [...written.keys()].filter((one) => !parts.has(one))) {
      await storage.remove(key);
      written.delete(key);
    }
    for (const [key, [part, bound]] of parts) {
      if (written.get(key) === part || !isWanted(key)) continue;
      await storage.set(key, bound(part));
      written.set(key, part);
    }
  }

  const flush = () => enqueue('all', () => writeChanges(() => true));
  const saveDrafts = () => enqueue(DRAFTS, () => writeChanges((key) => key === DRAFTS));

  function soon(name, ms, save) {
    if (!timers.has(name)) timers.set(name, ms, save);
  }

  store.subscribe((state, before) => {
    if (state.drafts !== before.drafts) soon('save drafts', timing.saveEveryMs / 4, saveDrafts);
    if (state.chats !== before.chats || state.histories !== before.histories) {
      soon('save', timing.saveEveryMs, flush);
    }
  });

  return {
    load,
    flush,
    saveDrafts,
    saveOutbox: () =>
      enqueueOutbox(OUTBOX, async () => {
        await load();
        await storage.set(OUTBOX, store.getState().outbox);
      }),
  };
}
