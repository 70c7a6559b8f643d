import sharp from 'sharp';
import { tap } from './controls.js';

/** A JPEG with as much detail as a camera's, and the place where it was taken. */
export function cameraPicture({ width, height }) {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  return sharp({
    create: { width: width / 4, height: height / 4, channels: 3, background: 'grey', noise },
  })
    .png()
    .toBuffer()
    .then((grain) =>
      sharp(grain)
        .resize(width, height)
        .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 19/1' } })
        .jpeg({ quality: 92 })
        .toBuffer()
    );
}

export const widthOfPicture = (within) =>
  within.locator('img').evaluate((picture) => picture.naturalWidth);

/** Opens the photo library, and resolves to the function that picks a JPEG from it. */
export async function openLibrary(page) {
  await tap(page, 'Send a photo');
  const choosing = page.waitForEvent('filechooser');
  await tap(page, 'Choose from library');
  const chooser = await choosing;
  return (buffer) => chooser.setFiles({ name: 'table.jpg', mimeType: 'image/jpeg', buffer });
}

/** Opens the menu of the message with this text, and picks `action`. */
export async function actOn(page, text, action) {
  const bubble = page.getByTestId('timeline').getByText(text, { exact: true }).last();
  await bubble.click({ button: 'right' });
  await tap(page.getByRole('dialog'), action);
}
