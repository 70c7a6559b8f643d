import path from 'node:path';
import sharp from 'sharp';
import { colors } from '../app/palette.js';
import { APP } from './lib/run.js';

// Redraws app/assets/icons and a link's picture. The mark is a lightning bolt (번개) cut out of a map pin,
// on a 100 × 100 grid.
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

// Messengers crop a link's picture to a square or a strip, so all of it stands in the middle.
const mark = await sharp(path.join(APP, 'assets/icons/mark.png')).resize(560).toBuffer();
const { data: name, info } = await sharp({
  text: {
    text: `<span foreground="${WHITE}">번개 Beongae</span>`,
    font: 'Pretendard Bold 76',
    fontfile: path.join(APP, 'assets/fonts/Pretendard-Bold.otf'),
    rgba: true,
  },
})
  .png()
  .toBuffer({ resolveWithObject: true });
await sharp({ create: { width: 1200, height: 630, channels: 3, background: INDIGO } })
  .composite([
    { input: mark, left: 320, top: -20 },
    { input: name, left: Math.round(600 - info.width / 2), top: 425 },
  ])
  .png({ palette: true })
  .toFile(path.join(APP, 'public/invitation.png'));
