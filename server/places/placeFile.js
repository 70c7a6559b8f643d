import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { CsvError, parse } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { binaryKindOf, encodingOf } from '../importing/encoding.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { layoutOf } from './layouts.js';
import { readPlace } from './readPlace.js';

const HEAD_BYTES = 256 * 1024;
const HEADER_WITHIN_LINES = 20;
const DELIMITERS = [',', '\t', ';', '|'];
const CSV = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_quotes: true,
  relax_column_count: true,
  // Without a bound, one unclosed quote would pull the rest of the file into memory.
  max_record_size: 64 * 1024,
};

/** The header may stand under a title, so it is the line that names the most that we need. */
function findHeader(text, nameColumn) {
  const candidates = text.split(/\r\n|\n|\r/, HEADER_WITHIN_LINES).flatMap((line, index) =>
    DELIMITERS.map((delimiter) => {
      const [cells = []] = parseText(line, { ...CSV, delimiter, skip_records_with_error: true });
      return { layout: layoutOf(cells, nameColumn), delimiter, headerLine: index + 1 };
    })
  );
  return candidates.reduce((a, b) => (b.layout.faults.length < a.layout.faults.length ? b : a));
}

/** A place file's encoding, delimiter and layout, from its start. Refuses one it cannot read. */
export async function inspectPlaceFile(file, nameColumn) {
  const refuse = (cause) => new OperatorError(`${file} ${cause}. Nothing was imported.`);
  if ((await stat(file)).isDirectory()) throw refuse('is a folder: name the files in it');
  const head = await buffer(createReadStream(file, { end: HEAD_BYTES }));
  if (head.length === 0) throw refuse('is empty');
  const binaryKind = binaryKindOf(head);
  if (binaryKind) throw refuse(`is ${binaryKind}: unpack it, or save it as CSV`);
  const encoding = encodingOf(head);
  const header = findHeader(iconv.decode(head, encoding), nameColumn);
  const { faults } = header.layout;
  if (faults.length > 0) throw refuse(faults.join(', and '));
  return { file, encoding, ...header };
}

const lineBreaksIn = (cell) => cell.match(/\r\n|\n|\r/g)?.length ?? 0;

/** Streams an inspected file's rows, each as `readPlace` gives it, with its `line`. */
export async function* readPlaceFile({ file, encoding, delimiter, headerLine, layout }, onBytes) {
  const bytes = createReadStream(file).on('data', (chunk) => onBytes(chunk.length));
  // An error anywhere in the pipeline comes out of its last stream, in the loop below.
  const rows = pipeline(
    bytes,
    iconv.decodeStream(encoding),
    parse({ ...CSV, delimiter }),
    () => {}
  );
  let nextLine = 1;
  try {
    for await (const cells of rows) {
      const line = nextLine;
      nextLine += 1 + lineBreaksIn(cells.join(' '));
      const isData = line > headerLine && cells.some((cell) => cell.trim() !== '');
      if (isData) yield { line, ...readPlace(cells, layout) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new OperatorError(
      `${file} has a quote that is never closed, or a row of over 64 KB, ` +
        `after its first ${error.records} rows. Nothing was imported.`
    );
  }
}
