import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseBirthDate } from './birthDate.js';

test('a birth date is read in every usual way of typing it', () => {
  const typings = ['19950302', '950302', '1995-03-02', ' 1995. 3. 2. ', '95/3/2', '1995년 3월 2일'];
  for (const typed of [...typings, '１９９５０３０２']) {
    assert.equal(parseBirthDate(typed, 2027), '1995-03-02', typed);
  }
});

test('a two-digit year is never in the future', () => {
  assert.equal(parseBirthDate('270101', 2027), '2027-01-01');
  assert.equal(parseBirthDate('280101', 2027), '1928-01-01');
});

test('what is incomplete or has the year last is not guessed at', () => {
  for (const typed of ['', '1995', '1995032', '03/02/1995', '199503021', 'March']) {
    assert.equal(parseBirthDate(typed, 2027), null, typed);
  }
});
