import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isReservedName } from './reservedNames.js';

test('a name that passes for the service or its staff is reserved, in any look', () => {
  const names = [
    ...['Admin', 'Staff', '운영진', '번개 고객센터', '시스템', '탈퇴한 회원', '탈퇴한 사용자'],
    ...[
      'Deleted user',
      '운 영 자',
      '[관리자]',
      '번개운영팀',
      '운영자님',
      '운영1팀',
      'Beongae Team',
    ],
    ...['Аdmin', 'ΑDΜΙΝ', 'adm1n', 'admin01', '4dmin', 'adrnin', 'ａｄｍｉｎ', '𝐀𝐝𝐦𝐢𝐧', 'ᴀᴅᴍɪɴ'],
    ...['Ádmin', '$taff', 'M0derator', 'ㅇㅜㄴ영자', '⚡번개⚡', '하늘 (샘플)', 'Sky[Sample]'],
  ];
  assert.deepEqual(names.filter(isReservedName), names);
});

test('an ordinary name that holds such a word is free', () => {
  const names = [
    '카페운영자',
    '번개맨',
    'badminton',
    'Stafford',
    '체중관리자',
    '신입 회원',
    'modern',
  ];
  assert.deepEqual([...names, '시스템공학도', '샘플러', '1004', ''].filter(isReservedName), []);
});

test("a nickname cannot pass for the app's own words, however it is spaced or cased", () => {
  const words = fc.constantFrom(
    '탈퇴한사용자',
    'deleteduser',
    '운영자',
    '민지(샘플)',
    'Jo(sample)'
  );
  const respell = fc.constantFrom(
    (word) => word.toUpperCase(),
    (word) => word.normalize('NFD'),
    (word) => word.replace(/[!-~]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0))
  );
  fc.assert(
    fc.property(words, respell, fc.nat(), (word, spell, at) => {
      const spaced = [...word].toSpliced(at % word.length, 0, ' ').join('');
      assert.ok(isReservedName(spell(spaced)));
    }),
    { seed: 20270106 }
  );
});
