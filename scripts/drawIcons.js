import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../app/palette.js';
import { APP } from './lib/run.js';

// Redraws app/assets/icons: a lightning bolt (번개) cut out of a map pin, on a 100 × 100 grid.
const { primary: INDIGO, onPrimary: WHITE } = colors;
const PIN = 'M50 98C40 86 13 63 13 39a37 37 0 0 1 74 0C87 63 60 86 50 98Z';
const BOLT = 'M56 15 33 45h14l-4 23 24-32H52Z';

const ICONS = {
  icon: { size: 1024, scale: 0.62, color: WHITE, ground: INDIGO },
  // Android masks an adaptive icon down to its middle two thirds.
  mark: { size: 1024, scale: 0.44, color: WHITE },
  splash: { size: 512, scale: 0.66, color: INDIGO },
  notification: { size: 96, scale: 0.92, color: WHITE },
  favicon: { size: 64, scale: 1, color: INDIGO },
};

for (const [name, { size, scale, color, ground }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    <path d="${PIN}${BOLT}" fill="${color}" fill-rule="evenodd"
      transform="translate(50 50) scale(${scale}) translate(-50 -50)"/>
  </svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store refuses an icon that has an alpha channel.
  if (ground) image.flatten({ background: ground });
  await image.toFile(path.join(APP, `assets/icons/${name}.png`));
}
