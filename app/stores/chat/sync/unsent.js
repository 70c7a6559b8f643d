import { once, throttle } from 'es-toolkit/function';
import { DAY_MS, toMs } from '../../../../rules/time.js';
import { createTaskQueue } from './taskQueue.js';

// One row holds them all, so that a send turns a draft into a message in a single write.
const KEY = 'chat:unsent';
const NOTHING = { messages: [], drafts: {}, replies: {} };
const MAX_DRAFTS = 20;
const MAX_DRAFT_CHARS = 20_000;
// By then its room has closed.
const MESSAGE_LIFETIME_MS = 14 * DAY_MS;

const idsOf = (messages) => new Set(messages.map(({ clientId }) => clientId));

// A second browser tab shares the row. So a write applies to what is `stored` only what this tab
// changed between `before` and `after`.

function mergeMessages(stored, before, after) {
  const [storedIds, knownIds] = [idsOf(stored), idsOf([...before, ...after])];
  return [
    ...stored.filter(({ clientId }) => !knownIds.has(clientId)),
    ...after.filter((message) => storedIds.has(message.clientId) || !before.includes(message)),
  ];
}

function mergeDrafts(stored, before, after) {
  const isChanged = ([meetupId]) => before[meetupId] !== after[meetupId];
  const drafts = [
    ...Object.entries(stored).filter((draft) => !isChanged(draft)),
    ...Object.entries(after).filter(isChanged),
  ];
  return Object.fromEntries(
    drafts.slice(-MAX_DRAFTS).map(([meetupId, text]) => [meetupId, text.slice(0, MAX_DRAFT_CHARS)])
  );
}

/** Keeps `state.outbox`, `drafts` and `replies` on disk. Unlike the cache, they exist nowhere else. */
export function createUnsent({ store, storage, now, signal, timing, warn }) {
  const enqueue = createTaskQueue({ onError: warn });
  const readRow = async () => ({ ...NOTHING, ...(await storage.get(KEY)) });
  let written = NOTHING;

  async function read() {
    written = await readRow();
    const state = store.getState();
    const recent = written.messages.filter(
      ({ sentAt }) => toMs(sentAt) > now() - MESSAGE_LIFETIME_MS
    );
    const outbox = {};
    for (const message of [...recent, ...Object.values(state.outbox).flat()]) {
      (outbox[message.meetupId] ??= []).push(message);
    }
    store.setState({
      outbox,
      drafts: { ...written.drafts, ...state.drafts },
      replies: { ...written.replies, ...state.replies },
    });
  }

  const load = once(() => read().catch(warn));

  async function write() {
    await load();
    const stored = await readRow();
    const { outbox, drafts, replies } = store.getState();
    const messages = Object.values(outbox).flat();
    await storage.set(KEY, {
      messages: mergeMessages(stored.messages, written.messages, messages),
      drafts: mergeDrafts(stored.drafts, written.drafts, drafts),
      replies: mergeDrafts(stored.replies, written.replies, replies),
    });
    written = { messages, drafts, replies };
  }

  const save = () => enqueue(KEY, write);
  const saveSoon = throttle(save, timing.saveEveryMs / 4, { edges: ['trailing'], signal });

  store.subscribe(({ drafts, replies }, before) => {
    if (drafts !== before.drafts || replies !== before.replies) saveSoon();
  });

  return { load, save };
}
