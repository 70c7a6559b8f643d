import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { tellApart } from './namesakes.js';

test('names that look the same get a tag, and others are left alone', () => {
  const names = ['민지', '민\u200b 지', 'Ann', 'ａｎｎ', '수아', '수진'];
  const people = names.map((nickname, index) => ({ id: `a${index}cdef`, nickname }));
  assert.deepEqual(
    tellApart(people).map(({ nickname }) => nickname),
    ['민지 #a0cd', '민\u200b 지 #a1cd', 'Ann #a2cd', 'ａｎｎ #a3cd', '수아', '수진']
  );
});

test('everyone in a full meetup has a colour of their own, in whatever order', () => {
  const differ = fc.property(fc.uniqueArray(fc.uuid(), { maxLength: 10 }), (ids) => {
    const people = ids.map((id) => ({ id, nickname: '수아' }));
    assert.equal(new Set(tellApart(people).map(({ tone }) => tone)).size, ids.length);
    assert.deepEqual(tellApart([...people].reverse()).reverse(), tellApart(people));
  });
  fc.assert(differ, { seed: 1 });
});
