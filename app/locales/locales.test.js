import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { globSync } from 'tinyglobby';
import { NAMESPACES, stringsOf } from '../testing/strings.js';

const [en, ko] = ['en', 'ko'].map(stringsOf);
const keysWhere = (strings, holds) =>
  Object.keys(strings).filter((key) => holds(strings[key], key));
const placeholdersOf = (text) => [...new Set(text.match(/{{\w+}}/g))].sort();
const withoutPlural = (key) => key.replace(/_(one|other)$/, '');

const source = globSync('{app,rules,server}/**/*.{js,jsx}', {
  cwd: fileURLToPath(new URL('../..', import.meta.url)),
  ignore: ['**/{node_modules,dist,generated,testing}/**', '**/*.test.*'],
  absolute: true,
})
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');
const KEY_START = `(?:${NAMESPACES.join('|')})\\.`;

test('both languages hold the same keys and placeholders', () => {
  // Korean has one plural form.
  const shared = keysWhere(en, (_, key) => !key.endsWith('_one'));
  assert.deepEqual(Object.keys(ko).sort(), shared.sort());
  for (const key of shared) assert.deepEqual(placeholdersOf(ko[key]), placeholdersOf(en[key]), key);
});

test('every key that the app asks for exists', () => {
  const keys = Object.keys(en).map(withoutPlural);
  const asked = [...source.matchAll(new RegExp(`\\bt\\('(${KEY_START}[\\w.]+)'`, 'g'))];
  assert.ok(asked.length > 100);
  assert.deepEqual(
    asked.map(([, key]) => key).filter((key) => !keys.includes(key)),
    []
  );
});

test('every key is used: written whole, or built from words that the source holds', () => {
  const words = new Set(source.match(/[\w-]+/g));
  const stems = source.match(new RegExp(`(?<=\`)${KEY_START}[\\w.]*(?=\\$\\{)`, 'g'));
  const partsAfter = (stem, key) => key.slice(stem.length).split('.');
  // The source joins these endings to a name, as in `${name}Placeholder`.
  const isWord = (part) =>
    words.has(part) || words.has(part.replace(/(Placeholder|Chosen|_[fm])$/, ''));
  const isUsed = (key) =>
    source.includes(`'${key}'`) ||
    stems.some((stem) => key.startsWith(stem) && partsAfter(stem, key).every(isWord));
  assert.deepEqual(
    keysWhere(en, (_, key) => !isUsed(withoutPlural(key))),
    []
  );
});

test('Korean puts no particle that depends on the last letter right after a placeholder', () => {
  assert.deepEqual(
    keysWhere(ko, (text) => /}}(이|가|을|를|은|는|와|과|으로|로|예요)/.test(text)),
    []
  );
});

test('Korean uses one term for one thing', () => {
  const REJECTED = /멤버|운영진|채팅방|Beongae|}} 님|\d (km|m)\b/;
  assert.deepEqual(
    keysWhere(ko, (text) => REJECTED.test(text)),
    []
  );
});
