import { readFileSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';

const folderOf = (language) => path.join(import.meta.dirname, '../locales', language);

// The files that the app loads. system.json is read by the phone's own dialogs instead.
const FILES = globSync('**/*.json', { cwd: folderOf('en'), ignore: 'system.json' });
const namespaceOf = (file) => file.split(/[./]/)[0];

export const NAMESPACES = [...new Set(FILES.map(namespaceOf))];

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

/** Every string of a language by its whole key, for tests that run in Node. */
export const stringsOf = (language) =>
  Object.fromEntries(
    FILES.flatMap((file) =>
      flatten(JSON.parse(readFileSync(path.join(folderOf(language), file))), namespaceOf(file))
    )
  );
