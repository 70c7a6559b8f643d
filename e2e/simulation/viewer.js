import { setTimeout as sleep } from 'node:timers/promises';
import axios, { AxiosError } from 'axios';
import { listedIn, withNewer } from '../../app/stores/meetups/sync/meetupCopies.js';
import { createInboxOverlay } from '../../app/stores/notifications/sync/inboxOverlay.js';
import { memoryStorage } from '../../app/testing/memoryStorage.js';
import { boxContains, venueOf } from '../../rules/distance.js';
import { isLive } from '../../rules/meetupStatus.js';
import { startLivePhone } from './livePhone.js';

// The app's own waits, shortened so that a run takes seconds.
const TIMING = { firstMs: 20, longestMs: 200 };
const SOCKET_OPTIONS = { reconnectionDelay: 20, reconnectionDelayMax: 100 };

const PORTAL_PAGE = '<html>Sign in to use this Wi-Fi</html>';
const BARE_502 = { status: 502, data: 'Bad Gateway' };

const send = axios.getAdapter('http');

/** Real requests, whose answers `weather` may delay, lose or replace. */
const adapterUnder = (weather) => async (config) => {
  const fault = weather.fault();
  if (fault === '502') throw new AxiosError('', undefined, config, null, { ...BARE_502 });
  if (fault === 'portal') return { status: 200, data: PORTAL_PAGE, headers: {}, config };
  const response = await send(config).finally(() => sleep(weather.delayMs()));
  if (fault === 'lost') throw new AxiosError('', AxiosError.ERR_NETWORK, config);
  return response;
};

const byId = (meetups) => Object.fromEntries(meetups.map((meetup) => [meetup.id, meetup]));

const updatesOf = (overlay, page) =>
  page?.items && { items: byId(overlay.itemsOf([page])), agenda: page.agenda };

/** A member with Home, My meetups and Updates open, and perhaps a detail and a profile. */
export function startViewer(server, person, { areas, weather }) {
  const [cache, storage] = [memoryStorage(), memoryStorage()];
  const open = { meetupId: null, userId: null };
  const closers = {};
  let phone;
  let inbox;

  function showDetail() {
    closers.detail?.();
    const { meetupId } = open;
    phone.watched.setState({ meetupId });
    closers.detail = meetupId && phone.show(['meetup', meetupId], `/meetups/${meetupId}`);
  }

  function showProfile() {
    closers.profile?.();
    const { userId } = open;
    phone.watched.setState({ userId });
    closers.profile = userId && phone.show(['user', userId], `/users/${userId}`);
  }

  const resetInbox = () => (inbox = createInboxOverlay());

  function launch() {
    resetInbox();
    phone = startLivePhone(server.url, person.token, {
      areas,
      cache,
      storage,
      inbox: { hear: (notification) => inbox.hear(notification), reset: resetInbox },
      now: server.clock.now,
      timing: TIMING,
      socketOptions: SOCKET_OPTIONS,
      httpOptions: { adapter: adapterUnder(weather) },
    });
    phone.show(['me'], '/me');
    const { get } = phone;
    phone.show(['myMeetups'], async () => ({ pages: [await get('/me/meetups')] }));
    phone.show(['notifications'], async () => {
      const heardSince = inbox.follow();
      return { ...(await get('/notifications')), heardSince };
    });
    showDetail();
    showProfile();
  }
  launch();

  const shown = (queryKey) => {
    const { data, error } = phone.queryClient.getQueryState(queryKey);
    return error ? error.code : data;
  };
  const newest = (held) =>
    held?.id ? withNewer(held, phone.copies.store.getState().records.get(held.id)?.meetup) : held;

  async function fetchOrRefusal(path) {
    const { body } = await person.request('GET', `/api${path}`);
    return body.error?.code ?? body;
  }

  async function fetchList(area) {
    const items = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await person.get(`/api/meetups?area=${area}${cursor && `&cursor=${cursor}`}`);
      items.push(...page.items);
      cursor = page.next;
    }
    return byId(items);
  }

  function shownList(area) {
    const { box, knownUntil } = phone.lists.getState()[area] ?? {};
    if (knownUntil !== Infinity) return 'loading';
    const isShown = (one) => boxContains(box, venueOf(one)) && isLive(one, server.clock.now());
    return byId(listedIn(phone.copies.store.getState().records).filter(isShown));
  }

  return {
    person,
    stop: () => phone.stop(),
    dropConnection: () => phone.socket.io.engine?.close(),
    resume: () => phone.live.resume(),
    reopenUpdates: () => phone.refresher.refresh(['notifications']),
    leave: () => phone.socket.disconnect(),
    comeBack: () => phone.socket.connect(),

    relaunch() {
      phone.stop();
      launch();
    },

    walkTo(nextAreas) {
      areas = nextAreas;
      phone.watched.setState({ areas });
    },

    openDetail(meetupId) {
      open.meetupId = meetupId;
      showDetail();
    },

    openProfile(userId) {
      open.userId = userId;
      showProfile();
    },

    screens: () => ({
      home: areas.map(shownList),
      me: shown(['me']),
      updates: updatesOf(inbox, shown(['notifications'])),
      mine: shown(['myMeetups'])?.pages?.[0].items.map(newest),
      detail: open.meetupId && newest(shown(['meetup', open.meetupId])),
      profile: open.userId && shown(['user', open.userId]),
    }),

    fetchScreens: async () => ({
      home: await Promise.all(areas.map(fetchList)),
      me: await fetchOrRefusal('/me'),
      updates: updatesOf(createInboxOverlay(), await fetchOrRefusal('/notifications')),
      mine: (await fetchOrRefusal('/me/meetups')).items,
      detail: open.meetupId && (await fetchOrRefusal(`/meetups/${open.meetupId}`)),
      profile: open.userId && (await fetchOrRefusal(`/users/${open.userId}`)),
    }),
  };
}
