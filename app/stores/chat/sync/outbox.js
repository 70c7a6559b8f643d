import { PHOTO_LIMITS } from '../../../../rules/chat.js';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { cleanText, textFault } from '../../../../rules/text.js';
import { toMs } from '../../../../rules/time.js';
import { isTemporary, retryDelayMs } from '../../../api/retry.js';
import { roomMap } from './state.js';
import { createUploads } from './uploads.js';

const MAX_OUTBOX_CHARS = 150_000;
const MAX_UNANSWERED_SENDS = 2;
const KINDS = ['text', 'photo'];

// These say nothing against the message itself, so it waits and goes again.
const isPassing = (error) =>
  isTemporary(error) || ['session_expired', 'aborted'].includes(error.code);

const laneOf = ({ meetupId, kind }) => `${meetupId} ${kind}`;
const isPhoto = ({ kind }) => kind === 'photo';
const isSending = ({ delivery }) => delivery === 'sending';

/**
 * Keeps `state.outbox`. A room has a lane for texts and one for photos, so that no upload holds up
 * a text. Each lane sends one message at a time, which holds its order through any number of
 * repeats. `save()` writes the outbox to disk; `onStored(message)` gets each acknowledgement.
 */
export function createOutbox(context, { save, onStored }) {
  const { store, socket, events, userId, now, newId, timing, timers, signal, onStalled } = context;
  const outbox = roomMap(store, 'outbox');
  const uploads = createUploads(context);
  const unsaved = new Set();
  const refusalCounts = new WeakMap();
  // By lane: the `entry` that awaits its acknowledgement or its next try, and a photo's `upload`.
  const underWay = new Map();
  // By lane: when an upload last got further. Photos fail only once they stop moving.
  const progressedAt = new Map();
  let limitedUntil = 0;
  let unanswered = 0;

  const allEntries = () => Object.values(outbox.all()).flat();
  const entriesOf = (meetupId) => outbox.get(meetupId) ?? [];
  const sendingIn = ({ meetupId, kind }) =>
    entriesOf(meetupId).filter((entry) => entry.kind === kind && isSending(entry));
  const find = ({ meetupId, clientId }) =>
    entriesOf(meetupId).find((entry) => entry.clientId === clientId);
  const without = (entry) => entriesOf(entry.meetupId).filter((one) => one !== entry);

  function write(meetupId, entries) {
    outbox.set(meetupId, entries.length > 0 ? entries : undefined);
    return save();
  }

  function halt(entry) {
    timers.clear(`resend ${entry.clientId}`);
    const current = underWay.get(laneOf(entry));
    if (current?.entry !== entry) return;
    underWay.delete(laneOf(entry));
    current.upload?.abort();
  }

  function release(entry) {
    halt(entry);
    sendNext(entry);
  }

  function finish(entry, entries) {
    timers.clear(`fail ${entry.clientId}`);
    write(entry.meetupId, entries);
    release(entry);
  }

  function remove(entry, { isStored = false, entries = without(entry) } = {}) {
    finish(entry, entries);
    // Once the outbox on disk no longer names the file.
    if (isPhoto(entry)) uploads.drop(entry.clientId, { isStored, saved: save() });
  }

  function fail(entry, errorCode) {
    const failed = { ...entry, delivery: 'failed', errorCode };
    finish(
      entry,
      entriesOf(entry.meetupId).map((one) => (one === entry ? failed : one))
    );
  }

  // No timeout is given to Socket.IO, which would drop a late acknowledgement.
  function hearAck(entry, { error, ...message }) {
    if (signal.aborted) return;
    if (!error) return onStored(message);
    if (find(entry) !== entry) return;
    if (!isPassing(error)) return fail(entry, error.code);
    const refusals = refusalCounts.get(entry) ?? 0;
    refusalCounts.set(entry, refusals + 1);
    const pace = { firstMs: timing.retryMs, longestMs: timing.ackTimeoutMs / 2 };
    timers.set(`resend ${entry.clientId}`, retryDelayMs(refusals, error, pace), () =>
      release(entry)
    );
    if (isPhoto(entry)) return;
    if (error.code === 'rate_limited') limitedUntil = now() + error.retryAfterS * 1000;
    // A socket keeps the token that it connected with, even after that was renewed.
    if (error.code === 'session_expired') onStalled?.();
  }

  // After a change of network, a dead socket looks connected for longer than a message waits.
  function giveUpOnAck(entry) {
    unanswered += 1;
    if (unanswered === MAX_UNANSWERED_SENDS) onStalled?.();
    release(entry);
  }

  function emitText(entry) {
    underWay.set(laneOf(entry), { entry });
    timers.set(`resend ${entry.clientId}`, timing.ackTimeoutMs, () => giveUpOnAck(entry));
    events.send(entry, (ack) => {
      unanswered = 0;
      hearAck(entry, ack);
    });
  }

  async function uploadPhoto(entry) {
    const upload = new AbortController();
    underWay.set(laneOf(entry), { entry, upload });
    const ack = await uploads.upload(entry, {
      signal: upload.signal,
      onProgress() {
        progressedAt.set(laneOf(entry), now());
        sendingIn(entry).forEach(startDeadline);
      },
    });
    if (!upload.signal.aborted) hearAck(entry, ack);
  }

  const timeLeft = (entry) =>
    Math.max(toMs(entry.sentAt), progressedAt.get(laneOf(entry)) ?? 0) + timing.failAfterMs - now();

  function sendNext({ meetupId, kind }) {
    const [entry] = sendingIn({ meetupId, kind });
    if (!entry || unsaved.has(entry) || underWay.has(laneOf(entry))) return;
    // Timers stand still while the app is suspended, so the deadline is checked here too.
    if (timeLeft(entry) <= 0) return fail(entry, null);
    if (!socket.connected || signal.aborted) return;
    if (isPhoto(entry)) uploadPhoto(entry);
    else emitText(entry);
  }

  const startDeadline = (entry) =>
    timers.set(`fail ${entry.clientId}`, Math.min(timeLeft(entry), timing.failAfterMs), () =>
      fail(entry, null)
    );

  /** It is sent once it is on disk, with its `file` if it has one. */
  async function queue(message, entriesBefore, file) {
    const sentAt = new Date(now()).toISOString();
    const entry = { ...message, sentAt, delivery: 'sending', errorCode: null };
    unsaved.add(entry);
    startDeadline(entry);
    await Promise.all([write(entry.meetupId, [...entriesBefore, entry]), file]);
    unsaved.delete(entry);
    sendNext(entry);
  }

  const draft = (meetupId, fields) => ({
    meetupId,
    clientId: newId(),
    senderId: userId,
    ...fields,
  });

  function sendAll() {
    for (const meetupId of Object.keys(outbox.all())) {
      KINDS.forEach((kind) => sendNext({ meetupId, kind }));
    }
  }

  const haltAll = () => [...underWay.values()].forEach(({ entry }) => halt(entry));

  return {
    sendAll,
    stop: haltAll,

    /** Takes up what an earlier run of the app left. */
    resume() {
      allEntries().filter(isSending).forEach(startDeadline);
      sendAll();
      uploads.restore((name) => allEntries().some(({ clientId }) => clientId === name));
    },

    hearDisconnect() {
      haltAll();
      unanswered = 0;
      // Socket.IO would send these on reconnecting, even if they have failed by then.
      socket.sendBuffer = socket.sendBuffer.filter(({ data }) => data[0] !== 'message:send');
    },

    /** However a stored message reaches the phone, it is no longer waiting or failed. */
    settle(message) {
      const entry = message.senderId === userId && find(message);
      if (entry) remove(entry, { isStored: true });
    },

    send(meetupId, typed, { replyToId } = {}) {
      const text = cleanText(typed);
      const refusal =
        textFault(text, TEXT_LENGTH.message) ??
        (now() < limitedUntil ? 'rate_limited' : null) ??
        (JSON.stringify(outbox.all()).length > MAX_OUTBOX_CHARS ? 'outbox_full' : null);
      if (refusal) return refusal;
      queue(draft(meetupId, { kind: 'text', text, replyToId }), entriesOf(meetupId));
      return null;
    },

    sendPhoto(meetupId, photo, { replyToId } = {}) {
      if (entriesOf(meetupId).filter(isPhoto).length >= PHOTO_LIMITS.waiting) return 'outbox_full';
      const data = { width: photo.width, height: photo.height };
      const message = draft(meetupId, { kind: 'photo', text: '', data, replyToId });
      queue(message, entriesOf(meetupId), uploads.keep(message.clientId, photo));
      return null;
    },

    retry(meetupId, clientId) {
      const entry = find({ meetupId, clientId });
      if (entry?.delivery !== 'failed') return;
      if (isPhoto(entry)) uploads.rewind(clientId);
      // A restore can lose the message that it answers, and it then goes without the quote.
      const replyToId = entry.errorCode === 'message_not_found' ? undefined : entry.replyToId;
      queue({ ...entry, replyToId }, without(entry));
    },

    discard(meetupId, clientId) {
      const entry = find({ meetupId, clientId });
      if (entry?.delivery === 'failed') remove(entry);
    },

    forget: (meetupId) => entriesOf(meetupId).forEach((entry) => remove(entry, { entries: [] })),
  };
}
