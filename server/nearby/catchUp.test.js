import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { centerOf } from '../../rules/distance.js';
import { bucketOf, DIGEST_BUCKETS, digestOf, listingOf } from '../../rules/listDigest.js';
import { toMs } from '../../rules/time.js';
import { sampleDongs } from '../testing/sampleDongs.js';
import { MANGWON } from '../testing/people.js';
import { plantMeetups, pointAt } from '../testing/plantMeetups.js';
import { startTestServer } from '../testing/startTestServer.js';

let server;
let viewer;
before(async () => {
  server = await startTestServer();
  viewer = await server.person();
  // Across four tiles and past the dong's box, ten to a start time.
  const plan = (_, index) => ({
    at: pointAt(centerOf(MANGWON), (index % 13) * 0.4, index * 47),
    inMinutes: 120 + Math.floor(index / 10),
  });
  await plantMeetups(server, Array.from({ length: 1500 }, plan));
});
after(() => server.close());

/** The start of a dong's list, and what a phone that holds it sends. */
async function hold(area, limit) {
  const { items } = await viewer.get(`/api/meetups?area=${area}&limit=${limit}`);
  const last = [toMs(items.at(-1).startAt), items.at(-1).id];
  return { items, asked: { area, last, digest: digestOf(items.map(listingOf)) } };
}
const compare = async (...areas) => (await viewer.post('/api/catch-up', { areas })).areas;
const isSame = ({ buckets, items, reload }) => !reload && buckets.length + items.length === 0;

test('lists that are right get nothing, however they end and whoever asks at once', async () => {
  const areas = Object.values(sampleDongs()).slice(0, 6);
  const held = await Promise.all(areas.map(({ code }, index) => hold(code, 3 + index * 7)));
  held.push(await hold(MANGWON.code, 495));
  const answers = await Promise.all(held.map(({ asked }) => compare(asked)));
  assert.ok(answers.flat().every(isSame));
});

test('a change, even one that nothing announced, costs its meetup, and a loss its bucket', async () => {
  const { items, asked } = await hold(MANGWON.code, 500);
  const ofBucket = (bucket) => items.filter(({ id }) => bucketOf(id) === bucket);
  const crowded = [...Array(DIGEST_BUCKETS).keys()].filter((one) => ofBucket(one).length > 2);
  const [[edited], [cancelled, ...beside], twins, [unseen]] = crowded.map(ofBucket);
  const change = ({ id }, columns) =>
    server.db.updateTable('meetups').set(columns).where('id', '=', id).execute();
  const edit = { title: '조용히 바뀐 제목', version: 4 };
  await Promise.all([edited, twins[0], twins[1]].map((item) => change(item, edit)));
  await change(cancelled, { cancelledAt: new Date() });

  const digest = digestOf(items.filter((item) => item !== unseen).map(listingOf));
  const [answer] = await compare({ ...asked, digest });
  assert.deepEqual(answer.buckets, crowded.slice(1, 3));
  const changed = [edited, twins[0], twins[1]].map((item) => ({ ...item, ...edit }));
  assert.deepEqual(
    new Set(answer.items),
    new Set([...changed, ...twins.slice(2), ...beside, unseen])
  );
});

test('a host who blocks is left out, and leaves a watched list as a hidden meetup does', async () => {
  const host = await server.person();
  const { id, version } = await host.host();
  const { asked } = await hold(MANGWON.code, 20);
  const [watching, elsewhere] = await Promise.all([viewer.connect(), viewer.connect()]);
  await watching.emitWithAck('watch_areas', { areas: [MANGWON.code] });

  await host.put(`/api/blocks/${viewer.id}`);
  assert.deepEqual(await watching.hears('meetup:changed'), { id, version, status: 'hidden' });
  const [answer] = await compare(asked);
  assert.deepEqual(answer.buckets, [bucketOf(id)]);
  assert.ok(answer.items.every((item) => item.id !== id));

  await host.delete(`/api/blocks/${viewer.id}`);
  await watching.hears('meetup:changed', ({ status }) => status === 'open');
  assert.ok((await compare(asked)).every(isSame));
  assert.deepEqual([watching.heard.length, elsewhere.heard], [2, []]);
  [watching, elsewhere].forEach((socket) => socket.close());
});

test('too great a difference or an unknown dong means pages, and bad input is refused', async () => {
  const nothing = { area: MANGWON.code, last: null, digest: digestOf([]) };
  const answers = await compare(nothing, { ...nothing, area: '9999999999' });
  assert.ok(answers.every(({ reload, items }) => reload && items.length === 0));
  for (const areas of [[{ ...nothing, digest: [1] }], Array(5).fill(nothing)]) {
    assert.equal(await viewer.refusalOf('POST', '/api/catch-up', { areas }), 'invalid_input');
  }
  const tooMany = `/api/meetups?area=${MANGWON.code}&limit=501`;
  assert.equal(await viewer.refusalOf('GET', tooMany), 'invalid_input');
  assert.doesNotMatch(server.logLines.join(), new RegExp(MANGWON.code));
});
