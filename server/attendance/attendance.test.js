import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { chatClosesAt, endOf } from '../../rules/meetupStatus.js';
import { nextSeoulMidnight, seoulDate } from '../../rules/seoulTime.js';
import { MINUTE_MS } from '../../rules/time.js';
import { reportOn, ruleOn } from '../testing/accounts.js';
import { pathOf } from '../testing/meetupScene.js';
import { addModerator } from '../testing/moderation.js';
import { startTestServer } from '../testing/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const people = (count) => Promise.all(Array.from({ length: count }, () => server.person()));
const answer = (person, meetup, ...absent) =>
  person.put(pathOf(meetup, '/attendance'), { absentIds: absent.map(({ id }) => id) });
const questionsOf = async (person) => (await person.get('/api/me/attendance')).items;

async function gather(host, ...guests) {
  const meetup = await host.host();
  for (const guest of guests) await guest.join(meetup);
  return meetup;
}

async function meet(...members) {
  const meetup = await gather(...members);
  server.clock.set(endOf(meetup));
  return meetup;
}

async function closeChat(meetup) {
  server.clock.set(chatClosesAt(meetup));
  await server.runJobs();
}

async function standingOf(person) {
  const { mannerScore, meetupCount, hostedCount } = await person.get(`/api/users/${person.id}`);
  return [mannerScore, meetupCount, hostedCount];
}

test('members are asked from the end until the chat closes, and it is settled once', async () => {
  const [host, guest, absentee, outsider] = await people(4);
  const meetup = await gather(host, guest, absentee);
  assert.deepEqual(await questionsOf(host), []);
  await assert.rejects(answer(host, meetup), /attendance_closed/);

  server.clock.set(endOf(meetup));
  await assert.rejects(answer(outsider, meetup), /not_member/);
  for (const named of [host, outsider]) {
    await assert.rejects(answer(host, meetup, named), /not_participant/);
  }
  await answer(host, meetup, guest);
  await answer(host, meetup, absentee);
  const [[own], [unanswered]] = [await questionsOf(host), await questionsOf(guest)];
  assert.deepEqual([own.absentIds, unanswered.absentIds], [[absentee.id], null]);
  assert.deepEqual(
    unanswered.people.map(({ id }) => id),
    [host.id, absentee.id]
  );
  await answer(guest, meetup, absentee);

  server.clock.set(chatClosesAt(meetup) - MINUTE_MS);
  await server.runJobs();
  assert.deepEqual(await standingOf(absentee), [50, 1, 0]);
  await closeChat(meetup);
  await closeChat(meetup);
  assert.deepEqual(await Promise.all([host, guest, absentee].map(standingOf)), [
    [51, 1, 1],
    [51, 1, 0],
    [47, 0, 0],
  ]);
  assert.deepEqual(await questionsOf(absentee), []);
  server.clock.advance(-MINUTE_MS);
  await assert.rejects(answer(absentee, meetup), /attendance_closed/);
});

test('a meetup that was cancelled, hidden or held alone asks nothing and counts for nothing', async () => {
  const [host, guest] = await people(2);
  const meetups = [await gather(host, guest), await gather(host, guest), await gather(host)];
  await host.post(pathOf(meetups[0], '/cancel'));
  await ruleOn(await addModerator(server), await reportOn(guest, 'meetup', meetups[1]), 'hide');
  server.clock.set(endOf(meetups[2]));
  assert.deepEqual(await questionsOf(host), []);
  for (const meetup of meetups) await assert.rejects(answer(host, meetup), /attendance_closed/);
  assert.deepEqual(await standingOf(host), [45, 0, 0]);
  const { joinedMonth } = await guest.get(`/api/users/${host.id}`);
  assert.equal(joinedMonth, seoulDate(host.createdAt).slice(0, 7));
});

test('leaving before the end costs nothing, and leaving after it changes nothing', async () => {
  const [host, early, late, absentee] = await people(4);
  const meetup = await gather(host, early, late, absentee);
  server.clock.set(endOf(meetup) - MINUTE_MS);
  await early.post(pathOf(meetup, '/leave'));
  server.clock.set(endOf(meetup));
  for (const guest of [late, absentee]) await guest.post(pathOf(meetup, '/leave'));

  await assert.rejects(answer(host, meetup, early), /not_participant/);
  await assert.rejects(answer(early, meetup), /not_member/);
  for (const member of [host, late]) await answer(member, meetup, absentee);
  await closeChat(meetup);
  assert.deepEqual(await Promise.all([host, early, late, absentee].map(standingOf)), [
    [51, 1, 1],
    [50, 0, 0],
    [51, 1, 0],
    [47, 0, 0],
  ]);
});

test('words across a block are ignored, and the question does not give the block away', async () => {
  const [host, blocker, blocked] = await people(3);
  const meetup = await meet(host, blocker, blocked);
  await blocker.put(`/api/blocks/${blocked.id}`);
  const countAskedOf = async (person) => (await questionsOf(person))[0].people.length;
  assert.deepEqual([await countAskedOf(blocker), await countAskedOf(blocked)], [1, 2]);
  for (const member of [host, blocked]) await answer(member, meetup, blocker);
  await closeChat(meetup);
  assert.deepEqual(await standingOf(blocker), [50, 1, 0]);
});

test('a score rises once a day, and once on the word of any one person', async () => {
  server.clock.set(nextSeoulMidnight(server.clock.now()));
  const [host, friend, stranger] = await people(3);
  async function scoreAfterMeeting(...guests) {
    let meetup;
    for (const guest of guests) await answer(guest, (meetup = await meet(host, guest)));
    await closeChat(meetup);
    return (await standingOf(host))[0];
  }
  assert.equal(await scoreAfterMeeting(friend, stranger), 51);
  assert.equal(await scoreAfterMeeting(friend), 51);
  assert.equal(await scoreAfterMeeting(stranger), 52);
});

test('undoing a report never lifts a score past 100', async () => {
  const [host, guest] = [await server.person({ mannerScore: 100 }), await server.person()];
  const moderator = await addModerator(server);
  const report = await ruleOn(moderator, await reportOn(guest, 'user', host), 'warn');
  const meetup = await meet(host, guest);
  await answer(guest, meetup);
  await closeChat(meetup);
  assert.equal((await standingOf(host))[0], 96);
  await moderator.undo(report);
  assert.equal((await standingOf(host))[0], 100);
});
