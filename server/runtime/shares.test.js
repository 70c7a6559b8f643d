import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { createShares } from './shares.js';
import { SHARES } from './shareTable.js';

const sharesAt = (rateLimitScale) => createShares({ settings: { rateLimitScale } });
const waitOf = async (task) => {
  try {
    await task();
    return 0;
  } catch (error) {
    assert.deepEqual([error.status, error.code], [429, 'rate_limited']);
    return error.details.retryAfterS;
  }
};

test('every timed share refuses its owner past its size, says how long, and serves others', async () => {
  const shares = sharesAt(1);
  for (const [name, { size, perMs }] of Object.entries(SHARES).filter(([, row]) => row.perMs)) {
    await shares.spend(name, 'offender', size);
    const waitS = await waitOf(() => shares.spend(name, 'offender'));
    assert.ok(waitS > 0 && waitS <= perMs / 1000, name);
    await shares.spend(name, 'bystander');
  }
});

test('the scale loosens all but the promises to recipients', () => {
  const shares = sharesAt(2.5);
  assert.deepEqual([shares.sizeOf('sockets'), shares.sizeOf('alertsPerRecipient')], [25, 5]);
});

test('work that is refused or fails spends nothing', async () => {
  const shares = sharesAt(1);
  const { size } = SHARES.photoBytes;
  const costs = (bytes) => [
    ['exports', 'me', SHARES.exports.size],
    ['photoBytes', 'me', bytes],
  ];
  assert.ok(await waitOf(() => shares.spendOn(costs(size + 1), assert.fail)));
  await assert.rejects(
    shares.spendOn(costs(size), () => Promise.reject(new Error('full disk'))),
    /full disk/
  );
  assert.equal(await shares.spendOn(costs(size), () => 'stored'), 'stored');
});

test('what is held counts until it is given back', async () => {
  const shares = sharesAt(1);
  const hold = (key) => shares.hold('uploads', key);
  const [release] = Array.from({ length: SHARES.uploads.size }, () => hold('offender'));
  assert.ok(await waitOf(() => hold('offender')));
  hold('bystander');
  release();
  hold('offender');
});

test('recorded use has room again when the deciding record leaves the window', async () => {
  const now = 10 * DAY_MS;
  const waitAfter = (...hoursAgo) => {
    const times = hoursAgo.map((hours) => new Date(now - hours * HOUR_MS));
    return waitOf(() => sharesAt(1).requireRoom('leavesOfOneMeetup', times, now));
  };
  assert.equal(await waitAfter(1, 2), 0);
  assert.equal(await waitAfter(1, 2, 24), 0);
  assert.equal(await waitAfter(23, 1, 22, 2), 2 * 3600);
  assert.equal(await waitAfter(-9, -9, -9), 24 * 3600);
});

test('a count begun under a clock that was ahead does not outlast its window', async (t) => {
  const shares = sharesAt(1);
  const ahead = Date.now() + 9 * HOUR_MS;
  const { mock } = t.mock.method(Date, 'now', () => ahead);
  await shares.spend('requests', 'me', SHARES.requests.size);
  mock.restore();
  await shares.spend('requests', 'me', SHARES.requests.size);
  const waitS = await waitOf(() => shares.spend('requests', 'me'));
  assert.ok(waitS > 0 && waitS <= 60);
});
