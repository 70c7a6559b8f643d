import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { TEXT_LENGTH } from '../../rules/limits.js';
import { DAY_MS } from '../../rules/time.js';
import { MANGWON } from '../testing/people.js';
import { plantWords, VIEWERS, WITHDRAWALS, wordsIn } from '../testing/plantedWords.js';
import { startTestServer } from '../testing/startTestServer.js';

const SEED = Number(process.env.FIRST_SEED ?? 1);

const server = await startTestServer();
after(() => server.close());

/** Every route that reads, also one that is added later, with each id of the scene that fits it. */
function addressesIn({ meetup, messages, host, author, asker }) {
  const ids = Object.values(messages).map(({ id }) => id);
  const query = `?area=${MANGWON.code}&ids=${ids}&q=별빛`;
  const patterns = server.http.apiRoutes.filter((route) => route.startsWith('GET /api/'));
  return [...patterns.map((route) => route.slice('GET '.length)), '/m/:id']
    .filter((pattern) => pattern !== '/api/openapi.json')
    .flatMap((pattern) =>
      (pattern.includes('/users/') ? [host, author, asker] : [meetup]).map(({ id }) => {
        const params = { code: MANGWON.code, messageId: messages.text.id };
        return pattern.replace(/:(\w+)/g, (_, name) => params[name] ?? id) + query;
      })
    );
}

/** The events since the last call. Whatever was sent before the acknowledgement has arrived. */
async function takeEvents({ socket }, meetupId) {
  if (!socket) return [];
  if (socket.connected) await socket.emitWithAck('watch_meetup', { meetupId }).catch(() => {});
  return socket.heard.splice(0);
}

/** All that a viewer is sent, as `[where, text]`. */
async function everythingFor(viewer, scene) {
  const replies = await Promise.all(
    addressesIn(scene).map(async (url) => [url, (await viewer.request('GET', url)).body])
  );
  const events = await takeEvents(viewer, scene.meetup.id);
  // The chat delivers a blocked person's messages, which the phone collapses. Copies get no such pass.
  const { blockedIds = [] } = (await viewer.request('GET', '/api/me')).body;
  const collapse = (_, value) => (value?.seq && blockedIds.includes(value.senderId) ? null : value);
  return [...replies, ...events.map(({ event, payload }) => [event, payload])].map(
    ([where, body]) => [where.split('?')[0], JSON.stringify(body, collapse) ?? '']
  );
}

/** A person's export rightly holds what they wrote themselves, hidden or not. */
const OWN_WORDS = {
  host: /^(title|description|place|hostNote|cancelReason)/,
  author: /^message|^place\w+ (open|confirmed)/,
  reader: /^reportNote/,
};

/** Where words that match `names` reach the `roles`. */
async function sightings(scene, names, roles = VIEWERS) {
  const found = [];
  for (const role of roles) {
    for (const [where, text] of await everythingFor(scene[role], scene)) {
      const isOwn = (name) => where === '/api/me/export' && OWN_WORDS[role]?.test(name);
      const seen = wordsIn(text, scene, names).filter((name) => !isOwn(name));
      found.push(...seen.map((name) => ({ name, role, where })));
    }
  }
  return found;
}

async function openScene(t) {
  // Earlier scenes leave the lists.
  server.clock.advance(DAY_MS);
  const scene = await plantWords(server);
  for (const { socket } of VIEWERS.map((role) => scene[role]).filter((one) => one.socket)) {
    t.after(() => socket.close());
    await socket.emitWithAck('watch_areas', { areas: [MANGWON.code] });
  }
  return scene;
}

test('the search finds a word of every field, while nothing is withdrawn', async (t) => {
  const scene = await openScene(t);
  const before = await sightings(scene, /./);
  await WITHDRAWALS['the reason for cancelling is hidden'].prepare(scene);
  const note = scene.plant('reportNote open');
  const report = { targetType: 'user', targetId: scene.host.id, reason: 'spam', note };
  await scene.reader.post('/api/reports', report);
  const found = [...before, ...(await sightings(scene, /./, ['reader', 'moderator']))];
  const fields = new Set(found.map(({ name }) => name.split(' ')[0]));
  assert.deepEqual(fields, new Set(Object.keys(TEXT_LENGTH)));
});

const canBeFollowed = Object.keys(WITHDRAWALS).filter((name) => !WITHDRAWALS[name].isLast);

/** Two others, of other words than each other's and the last one's, so that none covers for it. */
function drawEarlier(last, seed) {
  const wordsOf = (name) => String(WITHDRAWALS[name].gone).replace('|requestNote', '');
  const areApart = (names) => new Set([...names, last].map(wordsOf)).size === 3;
  const pair = fc.shuffledSubarray(canBeFollowed, { minLength: 2, maxLength: 2 }).filter(areApart);
  return fc.sample(pair, { seed, numRuns: 1 })[0];
}

for (const [at, last] of Object.keys(WITHDRAWALS).entries()) {
  const earlier = drawEarlier(last, SEED * 100 + at);
  test(`${last} (after: ${earlier.join('; ')})`, async (t) => {
    const scene = await openScene(t);
    const steps = [...earlier, last].map((name) => WITHDRAWALS[name]);
    for (const { prepare, act } of steps) {
      await prepare?.(scene);
      await Promise.all(VIEWERS.map((role) => takeEvents(scene[role], scene.meetup.id)));
      await act(scene);
    }
    const leaks = [];
    for (const role of VIEWERS) {
      const gone = steps.filter(({ from = VIEWERS }) => from.includes(role));
      const names = new RegExp(['^reportNote', ...gone.map((step) => step.gone.source)].join('|'));
      leaks.push(...(await sightings(scene, names, [role])));
    }
    // A shared link's preview needs no sign-in, so it cannot know of a block.
    const isPreview = ({ name, where }) =>
      name === 'title later' && /^\/m\/|invitation$/.test(where);
    assert.deepEqual(
      leaks
        .filter((leak) => !isPreview(leak))
        .map(({ name, role, where }) => `${role} gets "${name}" from ${where}`),
      []
    );
  });
}
