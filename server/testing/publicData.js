import { existsSync } from 'node:fs';
import path from 'node:path';

const FOLDER = process.env.TEST_DATA ?? path.join(import.meta.dirname, '../../../shared/data');

/** A file of the public data sets, which are not ours to keep in the repository. */
export function publicData(name) {
  const file = path.resolve(FOLDER, name);
  if (!existsSync(file)) throw new Error(`${file} is missing. Set TEST_DATA to the data's folder.`);
  return file;
}
