import iconv from 'iconv-lite';
import * as z from 'zod';
import { dongCode } from '../../rules/schemas/fields.js';
import { cleanText } from '../../rules/text.js';
import { polygonsOf } from '../../rules/tiles.js';
import { coordinateFault } from '../importing/coordinates.js';
import { binaryKindOf, encodingOf } from '../importing/encoding.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { describeShape } from './shape.js';

// Checked before cleaning, whose time grows with the square of a run of combining marks.
const MAX_PROPERTY_LENGTH = 200;

const isListOf = (isItem, least) => (value) =>
  Array.isArray(value) && value.length >= least && value.every(isItem);
const isPolygon = isListOf(isListOf(isListOf(Number.isFinite, 2), 3), 1);

const outlineSchema = z
  .object({ type: z.enum(['Polygon', 'MultiPolygon']), coordinates: z.unknown() })
  .refine((outline) => isListOf(isPolygon, 1)(polygonsOf(outline)));

function readFeatures({ name, bytes }) {
  const refuse = (cause) => new OperatorError(`${name} ${cause}`);
  const binaryKind = binaryKindOf(bytes);
  if (binaryKind) throw refuse(`is ${binaryKind}. Boundaries must be GeoJSON.`);
  let json;
  try {
    json = JSON.parse(iconv.decode(bytes, encodingOf(bytes)));
  } catch (error) {
    throw refuse(`is not valid JSON, or is cut short: ${error.message}`);
  }
  if (json?.type === 'Topology') throw refuse('is TopoJSON. Convert it to GeoJSON.');
  if (json?.type === 'Feature') return [json];
  if (!Array.isArray(json?.features)) throw refuse('is not a GeoJSON FeatureCollection.');
  if (json.features.length === 0) throw refuse('has no features.');
  return json.features;
}

// Tools that pass through a shapefile write property names in capitals.
function textProperty(feature, name, where) {
  const [, value] =
    Object.entries(feature?.properties ?? {}).find(([key]) => key.toLowerCase() === name) ?? [];
  const text = ['string', 'number'].includes(typeof value) ? String(value) : '';
  if (text.length <= MAX_PROPERTY_LENGTH) return cleanText(text);
  throw new OperatorError(`${where} has over ${MAX_PROPERTY_LENGTH} characters in ${name}.`);
}

// The source writes a city's district as one word: 수원시팔달구.
const spaced = (district) => district.replace(/^(.+시)(\S+구)$/, '$1 $2');

function outlineFault(geometry) {
  if (!outlineSchema.safeParse(geometry).success) return 'no valid Polygon or MultiPolygon';
  for (const [lng, lat] of polygonsOf(geometry).flat(2)) {
    const fault = coordinateFault({ lat, lng });
    if (fault) return `${fault}: [${lng}, ${lat}]`;
  }
  return null;
}

function readDong(feature, where) {
  const [code, fullName, district] = ['adm_cd2', 'adm_nm', 'sggnm'].map((name) =>
    textProperty(feature, name, where)
  );
  const refuse = (fault) =>
    new OperatorError(`${where}${fullName ? ` (${fullName})` : ''} has ${fault}.`);
  const fault = outlineFault(feature?.geometry);
  if (fault) throw refuse(fault);
  if (!dongCode.safeParse(code).success) throw refuse('no 10-digit code in the property adm_cd2');
  if (!fullName) throw refuse('no name in the property adm_nm');
  if (/[\ufffd\0]/.test(fullName + district)) throw refuse('a name with damaged characters');
  const words = fullName.split(/\s+/);
  return {
    code,
    name: words.at(-1),
    district: spaced(district || (words.at(-2) ?? '')),
    ...describeShape(feature.geometry),
  };
}

/** The rows of `dongs` for GeoJSON `files`. The first fault stops it, and is named. */
export function parseDongs(files) {
  const seenAt = new Map();
  return files.flatMap((file) =>
    readFeatures(file).map((feature, index) => {
      const where = `${file.name}: feature ${index + 1}`;
      const dong = readDong(feature, where);
      if (seenAt.has(dong.code)) {
        throw new OperatorError(
          `${where} repeats the code ${dong.code} of ${seenAt.get(dong.code)}. ` +
            'Import one edition at a time, with one feature for each dong.'
        );
      }
      seenAt.set(dong.code, where);
      return dong;
    })
  );
}
