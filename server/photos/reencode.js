// The program that decoder.js runs. It answers each `{ file, size }` with a `picture` or a `refusal`.
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';

const MAX_PIXELS = 64 * 2 ** 20;
const MAX_SIDE_PX = 16_384;
const MAX_DECODER_BYTES = 100 * 2 ** 20;

// What it may keep between pictures. Node and sharp alone take about 70 MB.
const MAX_KEPT_BYTES = 110 * 2 ** 20;

const bytesPerPixel = ({ channels, depth }) => channels * (depth === 'uchar' ? 1 : 2);
// Resizing keeps about this many rows of its input, in several copies.
const STREAMED_ROWS = 2000;

// What each decoder holds in memory, as measured. Only a plain JPEG or PNG is read row by row.
const DECODER_BYTES = {
  jpeg: ({ width, height, channels, isProgressive }) =>
    isProgressive ? width * height * channels * 2 : 0,
  png: (header) =>
    header.width *
    (Math.min(header.height, STREAMED_ROWS) + (header.isProgressive ? header.height : 0)) *
    bytesPerPixel(header),
  webp: ({ width, height }) => width * height * 6,
  gif: ({ width, height }) => width * height * 10,
  heif: (header) => header.width * header.height * (header.depth === 'uchar' ? 24 : 40),
};

async function reencode(file, size) {
  const picture = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await picture.metadata();
  const { format, width, height } = header;
  if (!DECODER_BYTES[format]) return { refusal: 'not_an_image' };
  if (
    width * height > MAX_PIXELS ||
    Math.max(width, height) > MAX_SIDE_PX ||
    DECODER_BYTES[format](header) > MAX_DECODER_BYTES
  ) {
    return { refusal: 'photo_too_large' };
  }
  const { data, info } = await picture
    .resize(size)
    .flatten({ background: 'white' })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  return { picture: { jpeg: data, width: info.width, height: info.height } };
}

// Texts come first when the cores are busy.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);
sharp.concurrency(1);
process.on('message', async ({ file, size }) => {
  const outcome = await reencode(file, size).catch(() => ({ refusal: 'not_an_image' }));
  // It fails only if the parent has gone.
  process.send({ ...outcome, isBloated: process.memoryUsage.rss() > MAX_KEPT_BYTES }, () => {});
});
