import { readdirSync, readFileSync } from 'node:fs';

const folderOf = (language) => new URL(`../locales/${language}/`, import.meta.url);

/** The files that the app loads. system.json is read by the phone's own dialogs instead. */
export const NAMESPACES = readdirSync(folderOf('en'))
  .filter((file) => file.endsWith('.json') && file !== 'system.json')
  .map((file) => file.replace('.json', ''));

const flatten = (value, key) =>
  typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, inner]) => flatten(inner, `${key}.${name}`));

/** Every string of a language by its whole key, for tests that run in Node. */
export const stringsOf = (language) =>
  Object.fromEntries(
    NAMESPACES.flatMap((name) =>
      flatten(JSON.parse(readFileSync(new URL(`${name}.json`, folderOf(language)))), name)
    )
  );
