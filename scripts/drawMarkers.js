import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchBrowser } from '../e2e/browser/support/browser.js';
import { colors, pinLooks } from '../app/palette.js';
import { APP, ROOT } from './lib/run.js';

// Redraws app/assets/map: the marks of MapMarker.jsx as pictures, for the phones' maps.
const SIZE = 44;
const COUNTS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50];
const ICONS = path.join(ROOT, 'node_modules/@react-native-vector-icons/material-design-icons');

const glyphs = JSON.parse(await readFile(path.join(ICONS, 'glyphmaps/MaterialDesignIcons.json')));
const fontFace = async (name, file) =>
  `@font-face { font-family: ${name}; src: url(data:font/ttf;base64,${await readFile(file, 'base64')}) }`;
const style = `
  ${await fontFace('Icons', path.join(ICONS, 'fonts/MaterialDesignIcons.ttf'))}
  ${await fontFace('Digits', path.join(APP, 'assets/fonts/Pretendard-SemiBold.otf'))}
  body { margin: 0 }
  div { display: grid; place-items: center; width: ${SIZE}px; height: ${SIZE}px; border-radius: 50% }
  .disc { box-sizing: border-box; width: 34px; height: 34px; color: ${colors.onPrimary};
    border: 2px solid ${colors.card}; box-shadow: 0 1px 3px ${colors.scrim} }`;

const disc = (css, text = '') => `<div class="disc" style="${css}">${text}</div>`;
const pin = ({ icon, color }) =>
  disc(`background: ${color}; font: 18px Icons`, `&#${glyphs[icon]};`);
const count = (least) =>
  disc(
    `background: ${colors.textSoft}; font: ${least < 10 ? 14 : 12}px Digits`,
    least < 10 ? least : `${least}+`
  );
const dot = disc(`background: ${colors.primary}; width: 20px; height: 20px; border-width: 3px`);

const markers = [
  ...Object.entries(pinLooks).map(([category, look]) => [category, pin(look)]),
  ...COUNTS.map((least) => [`count-${least}`, count(least)]),
  ['you', `<div style="background: ${colors.mapHighlight}">${dot}</div>`],
];

const browser = await launchBrowser();
for (const [suffix, deviceScaleFactor] of Object.entries({ '': 1, '@3x': 3 })) {
  const page = await browser.newPage({ deviceScaleFactor });
  const cells = markers.map(([name, face]) => `<div id="${name}">${face}</div>`);
  await page.setContent(`<style>${style}</style>${cells.join('')}`);
  for (const [name] of markers) {
    const file = path.join(APP, `assets/map/${name}${suffix}.png`);
    await page.locator(`#${name}`).screenshot({ path: file, omitBackground: true });
  }
}
await browser.close();
