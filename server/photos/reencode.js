// The program that decoder.js runs. It answers each `{ bytes, shape }` with a `picture` or a `refusal`.
import { constants, getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import { fitPhoto, MAX_PHOTO_BYTES, MAX_SIDE_PX } from '../../rules/photoSize.js';

const MAX_PIXELS = 64 * 2 ** 20;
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

const SIZES = {
  portrait: () => ({ width: 512, height: 512 }),
  chat: fitPhoto,
};

async function encode(picture, quality) {
  const { data, info } = await picture.jpeg({ quality }).toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}

/** Quality gives way before size, since small text survives that better. */
async function withinBound(original) {
  let picture = original;
  let scale = 1;
  while (picture.jpeg.length > MAX_PHOTO_BYTES) {
    const [width, height] = [original.width, original.height].map((side) =>
      Math.ceil(side * scale)
    );
    picture = await encode(sharp(original.jpeg).resize(width, height), 50);
    scale *= 0.95 * Math.sqrt(MAX_PHOTO_BYTES / picture.jpeg.length);
  }
  return picture;
}

async function reencode(bytes, shape) {
  const picture = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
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
  picture.resize(SIZES[shape](header.autoOrient)).flatten({ background: 'white' });
  return { picture: await withinBound(await encode(picture, 80)) };
}

// Texts come first when the cores are busy.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
sharp.cache(false);
sharp.concurrency(1);
process.on('message', async ({ bytes, shape }) => {
  const outcome = await reencode(bytes, shape).catch(() => ({ refusal: 'not_an_image' }));
  // It fails only if the parent has gone.
  process.send({ ...outcome, isBloated: process.memoryUsage.rss() > MAX_KEPT_BYTES }, () => {});
});
