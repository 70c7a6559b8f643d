import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { glob } from 'tinyglobby';
import { APP, ROOT } from './run.js';

const ICON_PACKAGE = path.join(
  ROOT,
  'node_modules/@react-native-vector-icons/material-design-icons'
);
// Paper draws a few icons of its own, such as a selected chip's tick.
const NAMING_ICONS = [
  'app/{components,navigation,stores,utils}/**/*.{js,jsx}',
  'app/palette.js',
  'rules/*Kinds.js',
  'node_modules/react-native-paper/src/components/**/*.tsx',
];

async function quotedWords() {
  const files = await glob(NAMING_ICONS, { cwd: ROOT, absolute: true });
  const sources = await Promise.all(files.map((file) => readFile(file, 'utf8')));
  return new Set(sources.join('\n').match(/(?<=['"])[a-z0-9-]+(?=['"])/g));
}

/**
 * Cuts the 1.3 MB icon font and its list of names down to the icons that the source names.
 * Returns their folder, for app/metro.config.cjs to use in place of the package's files.
 */
export async function subsetWebIcons() {
  const read = (file) => readFile(path.join(ICON_PACKAGE, file));
  const words = await quotedWords();
  const used = Object.entries(JSON.parse(await read('glyphmaps/MaterialDesignIcons.json'))).filter(
    ([name]) => words.has(name)
  );
  const glyphs = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
  const font = await subsetFont(await read('fonts/MaterialDesignIcons.ttf'), glyphs);

  const folder = path.join(APP, 'generated');
  await mkdir(folder, { recursive: true });
  await writeFile(path.join(folder, 'MaterialDesignIcons.ttf'), font);
  await writeFile(
    path.join(folder, 'MaterialDesignIcons.json'),
    JSON.stringify(Object.fromEntries(used))
  );
  return folder;
}
