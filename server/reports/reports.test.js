import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import sharp from 'sharp';
import { REPORTABLE_FOR_MS } from '../../rules/chat.js';
import { HOUR_MS } from '../../rules/time.js';
import { PURGE_DELAY_MS } from '../deletion/purge.js';
import { reportOn, ruleOn, tablesHolding } from '../testing/accounts.js';
import { openChatRoom, samplePicture } from '../testing/chatRoom.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await addModerator(server);
const textsOf = ({ lines }) => lines.map(({ text }) => text);
const scoreOf = async (person) => (await person.get('/api/me')).mannerScore;
const isRefused = (filing) => assert.rejects(filing, /report_target_unavailable/);

describe('after losing a seat', () => {
  for (const [how, lose] of Object.entries({
    'a block': ({ host }, guest) => host.put(`/api/blocks/${guest.id}`),
    'a removal': ({ host, path }, guest) => host.delete(`${path}/participants/${guest.id}`),
    leaving: ({ path }, guest) => guest.post(`${path}/leave`),
  })) {
    test(`by ${how}, what could be read can be reported for 7 days`, async () => {
      const room = await openChatRoom(server, 0);
      const { host, meetup } = room;
      const before = await host.say('오기 전');
      const guest = await room.admit();
      await guest.say('안녕하세요');
      const abuse = await host.say('험한 말');
      await lose(room, guest);
      const later = await host.say('나간 뒤');

      for (const unread of [before, later]) await isRefused(reportOn(guest, 'message', unread));
      await reportOn(guest, 'meetup', meetup);
      for (const [type, target] of Object.entries({ message: abuse, user: host })) {
        const found = await moderator.caseOf(await reportOn(guest, type, target));
        assert.deepEqual(
          [found.subject.id, found.meetup.title, textsOf(found)],
          [host.id, meetup.title, ['안녕하세요', '험한 말']]
        );
      }

      server.clock.advance(REPORTABLE_FOR_MS);
      await isRefused(reportOn(guest, 'message', abuse, { reason: 'other' }));
      server.clock.advance(-REPORTABLE_FOR_MS);
    });
  }

  test("a report of the host shows the host's photo, and keeps what they took back", async () => {
    const { host, guests, path } = await openChatRoom(server, 2);
    const [guest, bystander] = guests;
    const theirs = await bystander.sendPhoto(await samplePicture());
    const sent = [await host.sendPhoto(await samplePicture()), await host.say('곧 지울 욕설')];
    for (const { id } of sent) await host.delete(`${path}/messages/${id}`);
    await host.delete(`${path}/participants/${guest.id}`);
    const report = await reportOn(guest, 'user', host);
    const statusOf = async ({ id }) =>
      (await moderator.request('GET', `${path}/messages/${id}/photo`)).status;

    server.clock.advance(REPORTABLE_FOR_MS);
    await server.runJobs();
    const found = await moderator.caseOf(report);
    assert.deepEqual(textsOf(found), ['', '', '곧 지울 욕설']);
    assert.deepEqual(
      found.lines.map(({ photoUrl }) => photoUrl),
      [null, `${path}/messages/${sent[0].id}/photo`, null]
    );
    assert.deepEqual([await statusOf(theirs), await statusOf(sent[0])], [403, 200]);

    await ruleOn(moderator, report, 'dismiss');
    await server.runJobs();
    assert.equal(await statusOf(sent[0]), 403);
    assert.deepEqual(await tablesHolding(server.db, '곧 지울 욕설'), []);
    server.clock.advance(-REPORTABLE_FOR_MS);
  });

  test('coming back keeps the first stay reportable, and not the time between', async () => {
    const { host, guests, meetup, path } = await openChatRoom(server, 1);
    const [guest] = guests;
    const first = await host.say('처음');
    await guest.post(`${path}/leave`);
    const between = await host.say('그사이');
    await guest.join(meetup);
    assert.deepEqual(textsOf(await moderator.caseOf(await reportOn(guest, 'message', first))), [
      '처음',
    ]);
    await isRefused(reportOn(guest, 'message', between));
  });

  test('naming a meetup that the two never shared brings none of it along', async () => {
    const { host, meetup } = await openChatRoom(server, 0);
    await host.say('우리끼리');
    const report = await reportOn(await server.person(), 'user', host, { meetupId: meetup.id });
    const found = await moderator.caseOf(report);
    assert.deepEqual([found.meetup, found.lines], [null, []]);
  });
});

describe('what the moderator sees', () => {
  test('five lines each side, their authors and times, and earlier sanctions', async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const [guest] = guests;
    const sent = [];
    for (let line = 0; line < 14; line++) sent.push(await (line % 2 ? host : guest).say(`${line}`));
    await ruleOn(moderator, await reportOn(guest, 'message', sent[1], { reason: 'other' }), 'warn');
    const undone = await ruleOn(moderator, await reportOn(guest, 'message', sent[3]), 'warn');
    await moderator.undo(undone);

    const found = await moderator.caseOf(await reportOn(guest, 'message', sent[7]));
    assert.deepEqual(
      found.lines.map(({ text, sender, sentAt }) => [text, sender.id, sentAt]),
      sent.slice(2, 13).map(({ text, senderId, sentAt }) => [text, senderId, sentAt])
    );
    assert.equal(found.snapshot.text, '7');
    assert.deepEqual(
      found.earlierSanctions.map(({ type, reason }) => [type, reason]),
      [['warn', 'other']]
    );
  });

  test('a proposal shows its plan, also to a report by someone who came later', async () => {
    const { host, path, admit } = await openChatRoom(server, 0);
    const startAt = new Date(server.clock.now() + 2 * HOUR_MS).toISOString();
    const proposal = await host.post(`${path}/proposals`, { startAt, clientId: randomUUID() });
    const { lines } = await moderator.caseOf(await reportOn(await admit(), 'message', proposal));
    assert.deepEqual(
      lines.map(({ kind, plan }) => [kind, plan.startAt]),
      [['proposal', startAt]]
    );
  });

  test("a photo and a text that were taken back, but not a bystander's", async () => {
    const { host, guests, path } = await openChatRoom(server, 2);
    const [reporter, bystander] = guests;
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });
    const sent = [
      [bystander, await bystander.say('내 전화번호')],
      [host, await host.say('험한 말')],
      [host, await host.post(`${path}/photos?clientId=a`, await picture.jpeg().toBuffer())],
    ];
    for (const [author, { id }] of sent) await author.delete(`${path}/messages/${id}`);
    const found = await moderator.caseOf(await reportOn(reporter, 'message', sent[2][1]));
    assert.deepEqual(textsOf(found), ['', '험한 말', '']);
    assert.ok(found.lines.every(({ takenBack }) => takenBack));
    const statusFor = async (caller) =>
      (await caller.request('GET', found.lines[2].photoUrl)).status;
    assert.deepEqual([await statusFor(moderator), await statusFor(reporter)], [200, 404]);

    server.clock.advance(REPORTABLE_FOR_MS);
    await server.runJobs();
    assert.equal(await statusFor(moderator), 200);
    await isRefused(reportOn(reporter, 'message', sent[1][1]));
  });

  test("a moderator's own photo does not tell them that it was reported", async () => {
    const { host, meetup, path } = await openChatRoom(server, 0);
    const author = await addModerator(server);
    await author.join(meetup);
    const photo = await author.post(`${path}/photos?clientId=a`, await samplePicture());
    await author.delete(`${path}/messages/${photo.id}`);
    await reportOn(host, 'message', photo);
    assert.equal((await author.request('GET', `${path}/messages/${photo.id}/photo`)).status, 404);
  });

  test("a join request's line, when its host reports the person, until their purge", async () => {
    const [host, asker, stranger] = await Promise.all([1, 2, 3].map(() => server.person()));
    const path = `/api/meetups/${(await host.host({ approvalRequired: true })).id}`;
    await asker.post(`${path}/join`, { note: '요청에 적은 욕설' });
    const reports = [await reportOn(host, 'user', asker), await reportOn(stranger, 'user', asker)];
    await host.post(`${path}/requests/${asker.id}/reject`);
    const cases = await Promise.all(reports.map(moderator.caseOf));
    assert.deepEqual(
      cases.map(({ snapshot }) => snapshot.requestNote),
      ['요청에 적은 욕설', undefined]
    );
    for (const report of reports) await ruleOn(moderator, report, 'dismiss');
    await asker.delete('/api/me');
    server.clock.advance(PURGE_DELAY_MS);
    await server.runJobs();
    assert.deepEqual(await tablesHolding(server.db, '요청에 적은 욕설'), []);
    server.clock.advance(-PURGE_DELAY_MS);
  });

  test('a no-show names its meetup, and each meetup missed costs points', async () => {
    const [host, guest] = [await server.person(), await server.person()];
    for (const title of ['첫 번째 모임', '두 번째 모임']) {
      await guest.join(await host.host({ title }));
      server.clock.advance(3 * HOUR_MS);
      const report = await reportOn(host, 'user', guest, { reason: 'no-show' });
      assert.equal((await ruleOn(moderator, report, 'warn')).meetup.title, title);
    }
    assert.equal(await scoreOf(guest), 40);
  });

  test("a deleted author is the report's subject until the purge", async () => {
    const { host, guests } = await openChatRoom(server, 1);
    const [guest] = guests;
    const [first, second] = [await guest.say('하나'), await guest.say('둘')];
    await guest.delete('/api/me');
    const found = await moderator.caseOf(await reportOn(host, 'message', first));
    assert.deepEqual([found.subject.id, found.subject.deleted], [guest.id, true]);
    assert.ok(found.availableActions.includes('ban'));

    await ruleOn(moderator, found, 'dismiss');
    server.clock.advance(PURGE_DELAY_MS);
    await server.runJobs();
    const ruled = await ruleOn(moderator, await reportOn(host, 'message', second), 'hide');
    assert.deepEqual([ruled.subject, ruled.availableActions], [null, []]);
  });
});

describe('cases', () => {
  test('three reports of one message are one case, with one ruling and five points', async () => {
    const { host, guests } = await openChatRoom(server, 3);
    const message = await host.say('광고');
    const reports = await Promise.all(guests.map((guest) => reportOn(guest, 'message', message)));
    const casesIn = async (status) =>
      (await moderator.queue(status)).filter(({ targetId }) => targetId === message.id);
    const [found, ...more] = await casesIn('open');
    assert.deepEqual([found.reportCount, found.reports.length, more], [3, 3, []]);

    for (const report of reports) await ruleOn(moderator, report, 'warn');
    assert.deepEqual([await casesIn('open'), (await casesIn('decided')).length], [[], 1]);
    assert.equal((await host.get('/api/me')).sanctions.length, 1);
    assert.equal(await scoreOf(host), 45);

    const late = await ruleOn(moderator, await reportOn(guests[0], 'message', message), 'warn');
    assert.equal(await scoreOf(host), 45);
    await moderator.undo(reports[2]);
    assert.equal(await scoreOf(host), 45);
    await moderator.undo(late);
    assert.equal(await scoreOf(host), 50);
  });

  test('an underage report moves its whole case ahead, on every page', async () => {
    const reporter = await server.person();
    const subjects = [];
    for (let count = 0; count < 52; count++) {
      subjects.push(await server.person({ neighborhoods: [] }));
      await reportOn(reporter, 'user', subjects.at(-1));
    }
    const urgent = [subjects[20], subjects[51]];
    for (const subject of urgent) await reportOn(reporter, 'user', subject, { reason: 'underage' });
    const targetIds = (await moderator.queue('open')).map(({ targetId }) => targetId);
    assert.deepEqual(targetIds.slice(0, 2), [urgent[0].id, urgent[1].id]);
    for (const { id } of subjects) assert.equal(targetIds.filter((one) => one === id).length, 1);
    const me = await urgent[0].get('/api/me');
    assert.deepEqual([me.status, me.mannerScore, me.sanctions], ['active', 50, []]);

    for (const found of await moderator.queue('open')) await ruleOn(moderator, found, 'dismiss');
    const decided = (await moderator.queue('decided')).map(({ targetId }) => targetId);
    for (const { id } of subjects) assert.equal(decided.filter((one) => one === id).length, 1);
  });
});
