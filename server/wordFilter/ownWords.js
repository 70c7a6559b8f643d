import { readFile } from 'node:fs/promises';
import iconv from 'iconv-lite';
import { cleanText } from '../../rules/text.js';
import { encodingOf } from '../importing/encoding.js';
import { OperatorError } from '../runtime/OperatorError.js';

/** The operator's blocked words, one to a line. */
export async function readOwnWords(file) {
  if (!file) return [];
  const bytes = await readFile(file).catch(({ code }) => {
    throw new OperatorError(`BLOCKED_WORDS_FILE cannot be read: ${file} (${code}).`);
  });
  return iconv
    .decode(bytes, encodingOf(bytes))
    .split(/[\r\n]/)
    .map(cleanText)
    .filter(Boolean);
}
