import { BLANK_MESSAGE } from '../../rules/chat.js';

const FORMAT = 3;

const completed = (message) => message && { ...BLANK_MESSAGE, ...message };
const completedChat = (chat) => ({
  ...chat,
  lastMessage: completed(chat.lastMessage),
  proposals: chat.proposals.map(completed),
});
const isShown = ({ status }) => status !== 'hidden';

/** By a row's key. Each can run twice, since the app may be killed halfway. */
const UPGRADES = [
  // 0.1.0 stored the blocks apart.
  [/^me$/, async (me, { get }) => me && { blockedIds: (await get('blockedIds')) ?? [], ...me }],
  // 0.1.0's messages lack the fields for replies, reactions and taking back.
  [/^chat:list$/, (chats) => chats.map(completedChat)],
  [/^chat:history:/, (history) => ({ ...history, messages: history.messages.map(completed) })],
  // 0.1.0 kept hidden meetups in a list, and 0.2.0 had another name for its bounding box.
  [
    /^shelf:meetups:/,
    ({ reach, ...list }) => ({ box: reach, ...list, items: list.items.filter(isShown) }),
  ],
];

async function migrate(storage) {
  if ((await storage.get('format')) >= FORMAT) return;
  const keys = await storage.keys();
  for (const [pattern, upgrade] of UPGRADES) {
    for (const key of keys.filter((one) => pattern.test(one))) {
      const rewrite = async () => storage.set(key, await upgrade(await storage.get(key), storage));
      // All of these can be downloaded again.
      await rewrite().catch(() => storage.remove(key));
    }
  }
  // Nothing says which database they came from, so the first catch-up replaces them.
  if (keys.includes('me')) await storage.set('epoch', 'unknown');
  await storage.set('format', FORMAT);
}

/** Brings what an earlier release stored for an account up to date. Never rejects. */
export const migrateStorage = (storage) => migrate(storage).catch(() => {});
