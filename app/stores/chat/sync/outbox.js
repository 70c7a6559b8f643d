import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { cleanText, textFault } from '../../../../rules/text.js';
import { toMs } from '../../../../rules/time.js';
import { roomMap } from './state.js';

const MAX_OUTBOX_CHARS = 150_000;
const MAX_UNANSWERED_SENDS = 2;
// These say nothing against the message itself, so it waits and goes again.
const PASSING_REFUSALS = ['server_error', 'rate_limited', 'session_expired'];

/**
 * Keeps `state.outbox`. Each room sends one message at a time, which holds the order through any
 * number of repeats. `save()` writes the outbox to disk; `onStored(message)` gets each ack.
 */
export function createOutbox(context, { save, onStored }) {
  const { store, socket, userId, now, newId, timing, timers, isStopped, onStalled } = context;
  const outbox = roomMap(store, 'outbox');
  const unsaved = new Set();
  // By meetup: the message that awaits its acknowledgement, or its next try.
  const underWay = new Map();
  let limitedUntil = 0;
  let unanswered = 0;

  const entriesOf = (meetupId) => outbox.get(meetupId) ?? [];
  const find = ({ meetupId, clientId }) =>
    entriesOf(meetupId).find((entry) => entry.clientId === clientId);
  const without = (entry) => entriesOf(entry.meetupId).filter((one) => one !== entry);

  function write(meetupId, entries) {
    outbox.set(meetupId, entries.length > 0 ? entries : undefined);
    return save();
  }

  function release(entry) {
    if (underWay.get(entry.meetupId) === entry) underWay.delete(entry.meetupId);
    timers.clear(`resend ${entry.clientId}`);
    sendNext(entry.meetupId);
  }

  function finish(entry, entries) {
    timers.clear(`fail ${entry.clientId}`);
    write(entry.meetupId, entries);
    release(entry);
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
    unanswered = 0;
    if (isStopped()) return;
    if (!error) return onStored(message);
    if (find(entry) !== entry) return;
    if (!PASSING_REFUSALS.includes(error.code)) return fail(entry, error.code);
    const waitMs = error.retryAfterS ? error.retryAfterS * 1000 : timing.retryMs;
    if (error.code === 'rate_limited') limitedUntil = now() + waitMs;
    timers.set(`resend ${entry.clientId}`, waitMs, () => release(entry));
    // A socket keeps the token that it connected with, even after that was renewed.
    if (error.code === 'session_expired') onStalled?.();
  }

  // After a change of network, a dead socket looks connected for longer than a message waits.
  function giveUpOnAck(entry) {
    unanswered += 1;
    if (unanswered === MAX_UNANSWERED_SENDS) onStalled?.();
    release(entry);
  }

  const timeLeft = (entry) => toMs(entry.sentAt) + timing.failAfterMs - now();

  function sendNext(meetupId) {
    const entry = entriesOf(meetupId).find(({ delivery }) => delivery === 'sending');
    if (!entry || unsaved.has(entry) || underWay.has(meetupId)) return;
    // Timers stand still while the app is suspended, so the deadline is checked here too.
    if (timeLeft(entry) <= 0) return fail(entry, null);
    if (!socket.connected || isStopped()) return;
    underWay.set(meetupId, entry);
    timers.set(`resend ${entry.clientId}`, timing.ackTimeoutMs, () => giveUpOnAck(entry));
    const { text, clientId } = entry;
    socket.emit('message:send', { meetupId, text, clientId }, (ack) => hearAck(entry, ack));
  }

  const startDeadline = (entry) =>
    timers.set(`fail ${entry.clientId}`, Math.min(timeLeft(entry), timing.failAfterMs), () =>
      fail(entry, null)
    );

  async function queue(message, entriesBefore) {
    const sentAt = new Date(now()).toISOString();
    const entry = { ...message, sentAt, delivery: 'sending', errorCode: null };
    unsaved.add(entry);
    startDeadline(entry);
    await write(entry.meetupId, [...entriesBefore, entry]);
    unsaved.delete(entry);
    sendNext(entry.meetupId);
  }

  const sendAll = () => Object.keys(outbox.all()).forEach(sendNext);

  return {
    sendAll,

    /** Takes up what an earlier run of the app left. */
    resume() {
      const entries = Object.values(outbox.all()).flat();
      entries.filter(({ delivery }) => delivery === 'sending').forEach(startDeadline);
      sendAll();
    },

    hearDisconnect() {
      underWay.forEach(({ clientId }) => timers.clear(`resend ${clientId}`));
      underWay.clear();
      unanswered = 0;
      // Socket.IO would send these on reconnecting, even if they have failed by then.
      socket.sendBuffer = socket.sendBuffer.filter(({ data }) => data[0] !== 'message:send');
    },

    /** However a stored message reaches the phone, it is no longer waiting or failed. */
    settle(message) {
      const entry = message.senderId === userId && find(message);
      if (entry) finish(entry, without(entry));
    },

    send(meetupId, typed) {
      const text = cleanText(typed);
      const refusal =
        textFault(text, TEXT_LENGTH.message) ??
        (now() < limitedUntil ? 'rate_limited' : null) ??
        (JSON.stringify(outbox.all()).length > MAX_OUTBOX_CHARS ? 'outbox_full' : null);
      if (refusal) return refusal;
      const message = { meetupId, clientId: newId(), senderId: userId, kind: 'text', text };
      queue(message, entriesOf(meetupId));
      return null;
    },

    retry(meetupId, clientId) {
      const entry = find({ meetupId, clientId });
      if (entry?.delivery === 'failed') queue(entry, without(entry));
    },

    discard(meetupId, clientId) {
      const entry = find({ meetupId, clientId });
      if (entry?.delivery === 'failed') finish(entry, without(entry));
    },

    forget(meetupId) {
      const entries = entriesOf(meetupId);
      entries.forEach((entry) => finish(entry, []));
    },
  };
}
