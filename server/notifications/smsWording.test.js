import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { kindsWhere, LANGUAGES } from '../../rules/notifications.js';
import { planChangeOf } from '../../rules/planChange.js';
import { fromSeoulWallClock } from '../../rules/testing/seoulWallClock.js';
import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { smsFor } from './smsWording.js';

test('every SMS fits in 90 bytes of EUC-KR, and holds no place name', () => {
  const now = fromSeoulWallClock('2027-12-24T18:00').valueOf();
  const plan = fc.record({
    startAt: fc.constantFrom(0, 1, 5).map((days) => new Date(now + days * DAY_MS + HOUR_MS)),
    durationMin: fc.constantFrom(30, 240),
    placeName: fc.constantFrom('TYPED 1', 'TYPED 2'),
    placeLat: fc.constantFrom(37.555, 37.556),
  });
  const sentBySms = [...kindsWhere(({ urgent, sms }) => urgent || sms !== 'urgent'), 'invited'];
  const kinds = fc.subarray(sentBySms, { minLength: 1, maxLength: 2 });
  fc.assert(
    fc.property(
      plan,
      plan,
      kinds,
      fc.constantFrom(...LANGUAGES),
      fc.constantFrom('joined', 'warned'),
      (before, after, told, language, outcome) => {
        const data = { change: planChangeOf(before, after) };
        const news = told.map((kind) => ({
          kind,
          isNews: true,
          data: kind === 'plan_changed' ? data : { outcome },
        }));
        const text = smsFor(news, { ...after, endAt: after.startAt, language }, now) ?? '';
        const bytes = iconv.encode(text, 'euc-kr');
        assert.equal(iconv.decode(bytes, 'euc-kr'), text);
        assert.ok(bytes.length <= 90 && !/TYPED|undefined/.test(text), text);
      }
    ),
    { seed: 12, numRuns: 2000 }
  );
});
