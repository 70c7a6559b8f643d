import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { startRefusal } from '../../../rules/planning.js';
import { fromSeoulWallClock } from '../../../rules/testing/seoulWallClock.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../rules/time.js';
import {
  checkEdit,
  checkNewMeetup,
  minAgeAfterCategory,
  newMeetupValues,
  valuesOfMeetup,
  valuesToRepeat,
} from './meetupForm.js';
import { nearestStart, startGrid, startPresets } from './startTimes.js';

const seoul = (time) => fromSeoulWallClock(`2027-01-${time}`).valueOf();
const NOW = seoul('06T17:58');
const anyNow = fc.integer({ min: NOW, max: NOW + DAY_MS });
const SEEDED = { seed: 1, numRuns: 200 };

describe('start times', () => {
  test('presets are round Seoul times, and the evening moves on once it is too soon', () => {
    assert.deepEqual(startPresets(NOW), {
      halfHour: seoul('06T18:30'),
      hour: seoul('06T19:00'),
      evening: seoul('06T19:00'),
    });
    assert.equal(startPresets(seoul('06T18:46')).tomorrowEvening, seoul('07T19:00'));
    assert.equal(startPresets(seoul('07T00:10')).evening, seoul('07T19:00'));
  });

  test('hosting again keeps the old time, or takes one within two minutes of the earliest', () => {
    const offset = fc.integer({ min: -HOUR_MS + 1, max: 2 * HOUR_MS });
    const property = fc.property(anyNow, offset, (now, ms) => {
      const cancelled = { startAt: new Date(now + ms).toISOString(), durationMin: 60 };
      const { startAt } = valuesToRepeat(cancelled, now);
      assert.equal(startRefusal(startAt, now), null);
      assert.ok(startAt === cancelled.startAt || startRefusal(startAt, now + 2 * MINUTE_MS));
    });
    fc.assert(property, SEEDED);
  });

  test('whatever the picker offers is allowed, and each row has one choice', () => {
    const offset = fc.integer({ min: -DAY_MS, max: 8 * DAY_MS });
    const property = fc.property(anyNow, offset, (now, ms) => {
      const rows = Object.values(startGrid(nearestStart(now + ms, now), now));
      for (const row of rows) assert.equal(row.filter((cell) => cell.selected).length, 1);
      const offered = [...rows.flat().map((cell) => cell.at), ...Object.values(startPresets(now))];
      for (const at of offered) assert.equal(startRefusal(at, now), null);
    });
    fc.assert(property, SEEDED);
  });

  test('every allowed five-minute mark is four taps away', () => {
    const mark = fc.integer({ min: 4, max: 7 * 24 * 12 - 1 });
    const property = fc.property(anyNow, mark, (now, marks) => {
      const wanted = now - (now % (5 * MINUTE_MS)) + marks * 5 * MINUTE_MS;
      const reached = ['days', 'halves', 'hours', 'minutes'].reduce((at, row) => {
        const cell = startGrid(at, now)[row].findLast(({ from }) => from <= wanted);
        assert.equal(cell.disabled, false);
        return cell.at;
      }, startPresets(now).hour);
      assert.equal(reached, wanted);
    });
    fc.assert(property, SEEDED);
  });
});

describe('the meetup form', () => {
  const home = { centerLat: 37.553, centerLng: 126.9, expiresAt: NOW + DAY_MS };
  const me = { age: 31, gender: 'f', neighborhoods: [home] };
  const venue = { placeName: '망원역', placeAddress: '', placeLat: 37.556, placeLng: 126.91 };
  const filled = { ...newMeetupValues(NOW), title: '퇴근하고 커피', venue };
  const check = (changes) => checkNewMeetup({ ...filled, ...changes }, me, NOW);

  test('a title and a place are all that it needs', () => {
    assert.deepEqual(check({}).faults, {});
    assert.deepEqual(check({ title: ' ', venue: null }).faults, {
      title: 'title_length',
      venue: 'required',
    });
  });

  test('an age is read as people type it, or refused with its range', () => {
    for (const minAge of ['25', ' 25 ', '２５', '25세', '25 살']) {
      assert.equal(check({ minAge }).input.minAge, 25);
    }
    for (const minAge of ['17', '2.5', '-20', '스물', '1e2']) {
      assert.deepEqual(check({ minAge }).faults, { minAge: 'age_range' });
    }
    assert.equal(check({ minAge: '30', maxAge: '29' }).faults.maxAge, 'ages_reversed');
  });

  test('a condition that the host misses is named at its own field', () => {
    assert.deepEqual(check({ minAge: '20', maxAge: '30', genderLimit: 'm' }).faults, {
      maxAge: 'conditions_exclude_host',
      genderLimit: 'conditions_exclude_host',
    });
  });

  test('Drinks fills in 19, and never overwrites a typed age', () => {
    assert.equal(minAgeAfterCategory('cafe', 'drinks', ''), '19');
    assert.equal(minAgeAfterCategory('drinks', 'walk', '19'), '');
    assert.equal(minAgeAfterCategory('cafe', 'drinks', '25'), '25');
    assert.equal(minAgeAfterCategory('drinks', 'walk', '25'), '25');
  });

  test('an edit holds only what was touched, and only that is checked', () => {
    const meetup = { ...check({}).input, participantCount: 1 };
    const initial = valuesOfMeetup(meetup);
    const expired = { ...me, neighborhoods: [] };
    const edit = (changes, now) =>
      checkEdit({ ...initial, ...changes }, { typed: changes, meetup }, expired, now);

    const justBefore = NOW + HOUR_MS;
    assert.deepEqual(edit({ maxParticipants: 5 }, justBefore), {
      input: { maxParticipants: 5 },
      faults: {},
    });
    const renamed = { ...venue, placeName: '망원역 2번 출구' };
    assert.deepEqual(edit({ venue: renamed }, justBefore), { input: renamed, faults: {} });
    assert.deepEqual(edit({ title: '다른 제목으로' }, justBefore + 10 * MINUTE_MS).faults, {
      root: 'meetup_started',
    });
  });
});
