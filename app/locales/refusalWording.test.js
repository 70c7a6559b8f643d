import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { glob } from 'tinyglobby';
import { stringsOf } from '../testing/strings.js';

const ROOT = new URL('../../', import.meta.url);
const read = (file) => readFile(new URL(file, ROOT), 'utf8');

// A row of a `defineRefusals` table, a Refusal made directly, and a code for an HTTP status.
const CODE = /(\w+): \[\s*[45]\d\d,|new Refusal\(\s*\d+,\s*'(\w+)'|\b4\d\d: '(\w+)'/g;

const files = await glob('server/**/*.js', { cwd: ROOT, ignore: '**/*.test.js' });
const source = (await Promise.all(files.map(read))).join('\n');
const codes = [...new Set([...source.matchAll(CODE)].map((match) => match.findLast(Boolean)))];

test('the search finds each way of declaring a code', () => {
  for (const code of ['wrong_code', 'rate_limited', 'too_large'])
    assert.ok(codes.includes(code), code);
});

for (const language of ['en', 'ko']) {
  test(`the app words every refusal of the server in ${language}`, () => {
    const wording = stringsOf(language);
    assert.deepEqual(
      codes.filter((code) => !wording[`errors.${code}`]),
      []
    );
  });
}
