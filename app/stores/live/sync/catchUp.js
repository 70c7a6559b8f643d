import { createRetry, isTemporary } from '../../../api/retry.js';
import { createEpochCheck } from './epoch.js';
import { ME } from './staleQueries.js';

const SOCKET_WAIT_MS = 2000;
const RECONNECTION_WAIT_MS = 20_000;

const failureOf = (task) => task.then(() => undefined).catch((error) => error);

/**
 * The one routine that brings the phone up to date after it may have missed events:
 *
 * 1. Subscribe, so that no change falls between an answer and the socket.
 * 2. Send the outbox.
 * 3. Refresh the queries on screen, the chats, and in one request the account and the lists.
 * 4. Register the device, once for each connection.
 *
 * A new run aborts the one under way, and inherits what was still pending.
 */
export function createCatchUp(needs, { watching, feeds }) {
  const { socket, api, chat, inbox, queryClient, refresher, copies, connection, now } = needs;
  const pending = { account: false, queries: false, chats: true, device: false };
  const retry = createRetry(runAgain, needs.timing);
  const checkEpoch = createEpochCheck(needs.storage, dropCaches);
  let running = null;
  let socketWait = null;
  let stopped = false;

  /** Resolves to what went wrong, if anything did. */
  async function steps(signal) {
    const unwatched = socket.connected ? await watching.renew() : { code: 'network' };
    if (signal.aborted) return undefined;
    chat.sendOutbox();
    // A server that is too busy to subscribe would have to answer all the rest twice.
    if (unwatched?.retryAfterS) return unwatched;

    const { queries, chats } = pending;
    Object.assign(pending, { queries: false, chats: false });
    if (queries) refresher.refreshAll();
    const [failure] = await Promise.all([
      refreshLists(signal, !unwatched),
      chats && chat.refresh(),
    ]);
    if (signal.aborted) return undefined;
    // Only once the epoch is checked: a position from before a restore would cover other messages.
    if (!pending.account) chat.sendReads();
    if (unwatched && socket.connected) markAllPending();
    return failure ?? unwatched ?? registerDevice();
  }

  async function refreshLists(signal, isWatched) {
    const stale = feeds.all().filter((feed) => !feed.isFollowed);
    await Promise.all(stale.map((feed) => feed.idle()));
    if (signal.aborted) return undefined;
    const unequal = await failureOf(compare(stale, signal));
    if (signal.aborted) return undefined;
    const unfilled = await Promise.all(feeds.all().map((feed) => failureOf(feed.fill())));
    if (signal.aborted) return undefined;
    stale.forEach((feed) => (feed.isFollowed = isWatched && !unequal));
    copies.forgetEnded(now());
    return unequal ?? unfilled.find(Boolean);
  }

  async function compare(stale, signal) {
    const asked = stale.map((feed) => feed.startComparing()).filter(Boolean);
    if (!pending.account && asked.length === 0) return;
    const [meBefore, sentAt] = [queryClient.getQueryData(ME), Date.now()];
    try {
      const digests = asked.map(({ digest }) => digest);
      const { config, me, areas } = await api.catchUp(digests, signal);
      needs.onConfig(config, sentAt);
      await checkEpoch(config.epoch);
      if (signal.aborted) return;
      keepAccount(me, meBefore);
      asked.forEach(({ accept }, index) => accept(areas[index]));
      pending.account = false;
    } catch (error) {
      if (!signal.aborted) asked.forEach(({ fail }) => fail(error));
      throw error;
    }
  }

  /** The account has no version, so a fetch that overlapped may be the older one or the newer. */
  function keepAccount(me, before) {
    const { data, fetchStatus } = queryClient.getQueryState(ME) ?? {};
    if (data === before && fetchStatus !== 'fetching') queryClient.setQueryData(ME, me);
    else if (JSON.stringify(data) !== JSON.stringify(me)) refresher.refresh(ME);
  }

  async function registerDevice() {
    if (!pending.device) return undefined;
    pending.device = false;
    const failure = await failureOf(needs.registerDevice());
    if (!isTemporary(failure)) return undefined;
    pending.device = true;
    return failure;
  }

  /** Drops all that came from the server. Drafts, the outbox and the token stay. */
  async function dropCaches() {
    inbox.reset();
    refresher.resetAll();
    await Promise.all([feeds.reset(), chat.reset()]);
    if (!stopped) everything();
  }

  function markAllPending() {
    Object.assign(pending, { account: true, queries: true, chats: true });
    feeds.unfollow();
  }

  function halt() {
    clearTimeout(socketWait);
    running?.abort();
  }

  async function run() {
    halt();
    running = new AbortController();
    const { signal } = running;
    const failure = await steps(signal);
    if (signal.aborted) return;
    if (failure) retry.later(failure);
    else if (!pending.chats) retry.reset();
  }

  // Without the socket nothing is announced, so the retries are all that keeps the screens current.
  function runAgain() {
    if (!socket.connected) markAllPending();
    if (connection.isOnline()) run();
  }

  /** Connecting starts a run. This is for a socket that is slow, or blocked on this network. */
  function awaitSocket(ms) {
    halt();
    retry.reset();
    socketWait = setTimeout(runAgain, ms);
  }

  function runWithSocket() {
    if (socket.connected) return run();
    // A screen with nothing to show does not wait for the socket.
    feeds.all().forEach((feed) => feed.fill().catch(() => {}));
    chat.fill();
    awaitSocket(SOCKET_WAIT_MS);
  }

  /** After a connection, a resume or a `resync`. */
  function everything() {
    retry.reset();
    markAllPending();
    return runWithSocket();
  }

  const retryLater = (error) => stopped || retry.later(error);
  chat.onFailure((error) => {
    pending.chats = true;
    retryLater(error);
  });

  return {
    everything,
    retryLater,

    /** After a change of what is watched. */
    whatIsNew: runWithSocket,

    /** When the member asks. */
    lists() {
      feeds.unfollow();
      return run();
    },

    hearConnect() {
      pending.device = true;
      everything();
    },
    hearDisconnect: () => awaitSocket(RECONNECTION_WAIT_MS),

    stop() {
      stopped = true;
      halt();
      retry.reset();
    },
  };
}
