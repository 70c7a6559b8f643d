import { constants, crc32, deflateRawSync } from 'node:zlib';

// A gzip stream can be joined from pieces that were compressed apart, as pigz does (RFC 1951 and 1952).

const GZIP_HEADER = Buffer.from('1f8b08000000000000ff', 'hex');
const EMPTY_LAST_BLOCK = Buffer.from('0300', 'hex');
const CRC_POLYNOMIAL = 0xedb88320;
const POLYNOMIAL_ONE = 0x80000000;

function toPiece(bytes, deflated) {
  const crc = crc32(bytes);
  // What these bytes multiply the CRC before them by. So a joined CRC needs none of the bytes.
  const crcFactor = bytes.length > 0 ? crc32(bytes, POLYNOMIAL_ONE) ^ crc : POLYNOMIAL_ONE;
  return { deflated, length: bytes.length, crc, crcFactor };
}

/** `dictionary`, if given, must be the bytes that come just before this piece in the stream. */
export function compressedPiece(bytes, dictionary) {
  const options = {
    level: constants.Z_BEST_SPEED,
    finishFlush: constants.Z_SYNC_FLUSH,
    dictionary,
  };
  // A copy, since zlib returns a view of a much larger buffer.
  return toPiece(bytes, new Uint8Array(deflateRawSync(bytes, options)));
}

/** For a few bytes, which are not worth starting a compressor for. */
export function storedPiece(text) {
  const bytes = Buffer.from(text);
  const blockHeader = Buffer.alloc(5);
  blockHeader.writeUInt16LE(bytes.length, 1);
  blockHeader.writeUInt16LE(bytes.length ^ 0xffff, 3);
  return toPiece(bytes, Buffer.concat([blockHeader, bytes]));
}

/** The product of two polynomials modulo the CRC's own, as in zlib's `crc32_combine`, which Node lacks. */
function multiply(a, b) {
  let product = 0;
  for (let bits = a | 0; bits !== 0; bits <<= 1) {
    if (bits < 0) product ^= b;
    b = (b >>> 1) ^ (-(b & 1) & CRC_POLYNOMIAL);
  }
  return product;
}

export function joinAsGzip(pieces) {
  const trailer = Buffer.alloc(8);
  trailer.writeInt32LE(pieces.reduce((crc, next) => multiply(crc, next.crcFactor) ^ next.crc, 0));
  trailer.writeUInt32LE(
    pieces.reduce((total, { length }) => total + length, 0),
    4
  );
  const blocks = pieces.map(({ deflated }) => deflated);
  return Buffer.concat([GZIP_HEADER, ...blocks, EMPTY_LAST_BLOCK, trailer]);
}
