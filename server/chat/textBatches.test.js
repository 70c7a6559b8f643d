import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import fc from 'fast-check';
import { createTextBatches } from './textBatches.js';

const sendTo = (meetupId, clientId) => ({ meetupId, senderId: 'me', clientId: String(clientId) });

test('through locks and bad sends, each good send is stored once, in the order of its room', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(9), fc.boolean()), { size: '+1' }),
      fc.array(fc.subarray(['a', 'b', 'c']), { maxLength: 4 }),
      async (script, locks) => {
        const stored = [];
        const store = createTextBatches(async (sends) => {
          await nextTurn();
          if (sends.some(({ isBad }) => isBad)) throw Object.assign(new Error(), { code: '22021' });
          const lockedRoomIds = locks.pop() ?? [];
          const isFree = ({ meetupId }) => !lockedRoomIds.includes(meetupId);
          stored.push(...sends.filter(isFree));
          return { results: sends.map((send) => (isFree(send) ? send : null)), lockedRoomIds };
        });
        const sends = script.map(([room, roll], at) => ({ ...sendTo(room, at), isBad: !roll }));
        const outcomes = [];
        for (const [at, send] of sends.entries()) {
          outcomes.push(store(send).catch(({ code }) => code));
          if (script[at][2]) await nextTurn();
        }
        assert.deepEqual(
          await Promise.all(outcomes),
          sends.map((send) => (send.isBad ? '22021' : send))
        );
        const byRoom = (list) => list.toSorted((x, y) => x.meetupId.localeCompare(y.meetupId));
        assert.deepEqual(byRoom(stored), byRoom(sends.filter(({ isBad }) => !isBad)));
      }
    ),
    { seed: 1, numRuns: 60 }
  ));

test('a batch that hangs holds up its own rooms only', async () => {
  const seen = [];
  let resume;
  const store = createTextBatches(async (sends) => {
    seen.push(...sends.map(({ clientId }) => clientId));
    if (!resume) await new Promise((resolve) => (resume = resolve));
    return { results: sends, lockedRoomIds: [] };
  });
  const first = store(sendTo('a', 1));
  await nextTurn();
  const second = store(sendTo('a', 2));
  await store(sendTo('b', 3));
  assert.deepEqual(seen, ['1', '3']);
  resume();
  await Promise.all([first, second]);
  assert.deepEqual(seen, ['1', '3', '2']);
});
