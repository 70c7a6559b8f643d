import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { glob } from 'tinyglobby';
import { APP, finishedQuietly, PIPED, ROOT, startExpo } from './run.js';
import { subsetWebIcons } from './webIcons.js';

const DIST = path.join(APP, 'dist');
const FINGERPRINT = path.join(APP, 'generated/web-fingerprint');

async function sourceFingerprint() {
  const files = await glob(['app/**', 'rules/**', 'scripts/lib/web*.js', 'package-lock.json'], {
    cwd: ROOT,
    ignore: ['app/{dist,generated,node_modules,ios,android,testing}/**', '**/*.test.*'],
  });
  const hash = createHash('sha256');
  for (const file of files.sort()) hash.update(file).update(await readFile(path.join(ROOT, file)));
  return hash.digest('hex');
}

// Level 10 is within 2% of the best, in a third of the time.
const brotli = (bytes) =>
  promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } });

async function precompress(file) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await brotli(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes));
}

/** Exports the web app to app/dist, unless that was built from these same sources. */
export async function ensureWebBuild() {
  const fingerprint = await sourceFingerprint();
  const built = existsSync(FINGERPRINT) && existsSync(path.join(DIST, 'index.html'));
  if (built && (await readFile(FINGERPRINT, 'utf8')) === fingerprint) return;

  const env = { WEB_ICONS: await subsetWebIcons() };
  await writeFile(FINGERPRINT, 'unfinished');
  const expo = startExpo(['export', '--platform', 'web'], { env, stdio: PIPED });
  await finishedQuietly('Building the web app', expo);
  const texts = await glob('**/*.{js,css,html,ttf}', { cwd: DIST, absolute: true });
  await Promise.all(texts.map(precompress));
  await writeFile(FINGERPRINT, fingerprint);
}
