import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { PAGE_SIZE } from '../../rules/limits.js';
import { EVIDENCE_LIMITS } from '../../rules/moderation.js';
import { reportOn, ruleOn, sendAs } from '../testing/accounts.js';
import { openChatRoom } from '../testing/chatRoom.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await addModerator(server);
const textsOf = (lines) => lines.map(({ text }) => text);
const idsOf = (things) => things.map(({ id }) => id);
const newsOf = async (person, kind) =>
  (await person.get('/api/notifications')).items.filter((item) => item.kind === kind);

async function sayMany(sender, count) {
  const sent = [];
  while (sent.length < count) sent.push(await sender.say(`${sent.length}`));
  return sent;
}

describe('a report of a person', () => {
  test('holds every shared meetup, and all their lines that the reporter could read', async () => {
    const { host, meetup, admit } = await openChatRoom(server, 0);
    await host.say('오기 전');
    const guest = await admit();
    const said = [await host.say('찾아간다'), ...(await sayMany(host, 7))];
    const [shared, unshared] = [await host.host(), await host.host()];
    await guest.join(shared);
    said.push(await sendAs(host, shared, '또 보네'));
    await sendAs(host, unshared, '다른 방');

    const seated = await moderator.caseOf(await reportOn(guest, 'user', host));
    await guest.put(`/api/blocks/${host.id}`);
    const gone = await moderator.caseOf(await reportOn(guest, 'user', host, { reason: 'other' }));
    for (const { lines, sharedMeetups } of [seated, gone]) {
      assert.deepEqual(textsOf(lines), textsOf(said));
      assert.deepEqual(idsOf(sharedMeetups), [shared.id, meetup.id]);
    }
  });

  test('holds the latest lines up to the limit, and a repeat adds what came since', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const said = await sayMany(host, EVIDENCE_LIMITS.lines + 3);
    const report = await reportOn(guests[0], 'user', host);
    assert.deepEqual(idsOf((await moderator.caseOf(report)).lines), idsOf(said.slice(3)));
    said.push(await host.say('신고했지'));
    await guests[0].put(`/api/blocks/${host.id}`);
    assert.equal((await reportOn(guests[0], 'user', host)).id, report.id);
    assert.deepEqual(idsOf((await moderator.caseOf(report)).lines), idsOf(said.slice(3)));
  });
});

test("a meetup's report holds its cancellation reason, also after an earlier report", async () => {
  const { host, guests, meetup, path } = await openChatRoom(server, 1);
  await reportOn(guests[0], 'meetup', meetup);
  await host.post(`${path}/cancel`, { reason: '당신 때문이에요' });
  const { reports } = await moderator.caseOf(await reportOn(guests[0], 'meetup', meetup));
  assert.deepEqual(
    reports.map(({ snapshot }) => snapshot.cancelReason),
    [undefined, '당신 때문이에요']
  );
});

test('30 underage reports of one person take one place, and swallow no other case', async () => {
  for (const open of await moderator.queue('open')) await ruleOn(moderator, open, 'dismiss');
  const { host, guests } = await openChatRoom(server, 2);
  const said = await sayMany(host, 30);
  for (const message of said) await reportOn(guests[0], 'message', message, { reason: 'underage' });
  await reportOn(guests[1], 'message', said[7], { reason: 'harassment' });
  assert.deepEqual(
    (await moderator.queue('open')).map(({ reason, reportCount }) => [reason, reportCount]),
    [
      ['underage', 30],
      ['harassment', 1],
    ]
  );
  assert.deepEqual(await moderator.get('/api/moderation/summary'), { openCount: 2 });
});

test('moderators hear of a report, except the one whom it is about', async () => {
  const [colleague, subject] = [await addModerator(server), await addModerator(server)];
  const [device, subjectDevice] = [await colleague.connect(), await subject.connect()];
  const before = await subject.get('/api/moderation/summary');
  await reportOn(await server.person(), 'user', subject, { reason: 'harassment' });
  await device.hears('moderation:changed');
  assert.equal((await newsOf(colleague, 'report_waiting')).length, 1);
  assert.deepEqual(await newsOf(subject, 'report_waiting'), []);
  assert.deepEqual(await subject.get('/api/moderation/summary'), before);
  assert.ok(!subjectDevice.heard.some(({ event }) => event === 'moderation:changed'));
});

test('each reporter hears once whether anything was done, and nothing more', async () => {
  const [subject, ...reporters] = await Promise.all([1, 2, 3].map(() => server.person()));
  const [report] = await Promise.all(reporters.map((one) => reportOn(one, 'user', subject)));
  for (const [types, outcome] of [
    [['warn', 'suspend'], 'actioned'],
    [['dismiss'], 'dismissed'],
  ]) {
    for (const type of types) await ruleOn(moderator, report, type);
    for (const reporter of reporters) {
      const [told, ...more] = await newsOf(reporter, 'report_decided');
      assert.deepEqual([told.outcome, more], [outcome, []]);
      assert.doesNotMatch(JSON.stringify(told), RegExp(`warn|spam|${subject.id}|${moderator.id}`));
    }
    await moderator.undo(report);
  }
  assert.deepEqual(await newsOf(reporters[0], 'report_decided'), []);
});

describe('a meetup that one has left', () => {
  test('stays as it was last seen, for 7 days', async () => {
    const { host, meetup, path, admit } = await openChatRoom(server, 0);
    const left = `/api/me/left-meetups/${meetup.id}`;
    await host.say('오기 전');
    const guest = await admit();
    const said = await sayMany(host, 3);
    assert.equal(await guest.refusalOf('GET', `${left}/messages`), 'meetup_unavailable');
    await host.put(`/api/blocks/${guest.id}`);

    await host.patch(path, { title: '나간 뒤의 제목', note: '나간 뒤의 안내' });
    await (await admit()).say('나간 뒤');
    await host.delete(`${path}/messages/${said[1].id}`);
    await ruleOn(moderator, await reportOn(guest, 'message', said[2]), 'hide');
    const { items } = await guest.get('/api/me/left-meetups');
    assert.deepEqual(items, [await guest.get(left)]);
    assert.deepEqual([items[0].title, idsOf(items[0].members)], [meetup.title, [host.id]]);
    assert.deepEqual(textsOf((await guest.get(`${left}/messages`)).items), ['', '', '0']);

    await ruleOn(moderator, await reportOn(guest, 'meetup', meetup), 'hide');
    assert.equal((await guest.get(left)).title, '');
    server.clock.advance(REPORTABLE_FOR_MS);
    assert.deepEqual((await guest.get('/api/me/left-meetups')).items, []);
    assert.equal(await guest.refusalOf('GET', `${left}/messages`), 'meetup_unavailable');
  });

  test('pages through every stay, and not the time between', async () => {
    const { host, guests, meetup, path } = await openChatRoom(server, 1);
    const [guest] = guests;
    const said = await sayMany(host, PAGE_SIZE);
    await guest.post(`${path}/leave`);
    await host.say('그사이');
    await guest.join(meetup);
    said.push(await host.say('다시'));
    await guest.post(`${path}/leave`);
    const lines = `/api/me/left-meetups/${meetup.id}/messages`;
    const first = await guest.get(lines);
    const last = await guest.get(`${lines}?cursor=${first.next}`);
    assert.deepEqual(textsOf([...first.items, ...last.items]), textsOf(said).reverse());
    assert.equal(last.next, null);
  });
});
