import { createRetry } from '../../../api/retry.js';

const ME = ['me'];
const SOCKET_WAIT_MS = 2000;
const RECONNECTION_WAIT_MS = 20_000;

/**
 * The one routine that brings the phone up to date after it may have missed events:
 *
 * 1. Subscribe, so that no change falls between an answer and the socket.
 * 2. In one request, read the server's settings and the account, and compare the lists. Beside it,
 *    whatever else is on screen is fetched again.
 * 3. Load the pages that are missing.
 *
 * A new run takes the place of one under way, and inherits what that one still owed.
 */
export function createCatchUp(needs, { watching, feeds }) {
  const { socket, api, queryClient, refresher, copies, now, isOnline, onConfig, timing } = needs;
  const owed = { account: false, queries: false };
  let running = null;
  let socketWait = null;
  let stopped = false;

  // Without the socket nothing is announced, so the retries are all that keeps the screens current.
  function runAgain() {
    if (!socket.connected) oweEverything();
    if (isOnline()) run();
  }
  const retry = createRetry(runAgain, timing);

  function oweEverything() {
    Object.assign(owed, { account: true, queries: true });
    feeds.all().forEach((feed) => (feed.isFollowed = false));
  }

  /** A fetch of the account that overlapped with this answer may be the older one, or the newer. */
  function keepAccount(me, before) {
    const { data, fetchStatus } = queryClient.getQueryState(ME) ?? {};
    if (data === before && fetchStatus !== 'fetching') queryClient.setQueryData(ME, me);
    else if (JSON.stringify(data) !== JSON.stringify(me)) refresher.refresh(ME);
  }

  async function compare(doubted, signal) {
    const askedAt = feeds.mark();
    const asked = doubted.map((feed) => [feed, feed.digest()]).filter(([, digest]) => digest);
    if (!owed.account && asked.length === 0) return;
    const [meBefore, sentAt] = [queryClient.getQueryData(ME), Date.now()];
    try {
      const digests = asked.map(([, digest]) => digest);
      const { config, me, areas } = await api.catchUp(digests, signal);
      onConfig(config, sentAt);
      keepAccount(me, meBefore);
      asked.forEach(([feed, digest], index) => feed.compared(digest, areas[index], askedAt));
      owed.account = false;
    } catch (error) {
      if (!signal.aborted) asked.forEach(([feed]) => feed.fail(error));
      throw error;
    }
  }

  /** Resolves to what went wrong, if anything did. */
  async function steps(signal) {
    const unwatched = socket.connected ? await watching.renew() : { code: 'network' };
    if (signal.aborted) return undefined;
    // A server that is too busy to subscribe would have to answer all this twice.
    if (unwatched?.retryAfterS) return unwatched;
    if (owed.queries) refresher.refreshAllBut(ME[0]);
    owed.queries = false;

    const doubted = feeds.all().filter((feed) => !feed.isFollowed);
    await Promise.all(doubted.map((feed) => feed.idle()));
    if (signal.aborted) return undefined;
    const failureOf = (task) => task.then(() => undefined).catch((error) => error);
    const unequal = await failureOf(compare(doubted, signal));
    if (signal.aborted) return undefined;

    const unfilled = await Promise.all(feeds.all().map((feed) => failureOf(feed.fill())));
    if (signal.aborted) return undefined;
    doubted.forEach((feed) => (feed.isFollowed = !unwatched && !unequal));
    copies.forgetEnded(now());
    if (unwatched && socket.connected) oweEverything();
    return unequal ?? unfilled.find(Boolean) ?? unwatched;
  }

  function halt() {
    clearTimeout(socketWait);
    running?.abort();
  }

  async function run() {
    halt();
    const mine = new AbortController();
    running = mine;
    const failure = await steps(mine.signal);
    if (mine.signal.aborted) return;
    if (failure) retry.later(failure);
    else retry.reset();
  }

  /** Connecting starts a run. This is for a socket that is slow, or blocked on this network. */
  function awaitSocket(ms) {
    halt();
    retry.reset();
    socketWait = setTimeout(runAgain, ms);
  }

  function runWithSocket() {
    if (socket.connected) return run();
    feeds.all().forEach((feed) => feed.fill().catch(() => {}));
    awaitSocket(SOCKET_WAIT_MS);
  }

  return {
    /** After a connection, a resume or a `resync`. */
    everything() {
      retry.reset();
      oweEverything();
      return runWithSocket();
    },

    /** After a change of what is watched. */
    whatIsNew: runWithSocket,

    /** When the member asks. */
    lists() {
      feeds.all().forEach((feed) => (feed.isFollowed = false));
      return run();
    },

    retryLater: (error) => stopped || retry.later(error),
    awaitSocket: () => awaitSocket(RECONNECTION_WAIT_MS),

    stop() {
      stopped = true;
      halt();
      retry.reset();
    },
  };
}
