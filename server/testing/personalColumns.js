import { openTestDatabase } from './testDatabase.js';

// Every other table counts as personal, so a new one must be thought about.
const ABOUT_NOBODY = [
  'facts',
  'epoch',
  'dongs',
  'places',
  'unannouncedMeetups',
  'codeSms',
  'tallies',
];

const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** The names of the columns of each table that holds anything of a person. */
export async function personalColumns() {
  const db = await openTestDatabase();
  const tables = await db.introspection.getTables().finally(() => db.destroy());
  return Object.fromEntries(
    tables
      .map(({ name, columns }) => [camelCase(name), columns.map((one) => camelCase(one.name))])
      .filter(([name]) => !ABOUT_NOBODY.includes(name))
  );
}
