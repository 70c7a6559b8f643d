import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { MINUTE_MS } from '../../rules/time.js';
import { PURGE_DELAY_MS } from '../../server/deletion/purge.js';
import { TRIES_PER_CODE } from '../../server/auth/codes.js';
import {
  ADULT,
  newPhone,
  reportOn,
  ruleOn,
  sendAs,
  signInByCode,
  tablesHolding,
} from '../../server/testing/accounts.js';
import { eventually } from '../../server/testing/caller.js';
import { meetupInput } from '../../server/testing/people.js';
import { runBeongae } from '../../server/testing/processes.js';
import { startPostgres, startRedis } from '../../server/testing/realServices.js';
import { startTestServer } from '../../server/testing/startTestServer.js';

const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
const env = {
  DATABASE_URL: await postgres.createDatabase(),
  REDIS_URL: redis.url,
  RATE_LIMIT_SCALE: '1',
};
const nodes = await Promise.all([startTestServer({ env }), startTestServer({ env })]);
const [one, two] = nodes;
after(async () => {
  await Promise.all(nodes.map((node) => node.close()));
  await Promise.all([postgres.stop(), redis.stop()]);
});
await eventually(() => nodes.every(({ services }) => services.redis.status === 'ready'), 'Redis');

const moderator = await one.person({ role: 'moderator' });
const inTurns = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(nodes[index % 2], index)));

async function passTime(ms) {
  for (const node of nodes) node.clock.advance(ms);
  await Promise.all(nodes.map((node) => node.runJobs()));
}

test('timed work happens once, with both nodes at it', async () => {
  const scenes = await inTurns(12, async (node) => {
    const [host, asker] = [await node.person(), await node.person()];
    await asker.join(await host.host({ approvalRequired: true }));
    return { host, asker };
  });
  await passTime(31 * MINUTE_MS);
  await passTime(30 * MINUTE_MS);
  await passTime(MINUTE_MS);
  const kindsOf = async (person) =>
    (await person.get('/api/notifications')).items.map(({ kind }) => kind);
  for (const { host, asker } of scenes) {
    assert.deepEqual(await kindsOf(host), ['meetup_reminder', 'join_requested']);
    assert.deepEqual(await kindsOf(asker), ['request_rejected']);
  }
});

test('a ban on one node ends the sessions on the other', async () => {
  const subject = await two.person();
  const device = await subject.connect();
  await ruleOn(moderator, await reportOn(await one.person(), 'user', subject), 'ban');
  assert.equal(await subject.refusalOf('GET', '/api/me'), 'banned');
  assert.deepEqual(await device.hears('session:ended'), { code: 'banned' });
  await eventually(() => device.disconnected, 'the socket to close');
  await assert.rejects(subject.connect(), (error) => error.data.code === 'banned');
});

test('signing out on one node closes that socket on the other', async () => {
  const person = await two.person();
  const device = await person.connect();
  await one.caller(person.token).delete('/api/auth/session');
  assert.equal(await person.refusalOf('GET', '/api/me'), 'signed_out');
  await eventually(() => device.disconnected, 'the socket to close');
});

test('undoing a hide, racing a create and a block, makes no fourth meetup', async () => {
  await inTurns(10, async () => {
    const [host, guest, blocker] = await inTurns(3, (node) => node.person());
    const meetup = await host.host();
    await Promise.all([guest.join(meetup), blocker.join(meetup)]);
    const report = await ruleOn(moderator, await reportOn(guest, 'meetup', meetup), 'hide');
    for (const durationMin of [30, 90]) await guest.host({ durationMin });
    const [, , refusal] = await Promise.all([
      moderator.post(`/api/moderation/reports/${report.id}/undo`),
      blocker.put(`/api/blocks/${host.id}`),
      guest.refusalOf('POST', '/api/meetups', meetupInput(two.clock.now())),
    ]);
    assert.ok([undefined, 'meetup_limit'].includes(refusal), refusal);
    assert.equal((await guest.get('/api/me')).activeMeetupIds.length, 3);
  });
});

test('reports and rulings that race on both nodes cost one message its points once', async () => {
  const [host, ...guests] = await inTurns(7, (node) => node.person());
  const meetup = await host.host({ maxParticipants: 10 });
  for (const guest of guests) await guest.join(meetup);
  const message = await sendAs(host, meetup, '광고');
  const [early, late] = [guests.slice(0, 4), guests.slice(4)];
  const reports = await Promise.all(early.map((guest) => reportOn(guest, 'message', message)));
  const rulings = await Promise.all([
    ...reports.map((report) => ruleOn(moderator, report, 'warn')),
    ...late.map(async (guest) =>
      ruleOn(moderator, await reportOn(guest, 'message', message), 'warn')
    ),
  ]);
  assert.equal(new Set(rulings.slice(0, early.length).map(({ id }) => id)).size, 1);
  assert.equal((await host.get('/api/me')).mannerScore, 45);
});

test('blocks follow a number, and other devices are signed out, across nodes', async () => {
  const [phone, blocker] = [newPhone(), await one.person()];
  const first = await signInByCode(one, phone);
  await blocker.put(`/api/blocks/${(await first.put('/api/me/profile', ADULT)).id}`);
  await first.delete('/api/me');
  const lost = await signInByCode(two, phone);
  const { id } = await lost.put('/api/me/profile', ADULT);
  assert.equal((await blocker.get(`/api/users/${id}`)).blocked, true);

  const socket = await lost.connect();
  await (await signInByCode(one, phone)).delete('/api/auth/other-sessions');
  await eventually(() => socket.disconnected, 'the socket to close');
});

test('the nodes count rate limits, resends and guesses together', async () => {
  const [reporter, subject] = [await one.person(), await one.person()];
  const report = { targetType: 'user', targetId: subject.id, reason: 'spam' };
  const replies = await inTurns(40, (node) =>
    node.caller(reporter.token).request('POST', '/api/reports', report)
  );
  const filed = replies.filter(({ status }) => status === 200);
  assert.equal(filed.length, 30);
  assert.equal(new Set(filed.map(({ body }) => body.id)).size, 1);

  const phone = newPhone();
  const refusalsOf = (path, body) =>
    inTurns(20, (node) => node.caller().refusalOf('POST', path, body));
  const resends = await refusalsOf('/api/auth/code', { phone });
  assert.equal(resends.filter((refusal) => refusal === 'rate_limited').length, 19);
  const guesses = await refusalsOf('/api/auth/session', { phone, code: '111111' });
  assert.equal(guesses.filter((refusal) => refusal === 'wrong_code').length, TRIES_PER_CODE - 1);
});

test('racing sign-ups of one number make one account, whose photo both nodes serve', async () => {
  const phone = newPhone();
  const devices = [await signInByCode(one, phone), await signInByCode(two, phone)];
  const saved = await inTurns(10, (node, index) =>
    devices[index % 2].put('/api/me/profile', ADULT)
  );
  assert.equal(new Set(saved.map(({ id }) => id)).size, 1);
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
  const uploaded = await fetch(`${one.url}/api/me/photo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${devices[0].token}` },
    body: await picture.png().toBuffer(),
  });
  const served = await fetch(two.url + (await uploaded.json()).photoUrl);
  assert.equal((await sharp(await served.bytes()).metadata()).format, 'jpeg');
});

test('bans, deletions, blocks, joins and sends that race end cleanly', async () => {
  await inTurns(8, async () => {
    const [banned, leaver, blocker] = await inTurns(3, (node) => node.person());
    const meetups = [await banned.host(), await leaver.host(), await blocker.host()];
    await Promise.all([leaver.join(meetups[0]), banned.join(meetups[1]), blocker.join(meetups[0])]);
    const report = await reportOn(blocker, 'message', await sendAs(banned, meetups[0], '광고'));
    const replies = await Promise.all([
      ...['ban', 'hide'].map((type) =>
        moderator.request('POST', `/api/moderation/reports/${report.id}/actions`, { type })
      ),
      leaver.request('DELETE', '/api/me'),
      blocker.request('PUT', `/api/blocks/${banned.id}`),
      banned.request('PUT', `/api/blocks/${leaver.id}`),
      ...[banned, leaver].map((person) =>
        person.request('POST', `/api/meetups/${meetups[2].id}/join`)
      ),
    ]);
    assert.deepEqual(
      replies.filter(({ status }) => status >= 500),
      []
    );
    assert.equal((await blocker.get(`/api/meetups/${meetups[2].id}`)).participantCount, 1);
  });
});

test('the operator grants, revokes and erases while the nodes run', async () => {
  const phone = newPhone();
  const person = await signInByCode(one, phone);
  const me = await person.put('/api/me/profile', { ...ADULT, nickname: '곧지워질이름' });
  const beongae = async (...args) =>
    (await runBeongae([...args, phone.replace('+82', '0')], env)).code;
  const queueRefusal = () => person.refusalOf('GET', '/api/moderation/reports');
  assert.equal(await beongae('moderator', 'grant'), 0);
  assert.equal(await queueRefusal(), undefined);
  assert.equal(await beongae('moderator', 'revoke'), 0);
  assert.equal(await queueRefusal(), 'moderators_only');

  assert.equal(await beongae('erase'), 1);
  await ruleOn(moderator, await reportOn(await one.person(), 'user', me), 'ban');
  assert.equal(await beongae('erase'), 0);
  await passTime(PURGE_DELAY_MS);
  for (const trace of [phone, me.nickname])
    assert.deepEqual(await tablesHolding(one.db, trace), []);
  await assert.rejects(signInByCode(two, phone), /"banned"/);
  assert.equal(await beongae('moderator', 'grant'), 1);
});
