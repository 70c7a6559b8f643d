import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../rules/time.js';
import { daysLeft } from './verification.js';

test('a neighborhood has 30 days left at most, and none once it expires', () => {
  const neighborhood = { expiresAt: new Date(30 * DAY_MS).toISOString() };
  const moments = [-5000, 0, 29.5 * DAY_MS, 30 * DAY_MS, 40 * DAY_MS];
  assert.deepEqual(
    moments.map((now) => daysLeft(neighborhood, now)),
    [30, 30, 1, 0, 0]
  );
});
