import { readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';
import { OperatorError } from '../runtime/OperatorError.js';

export const MIGRATIONS_FOLDER = new URL('./migrations/', import.meta.url);

/** A migration file default-exports its SQL statements. */
async function loadMigration(file) {
  const { default: statements } = await import(new URL(file, MIGRATIONS_FOLDER));
  const up = async (db) => {
    for (const statement of statements) await sql.raw(statement).execute(db);
  };
  return [file.replace(/\.js$/, ''), { up }];
}

async function getMigrations() {
  const files = await readdir(MIGRATIONS_FOLDER);
  return Object.fromEntries(await Promise.all(files.map(loadMigration)));
}

export const migratorOf = (db) =>
  new Migrator({ db: db.withoutPlugins(), provider: { getMigrations } });

/** Runs in one transaction under an advisory lock, so nodes may start together. */
export async function migrate(db) {
  const { error } = await migratorOf(db).migrateToLatest();
  const [, unknown] = error?.message.match(/executed migration (\S+) is missing/) ?? [];
  if (unknown) {
    throw new OperatorError(
      `A newer Beongae has upgraded this database (migration ${unknown}), and this version ` +
        'cannot use it. Install the newer version here too, or restore a backup from before the ' +
        'upgrade. Nothing was changed.'
    );
  }
  if (error) throw error;
}
