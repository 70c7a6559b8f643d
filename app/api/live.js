// Longer than a busy server keeps an event waiting.
const WATCH_TIMEOUT_MS = 10_000;
export const MEETUPS_PER_PAGE = 500;

/** The calls that keep the screens current, on an axios instance and a socket. */
export const createLiveApi = (http, socket) => ({
  /** One page of the meetups within 3 km of a dong's bounds, and the bounding `box` of that ground. */
  async fetchAreaPage(area, cursor) {
    const params = { area, limit: MEETUPS_PER_PAGE, cursor };
    const { data, headers } = await http.get('/meetups', { params });
    return { ...data, box: JSON.parse(headers['list-reach'] ?? null) };
  },

  /** The server's settings, the account, and where it disagrees with the digests in `areas`. */
  async catchUp(areas, signal) {
    const { data } = await http.post('/catch-up', { areas }, { signal });
    return { ...data, areas: data.areas.map(({ reach, ...area }) => ({ ...area, box: reach })) };
  },

  /** Replaces one of the socket's subscriptions. Resolves to why that failed, or to undefined. */
  async watch(event, payload) {
    const noAnswer = { error: { code: 'network' } };
    if (!socket.connected) return noAnswer.error;
    const asking = socket.timeout(WATCH_TIMEOUT_MS).emitWithAck(event, payload);
    return (await asking.catch(() => noAnswer)).error;
  },
});
