import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TEXT_LENGTH } from './limits.js';
import { text } from './schemas/fields.js';
import { profileSchema } from './schemas/profile.js';
import { cleanLine, cleanText } from './text.js';

fc.configureGlobal({ seed: 20270106 });

const faultOf = (schema, typed) => schema.safeParse(typed).error?.issues[0].message ?? null;
const { nickname } = profileSchema.shape;
const ENGLAND = '🏴\u{e0067}\u{e0062}\u{e0065}\u{e006e}\u{e0067}\u{e007f}';

test('a nickname holds nothing that cannot be seen', () => {
  for (const blank of [
    '\ufff0\ufff0',
    '\u{e0080}\u{e0080}',
    '\u034f\u034f\u180e',
    '\u2800\u2800',
  ]) {
    assert.equal(faultOf(nickname, blank), 'required');
  }
  for (const name of [
    '민지\u202e',
    '민\u200b지',
    'a\nb\nc',
    '민지\ufe0f',
    '민\u200d지',
    '민\u3164지',
    '\ufffc\ufffc',
  ]) {
    assert.equal(faultOf(nickname, name), 'hidden_characters', name);
  }
  for (const name of ['민지❤️', '👩🏽‍❤️‍💋‍👨🏿🏳️‍🌈', `가${ENGLAND}`, '1️⃣번', '샘플러', 'Jo Ann']) {
    assert.equal(nickname.parse(` ${name}\n`), name);
  }
});

test('a one-line field holds no line break and no change of direction', () => {
  assert.equal(text(TEXT_LENGTH.title).parse('커피\r\n한잔\u2028\u202e해요'), '커피 한잔 해요');
  assert.equal(text(TEXT_LENGTH.message).parse('커피\n한잔 ❤️\n'), '커피\n한잔 ❤️');
  assert.equal(faultOf(text(TEXT_LENGTH.message), '\u{e0080}\u034f'), 'required');
});

test('cleaning twice changes nothing more', () => {
  const awkward = fc.constantFrom(...'\n \u200b\u202e\u0301\u0323\ufe0f\u1100\u1161a가❤');
  const unit = fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 2 }));
  fc.assert(
    fc.property(fc.string({ unit }), fc.constantFrom(cleanText, cleanLine), (typed, clean) =>
      assert.equal(clean(clean(typed)), clean(typed))
    ),
    { numRuns: 2000 }
  );
});
