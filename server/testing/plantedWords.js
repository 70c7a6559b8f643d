import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn } from './accounts.js';
import { inChat } from './chatRoom.js';
import { addModerator } from './moderation.js';

const LEAD_MS = 25 * MINUTE_MS;
/** `author` is a guest who writes, `reader` one who looks on, and `asker` is waiting for approval. */
const ROLES = ['host', 'author', 'reader', 'newcomer', 'leaver', 'asker', 'outsider'];
export const VIEWERS = [...ROLES, 'signedOut'];

let wordCount = 1000;

/**
 * A meetup in which every field that a user can type holds a word of its own. `words` has them by
 * name, which is the field's in `TEXT_LENGTH` and then whose or which it is.
 */
export async function plantWords(server) {
  const words = {};
  const plant = (name) => (words[name] = `별빛${wordCount++}호`);
  const place = (which, placeLat) => ({
    placeName: plant(`placeName ${which}`),
    placeAddress: plant(`placeAddress ${which}`),
    placeLat,
    placeLng: 126.9055,
  });

  const cast = { signedOut: server.caller(), moderator: await addModerator(server) };
  for (const role of ROLES) {
    cast[role] = await server.person({
      nickname: plant(`nickname ${role}`),
      bio: plant(`bio ${role}`),
    });
  }
  const meetup = await cast.host.host({
    title: plant('title first'),
    description: plant('description first'),
    startAt: new Date(server.clock.now() + LEAD_MS).toISOString(),
    maxParticipants: 10,
    approvalRequired: true,
    ...place('first', 37.5553),
  });
  for (const role of ROLES) cast[role] = await inChat(cast[role], meetup);

  const { host, author } = cast;
  const path = `/api/meetups/${meetup.id}`;
  const ask = (role) => cast[role].post(`${path}/join`, { note: plant(`requestNote ${role}`) });
  async function seat(role) {
    await ask(role);
    await host.post(`${path}/requests/${cast[role].id}/approve`);
  }
  const propose = (plan) => author.post(`${path}/proposals`, { clientId: randomUUID(), ...plan });
  const lastLine = async () => (await host.chat()).lastMessage;

  for (const role of ['reader', 'leaver', 'author']) await seat(role);
  const messages = { confirmed: await propose(place('confirmed', 37.556)) };
  await seat('newcomer');
  await host.post(`${path}/proposals/${messages.confirmed.id}/confirm`);
  messages.placeLine = await lastLine();
  messages.open = await propose(place('open', 37.557));
  messages.pinned = await host.say(plant('hostNote pinned'));
  await host.patch(path, { note: messages.pinned.text });
  messages.noteLine = await lastLine();
  messages.text = await author.say(plant('message author'));
  await cast.reader.reply(messages.text.id, '좋아요');
  await author.put(`/api/chats/${meetup.id}/arrival`, { arrival: 'late' });
  await cast.leaver.post(`${path}/leave`);
  await ask('asker');

  async function rule(type, targetType, target) {
    const note = plant(`reportNote ${target.id}`);
    const report = await reportOn(cast.reader, targetType, target, { note });
    await ruleOn(cast.moderator, report, type);
  }
  const hide = (message) => rule('hide', 'message', message);
  const start = () => server.clock.advance(LEAD_MS);
  return { ...cast, meetup, path, words, messages, plant, place, lastLine, rule, hide, start };
}

const allBut = (...roles) => VIEWERS.filter((role) => !roles.includes(role));
const CONFIRMED = /^place\w+ confirmed/;
const takeBack = (role, which) => (scene) =>
  scene[role].delete(`${scene.path}/messages/${scene.messages[which].id}`);

function blockHostAfterStart({ start, reader, host }) {
  start();
  return reader.put(`/api/blocks/${host.id}`);
}

/**
 * Each way in which words are withdrawn. After `act(scene)`, the words whose names match `gone`
 * must not reach the roles in `from`, or with none, anyone. `prepare` may still show them.
 */
export const WITHDRAWALS = {
  'a message is hidden': { gone: /^message/, act: ({ hide, messages }) => hide(messages.text) },
  'a message is taken back': { gone: /^message/, act: takeBack('author', 'text') },
  'a message that was made the note is hidden': {
    gone: /^hostNote pinned/,
    act: ({ hide, messages }) => hide(messages.pinned),
  },
  'a message that was made the note is taken back': {
    gone: /^hostNote pinned/,
    act: takeBack('host', 'pinned'),
  },
  'the note is hidden': {
    gone: /^hostNote pinned/,
    act: ({ hide, messages }) => hide(messages.noteLine),
  },
  'an open proposal is taken back': { gone: /^place\w+ open/, act: takeBack('author', 'open') },
  'a confirmed proposal is hidden': {
    gone: CONFIRMED,
    act: ({ hide, messages }) => hide(messages.confirmed),
  },
  'a place is hidden, then changed': {
    gone: CONFIRMED,
    async act({ hide, messages, host, path, place }) {
      await hide(messages.placeLine);
      await host.patch(path, place('after the hide', 37.558));
    },
  },
  'a place is changed, then the old one is hidden': {
    gone: CONFIRMED,
    prepare: ({ host, path, place }) => host.patch(path, place('before the hide', 37.559)),
    act: ({ hide, messages }) => hide(messages.placeLine),
  },
  'a profile is hidden': {
    gone: /^(nickname|bio) author/,
    from: allBut('author'),
    act: ({ rule, author }) => rule('hide', 'user', author),
  },
  // The rest change who is there or what can still be done, so nothing follows them.
  'a guest blocks the host of a running meetup, who writes on': {
    isLast: true,
    gone: /blocked$/,
    from: ['reader'],
    prepare: blockHostAfterStart,
    act: ({ host, path, plant, place }) =>
      host.patch(path, { note: plant('hostNote blocked'), ...place('blocked', 37.554) }),
  },
  'a guest blocks the host of a running meetup, who cancels': {
    isLast: true,
    gone: /blocked$/,
    from: ['reader'],
    prepare: blockHostAfterStart,
    act: ({ host, path, plant }) =>
      host.post(`${path}/cancel`, { reason: plant('cancelReason blocked') }),
  },
  'the host blocks a guest and a requester, then edits': {
    isLast: true,
    gone: /later$/,
    from: ['reader', 'asker'],
    async act({ host, reader, asker, path, plant, place }) {
      for (const { id } of [reader, asker]) await host.put(`/api/blocks/${id}`);
      await host.patch(path, {
        title: plant('title later'),
        description: plant('description later'),
        ...place('later', 37.553),
      });
    },
  },
  'the reason for cancelling is hidden': {
    isLast: true,
    gone: /^cancelReason/,
    async prepare({ host, path, plant, messages, lastLine }) {
      await host.post(`${path}/cancel`, { reason: plant('cancelReason hidden') });
      messages.cancelLine = await lastLine();
    },
    act: ({ hide, messages }) => hide(messages.cancelLine),
  },
  'the meetup is hidden': {
    isLast: true,
    gone: /^(title|description|place)/,
    from: allBut('host'),
    act: ({ rule, meetup }) => rule('hide', 'meetup', meetup),
  },
  'a guest is banned': {
    isLast: true,
    gone: /^(nickname|bio|requestNote) author/,
    from: allBut('author'),
    act: ({ rule, author }) => rule('ban', 'user', author),
  },
  'the host is banned': {
    isLast: true,
    gone: /^(nickname|bio) host/,
    from: allBut('host'),
    act: ({ rule, host }) => rule('ban', 'user', host),
  },
  'a guest deletes the account': {
    isLast: true,
    gone: /^(nickname|bio|requestNote) author/,
    act: ({ author }) => author.delete('/api/me'),
  },
  'a requester deletes the account': {
    isLast: true,
    gone: / asker$/,
    act: ({ asker }) => asker.delete('/api/me'),
  },
  'the host deletes the account': {
    isLast: true,
    gone: /^(nickname|bio) host/,
    act: ({ host }) => host.delete('/api/me'),
  },
};

/** The names of the words that `text` holds, of those that match `names`. */
export const wordsIn = (text, { words }, names) =>
  Object.keys(words).filter((name) => names.test(name) && text.includes(words[name]));
