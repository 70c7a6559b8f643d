import { NOTIFICATION_KINDS } from '../../../rules/notificationKinds.js';
import { isKnownKind, toNotice } from './notices';

const now = Date.now();
const base = {
  id: 'n1',
  meetupId: 'm1',
  meetupTitle: '커피',
  startAt: now,
  actor: { nickname: '라떼' },
};

test('every kind has its words', () => {
  const kinds = Object.keys(NOTIFICATION_KINDS).filter((kind) => kind !== 'plan_changed');
  for (const kind of kinds) expect(toNotice({ ...base, kind }, now).text).not.toMatch(/news\.|{{/);
  expect(isKnownKind({ kind: 'from_a_newer_server' })).toBe(false);
});

test('a long old place leaves room for the new one', () => {
  const change = {
    from: { placeName: '가'.repeat(60), placeLat: 1 },
    to: { placeName: '옆 가게', placeLat: 2 },
  };
  expect(toNotice({ ...base, kind: 'plan_changed', change }, now).text).toBe(
    `Place: ${'가'.repeat(14)}… → 옆 가게`
  );
});
