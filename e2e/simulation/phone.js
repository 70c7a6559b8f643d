import { randomUUID } from 'node:crypto';
import { createLiveApi } from '../../app/api/live.js';
import { createChatSync } from '../../app/stores/chat/sync/chatSync.js';
import { startLiveLayer } from '../../app/testing/liveLayer.js';
import { memoryPhotoFiles } from '../../app/testing/memoryPhotoFiles.js';
import { memoryStorage } from '../../app/testing/memoryStorage.js';
import { CLEAR_SIGNAL, connectThrough, requestThrough } from './network.js';

// The app's own waits, shortened so that a run takes seconds.
const TIMING = {
  failAfterMs: 3000,
  ackTimeoutMs: 400,
  retryMs: 50,
  refetchEveryMs: 100,
  checkEveryMs: 1500,
  saveEveryMs: 200,
};
const RETRY_TIMING = { firstMs: 50, longestMs: 1500 };

/**
 * The app's real chat sync and live layer on a real socket, and a record of what its user did and saw.
 * It dials `urls` in turn, as a load balancer would choose among nodes.
 */
export async function startPhone(person, urls, options = {}) {
  const { signal = CLEAR_SIGNAL, blockedIds = [], hearsEvents = true, timing } = options;
  let dialCount = 0;
  let url;
  let storage = memoryStorage();
  let photoFiles = memoryPhotoFiles();
  let socket;
  let layer;
  const nextUrl = () => (url = urls[dialCount++ % urls.length]);

  function noteTap(meetupId, refusal) {
    if (refusal) return false;
    const entry = phone.state().outbox[meetupId].at(-1);
    phone.taps.set(entry.clientId, { ...entry });
    return true;
  }

  const phone = {
    person,
    blockedIds,
    sync: null,
    /** Each entry that the user put in the outbox, with `everFailed` or `abandoned` once that is so. */
    taps: new Map(),
    acks: [],
    heard: [],
    requests: [],
    bugs: [],
    state: () => phone.sync.store.getState(),
    waiting: () => Object.values(phone.state().outbox).flat(),
    url: () => url,
    keptFiles: () => [...photoFiles.files.keys()],
    isConnected: () => socket.connected,
    dropConnection: () => socket.drop(),

    send: (meetupId, ...what) => noteTap(meetupId, phone.sync.send(meetupId, ...what)),
    sendPhoto: (meetupId, ...what) => noteTap(meetupId, phone.sync.sendPhoto(meetupId, ...what)),

    retryFailed() {
      phone.waiting().forEach(({ meetupId, clientId }) => phone.sync.retry(meetupId, clientId));
    },

    stop() {
      phone.sync.stop();
      layer.stop();
    },

    /** A kill: the next run has only what was on disk at this instant. */
    async restart() {
      storage = memoryStorage(new Map(storage.rows));
      photoFiles = memoryPhotoFiles(new Map(photoFiles.files));
      phone.stop();
      await launch();
    },
  };

  function noteOutbox({ outbox, gone }, before) {
    if (outbox === before.outbox) return;
    for (const { clientId, delivery } of Object.values(outbox).flat()) {
      const tap = phone.taps.get(clientId);
      if (tap && delivery === 'failed') tap.everFailed = true;
    }
    // Losing a seat empties that room's outbox.
    for (const { meetupId, clientId } of Object.values(before.outbox).flat()) {
      if (gone[meetupId]) phone.taps.get(clientId).abandoned = true;
    }
  }

  function launch() {
    socket = connectThrough(signal, nextUrl, person.token, {
      hearsEvents,
      onAck: (message) => phone.acks.push(message),
      onEvent: (event, payload) => payload?.changeSeq && phone.heard.push(payload),
    });
    const http = requestThrough(
      signal,
      () => url,
      person.token,
      (path) => phone.requests.push(path)
    );
    phone.sync = createChatSync({
      userId: person.id,
      socket,
      http,
      storage,
      photoFiles,
      now: Date.now,
      newId: randomUUID,
      isBlocked: (id) => blockedIds.includes(id),
      warn: (error) => phone.bugs.push(error),
      onStalled: phone.dropConnection,
      timing: { ...TIMING, ...timing },
    });
    phone.sync.store.subscribe(noteOutbox);
    const api = createLiveApi(http, socket);
    layer = startLiveLayer({ socket, api, chat: phone.sync, storage, timing: RETRY_TIMING });
    return phone.sync.start();
  }

  await launch();
  return phone;
}
