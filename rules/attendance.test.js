import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { settleMember } from './attendance.js';

const IDS = ['me', 'a', 'b', 'c', 'd', 'e'];
const OTHERS = IDS.slice(1);
const check = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 500 });

const answersOf = (ids) =>
  fc.uniqueArray(fc.record({ userId: fc.constantFrom(...ids), absentIds: fc.subarray(IDS) }), {
    selector: ({ userId }) => userId,
  });
const anyMember = fc.record({
  id: fc.constant('me'),
  mannerScore: fc.integer({ min: 0, max: 100 }),
  blockedEitherWayIds: fc.subarray(OTHERS, { maxLength: 2 }),
  raiserIds: fc.subarray(OTHERS),
  raisedToday: fc.boolean(),
});

/** The member's score after each of `meetups`, which are lists of answers. */
function scoresAfter(member, meetups) {
  let { mannerScore, raiserIds } = member;
  return meetups.map((answers) => {
    const settled = settleMember({ ...member, mannerScore, raiserIds }, answers);
    raiserIds = [...raiserIds, ...settled.newRaiserIds];
    return (mannerScore = settled.mannerScore);
  });
}

test('a majority says that someone came, and it takes two and no denial to say that they did not', () => {
  const member = { id: 'me', mannerScore: 50, blockedEitherWayIds: [], raiserIds: [] };
  for (const [sayCame, sayAbsent, attendance, mannerScore] of [
    [0, 0, 'unknown', 50],
    [1, 0, 'came', 51],
    [0, 1, 'unknown', 50],
    [1, 1, 'unknown', 50],
    [2, 1, 'came', 51],
    [0, 2, 'absent', 47],
    [1, 4, 'unknown', 50],
  ]) {
    const answers = OTHERS.slice(0, sayCame + sayAbsent).map((userId, index) => ({
      userId,
      absentIds: index < sayCame ? [] : ['me'],
    }));
    const settled = settleMember(member, answers);
    assert.deepEqual([settled.attendance, settled.mannerScore], [attendance, mannerScore]);
  }
});

test('the score stays within 0 and 100', () => {
  check(anyMember, fc.array(answersOf(IDS), { maxLength: 40 }), (member, meetups) =>
    scoresAfter(member, meetups).every((score) => score >= 0 && score <= 100)
  );
});

test('one grudge cannot lower it, however often it is repeated', () => {
  const withGrudge = (answers) =>
    answers.map(({ userId }) => ({ userId, absentIds: userId === 'a' ? ['me'] : [] }));
  check(anyMember, fc.array(answersOf(IDS).map(withGrudge)), (member, meetups) =>
    scoresAfter(member, meetups).every(
      (score, index, scores) => score >= (scores[index - 1] ?? member.mannerScore)
    )
  );
});

test('two friends cannot raise each other twice', () => {
  check(anyMember, fc.array(answersOf(['me', 'a'])), (member, meetups) =>
    scoresAfter(member, meetups).every((score) => score <= member.mannerScore + 1)
  );
});

test('the order of the answers does not matter', () => {
  const inTwoOrders = answersOf(IDS).chain((answers) =>
    fc.tuple(fc.constant(answers), fc.shuffledSubarray(answers, { minLength: answers.length }))
  );
  check(anyMember, inTwoOrders, (member, [one, other]) =>
    assert.deepEqual(settleMember(member, one), settleMember(member, other))
  );
});

test("one's own answer, and any from across a block, count for nothing", () => {
  check(anyMember, answersOf(IDS), (member, answers) => {
    const ignored = ['me', ...member.blockedEitherWayIds];
    const rest = answers.filter(({ userId }) => !ignored.includes(userId));
    assert.deepEqual(settleMember(member, answers), settleMember(member, rest));
  });
});
