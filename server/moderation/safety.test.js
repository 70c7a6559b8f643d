import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { SUSPENSION_MS } from '../../rules/moderation.js';
import { reportOn, ruleOn, sendAs } from '../testing/accounts.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const moderator = await addModerator(server);
const { undo } = moderator;

async function hostAndGuest() {
  const [host, guest] = [await server.person(), await server.person()];
  const meetup = await host.host();
  await guest.join(meetup);
  return { host, guest, meetup, path: `/api/meetups/${meetup.id}` };
}

describe('blocks', () => {
  for (const [blockerRole, blockedRole] of [
    ['host', 'guest'],
    ['guest', 'host'],
  ]) {
    test(`a ${blockerRole}'s block ends the seat and hides the meetup, untold`, async () => {
      const scene = await hostAndGuest();
      const { [blockerRole]: blocker, [blockedRole]: blocked, host, guest, path } = scene;
      await blocker.put(`/api/blocks/${blocked.id}`);
      await blocker.put(`/api/blocks/${blocked.id}`);

      assert.equal((await host.get(path)).participantCount, 1);
      assert.equal((await guest.request('GET', path)).status, 404);
      assert.deepEqual(
        (await blocker.get('/api/blocks')).items.map(({ id }) => id),
        [blocked.id]
      );
      assert.deepEqual((await blocked.get('/api/blocks')).items, []);
      const { items } = await guest.get('/api/notifications');
      assert.deepEqual(
        items.map(({ kind, actor }) => [kind, actor]),
        blocker === guest ? [] : [['seat_lost', null]]
      );
      assert.equal((await blocked.get(`/api/users/${blocker.id}`)).blocked, false);
      assert.equal((await blocker.get(`/api/users/${blocked.id}`)).blocked, true);

      await blocked.delete(`/api/blocks/${blocker.id}`);
      assert.equal((await guest.request('GET', path)).status, 404);
      await blocker.delete(`/api/blocks/${blocked.id}`);
      assert.equal((await guest.join(scene.meetup)).participantCount, 2);
    });
  }

  test('a block takes no cancelled meetup from its guest, as no removal can', async () => {
    const { host, guest, path } = await hostAndGuest();
    await host.post(`${path}/cancel`);
    await host.put(`/api/blocks/${guest.id}`);
    for (const suffix of ['', '/messages']) {
      assert.equal(await guest.refusalOf('GET', path + suffix), undefined);
    }
  });

  test('nobody blocks themselves or an unknown id', async () => {
    const person = await server.person();
    assert.equal(await person.refusalOf('PUT', `/api/blocks/${person.id}`), 'cannot_block_self');
    assert.equal(await person.refusalOf('PUT', `/api/blocks/${randomUUID()}`), 'user_unavailable');
  });
});

describe('reports', () => {
  test('a report keeps what was there, and a double tap files one', async () => {
    const { host, guest, meetup, path } = await hostAndGuest();
    const [first, second] = await Promise.all([1, 2].map(() => reportOn(guest, 'meetup', meetup)));
    assert.deepEqual([first.id, first.status], [second.id, 'open']);
    await host.patch(path, { title: '고친 제목입니다' });
    const queued = await moderator.caseOf(first);
    assert.deepEqual([queued.snapshot.title, queued.subject.id], [meetup.title, host.id]);
  });

  test("only someone else's message, in one's own chat, can be reported", async () => {
    const { host, meetup } = await hostAndGuest();
    const { id } = await sendAs(host, meetup, '우리끼리');
    const report = { targetType: 'message', targetId: id, reason: 'spam' };
    const outsider = await server.person();
    assert.equal(
      await outsider.refusalOf('POST', '/api/reports', report),
      'report_target_unavailable'
    );
    assert.equal(await host.refusalOf('POST', '/api/reports', report), 'cannot_report_self');
  });
});

describe('rulings', () => {
  test('a hidden message stays hidden until every hide of it is undone', async () => {
    const { host, guest, meetup, path } = await hostAndGuest();
    const message = await sendAs(host, meetup, '험한 말');
    const reports = [
      await ruleOn(moderator, await reportOn(guest, 'message', message), 'warn'),
      await reportOn(guest, 'message', message, { reason: 'harassment' }),
    ];
    const showsText = async () => {
      const paths = [`${path}/messages`, '/api/chats', '/api/notifications'];
      const replies = await Promise.all(paths.map((one) => guest.get(one)));
      return replies.map((reply) => JSON.stringify(reply).includes('험한 말'));
    };
    for (const report of reports) await ruleOn(moderator, report, 'hide');
    await undo(reports[0]);
    assert.deepEqual(await showsText(), [false, false, false]);
    assert.equal((await undo(reports[1])).snapshot.text, '험한 말');
    assert.deepEqual(await showsText(), [true, true, true]);
  });

  test('a hidden meetup is unavailable until the hide is undone', async () => {
    const { guest, meetup, path } = await hostAndGuest();
    const outsider = await server.person();
    const report = await ruleOn(moderator, await reportOn(guest, 'meetup', meetup), 'hide');
    assert.equal((await outsider.request('GET', path)).status, 404);
    await undo(report);
    assert.equal((await outsider.get(path)).status, 'open');
  });

  test('undoing a hide puts nobody in a fourth meetup', async () => {
    for (const [busyRole, expected] of [
      ['guest', { status: 'open', participantCount: 1 }],
      ['host', { status: 'cancelled', participantCount: 2 }],
    ]) {
      const { [busyRole]: busy, meetup, path } = await hostAndGuest();
      const report = await ruleOn(moderator, await reportOn(moderator, 'meetup', meetup), 'hide');
      for (const durationMin of [30, 60, 90]) await busy.host({ title: '다른 모임', durationMin });
      await undo(report);
      const { status, participantCount } = await busy.get(path);
      assert.deepEqual({ status, participantCount }, expected);
      assert.equal((await busy.get('/api/me')).activeMeetupIds.length, 3);
    }
  });

  test('an upheld report costs five points once, and an undo gives back what it took', async () => {
    for (const [before, lowered] of [
      [50, 45],
      [2, 0],
    ]) {
      const subject = await server.person({ mannerScore: before });
      const report = await reportOn(await server.person(), 'user', subject);
      for (const type of ['warn', 'warn', 'hide']) await ruleOn(moderator, report, type);
      assert.equal((await subject.get('/api/me')).mannerScore, lowered);
      const { status, actions } = await undo(report);
      const me = await subject.get('/api/me');
      assert.deepEqual([status, me.mannerScore, me.sanctions], ['open', before, []]);
      assert.deepEqual(
        actions.map((action) => [action.type, action.moderator.id, action.undoneBy.id]),
        ['warn', 'hide'].map((type) => [type, moderator.id, moderator.id])
      );
    }
  });

  test('a dismissed report takes no action until it is reopened', async () => {
    const report = await reportOn(await server.person(), 'user', await server.person());
    await ruleOn(moderator, report, 'dismiss');
    await assert.rejects(ruleOn(moderator, report, 'ban'), /action_unavailable/);
    await undo(report);
    assert.equal((await ruleOn(moderator, report, 'warn')).status, 'actioned');
  });

  test('nobody sees or rules on a report about themselves', async () => {
    const colleague = await addModerator(server);
    const report = await reportOn(await server.person(), 'meetup', await colleague.host());
    assert.equal(await colleague.caseOf(report), undefined);
    await assert.rejects(ruleOn(colleague, report, 'dismiss'), /own_report/);
    await ruleOn(moderator, report, 'warn');
    const path = `/api/moderation/reports/${report.id}/undo`;
    assert.equal(await colleague.refusalOf('POST', path), 'own_report');
  });

  test('a ban signs out, cancels hosted meetups and frees seats', async () => {
    const { host, guest, path } = await hostAndGuest();
    const other = await guest.host();
    await host.join(other);
    const device = await host.connect();
    const report = await ruleOn(moderator, await reportOn(guest, 'user', host), 'ban');
    assert.deepEqual(await device.hears('session:ended'), { code: 'banned' });
    assert.equal(await host.refusalOf('GET', '/api/me'), 'banned');
    assert.equal((await guest.get(path)).status, 'cancelled');
    assert.equal((await guest.get(`/api/meetups/${other.id}`)).participantCount, 1);
    await undo(report);
    assert.equal((await host.get('/api/me')).status, 'active');
    assert.equal(await host.refusalOf('POST', `${path}/join`), 'meetup_cancelled');
  });

  test("a suspended host's meetups leave the list and take nobody, until an undo", async () => {
    const [host, guest] = [await server.person(), await server.person()];
    const meetups = [await host.host({ approvalRequired: true }), await host.host()];
    await guest.join(meetups[0]);
    async function countListed() {
      const { items } = await guest.get(`/api/meetups?area=${meetups[0].neighborhoodCode}`);
      return items.filter(({ hostId }) => hostId === host.id).length;
    }
    const report = await ruleOn(moderator, await reportOn(moderator, 'user', host), 'suspend');
    for (const meetup of meetups) await assert.rejects(guest.join(meetup), /requests_paused/);
    assert.equal(await countListed(), 0);
    assert.equal((await guest.get('/api/notifications')).items[0].kind, 'request_closed');
    await undo(report);
    assert.equal(await countListed(), 2);
    assert.equal((await guest.join(meetups[0])).viewer.state, 'pending');
  });

  test('with `clear`, also added later, a suspension frees seats and cancels meetups', async () => {
    const { host, guest, path } = await hostAndGuest();
    const own = `/api/meetups/${(await guest.host()).id}`;
    const report = await reportOn(host, 'user', guest, { reason: 'harassment' });
    for (const [clear, refusal, status] of [
      [undefined, undefined, 'open'],
      [true, 'not_member', 'cancelled'],
    ]) {
      await ruleOn(moderator, report, 'suspend', { clear });
      assert.equal(await guest.refusalOf('GET', `${path}/messages`), refusal);
      assert.equal((await guest.get(own)).status, status);
    }
  });

  test("the person is told the moderator's reason, or else the gravest reported", async () => {
    const [reporter, subject] = [await server.person(), await server.person()];
    const report = await reportOn(reporter, 'user', subject, { reason: 'no-show' });
    await reportOn(reporter, 'user', subject, { reason: 'harassment' });
    await ruleOn(moderator, report, 'warn');
    await ruleOn(moderator, report, 'suspend', { reason: 'inappropriate' });
    await ruleOn(moderator, report, 'hide', { reason: 'other' });
    const told = [
      ...(await subject.get('/api/notifications')).items,
      ...(await subject.get('/api/me')).sanctions,
    ];
    assert.deepEqual(
      told.map(({ reason }) => reason),
      ['other', 'inappropriate', 'harassment']
    );
  });

  test('a suspension says why and until when, holds on an open socket, and ends', async (t) => {
    const { host, guest, meetup } = await hostAndGuest();
    const device = await guest.connect();
    t.after(() => device.close());
    const report = await reportOn(host, 'user', guest, { reason: 'harassment' });
    const [{ id, createdAt, until }] = (await ruleOn(moderator, report, 'suspend')).actions;
    assert.equal(new Date(until) - new Date(createdAt), SUSPENSION_MS);
    await device.hears('account:changed');
    const me = await guest.get('/api/me');
    assert.deepEqual([me.status, me.suspendedUntil], ['suspended', until]);
    assert.deepEqual(me.sanctions, [
      { id, type: 'suspend', reason: 'harassment', until, createdAt },
    ]);
    const message = { meetupId: meetup.id, text: '저기요', clientId: randomUUID() };
    assert.equal((await device.emitWithAck('message:send', message)).error.code, 'suspended');
    assert.equal(await guest.refusalOf('PATCH', '/api/me', { bio: '광고' }), 'suspended');

    server.clock.advance(SUSPENSION_MS);
    const freed = await guest.get('/api/me');
    assert.deepEqual([freed.status, freed.suspendedUntil, freed.sanctions], ['active', null, []]);
    await guest.host();
  });
});
