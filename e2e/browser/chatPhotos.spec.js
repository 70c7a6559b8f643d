import sharp from 'sharp';
import { cameraPicture, openLibrary, widthOfPicture } from './support/chatMessages.js';
import { seatTwo } from './support/chatRoom.js';
import { alerts, tap } from './support/controls.js';
import { expect, expectAccessible, PHONE, test } from './support/fixtures.js';

const photoIn = (page) => page.getByRole('button', { name: /^Photo from 하늘/ });

/** The guest sends `picture`. Resolves to the host's page, opened afterwards with `options`. */
async function receive({ server, openApp }, picture, options) {
  const { host, guest, path } = await seatTwo(server);
  const sender = await openApp({ as: guest, path });
  await (
    await openLibrary(sender)
  )(picture);
  await sender.getByLabel('1 yet to read').waitFor();
  return openApp({ as: host, path, ...options });
}

/** Puts fingers down at the first of `positions`, each a list of `[x, y]`, and moves through the rest. */
async function touch(page, ...positions) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(([x, y], id) => ({ x, y, id })),
    });
  await send('touchStart', positions[0]);
  for (const points of positions) await send('touchMove', points);
  await send('touchEnd', []);
}

test('a long screenshot stays readable, and zooms and pans', async ({ server, openApp }) => {
  const create = { width: 1080, height: 9000, channels: 3, background: 'white' };
  const page = await receive({ server, openApp }, await sharp({ create }).jpeg().toBuffer(), {
    hasTouch: true,
  });
  await expect.poll(() => widthOfPicture(photoIn(page))).toBe(720);

  await photoIn(page).click();
  const viewer = page.getByRole('dialog');
  const shown = (part) =>
    expect.poll(async () => (await viewer.locator('img').boundingBox())?.[part]);
  const frame = await page.getByTestId('zoom').boundingBox();
  await shown('width').toBeCloseTo(PHONE.width, 0);
  await shown('y').toBeCloseTo(frame.y, 0);
  await expectAccessible(page);

  await page.getByTestId('zoom').hover();
  await page.mouse.wheel(0, 500);
  await shown('y').toBeCloseTo(frame.y - 500, 0);
  await page.getByTestId('zoom').press('ArrowDown');
  await shown('y').toBeCloseTo(frame.y - 580, 0);
  await tap(viewer, 'Zoom in');
  await shown('width').toBeCloseTo(2 * PHONE.width, 0);

  const apart = (px) => [195 - px, 195 + px].map((x) => [x, 400]);
  await touch(page, apart(40), apart(60), apart(80), apart(100));
  await shown('width').toBeGreaterThan(3 * PHONE.width);
  const { x } = await viewer.locator('img').boundingBox();
  await touch(page, [[300, 400]], [[250, 400]], [[200, 400]]);
  await shown('x').toBeLessThan(x - 90);

  await page.getByTestId('zoom').dblclick();
  await shown('height').toBeCloseTo(frame.height, 0);
});

test('a photo that failed loads on a tap, and then stays without a network', async ({
  server,
  openApp,
}) => {
  const beforeLoad = (page) => page.route('**/photo', (route) => route.abort(), { times: 1 });
  const page = await receive(
    { server, openApp },
    await cameraPicture({ width: 400, height: 300 }),
    { beforeLoad }
  );
  await page.getByText('Not loaded. Tap to try again.').click();
  await expect.poll(() => widthOfPicture(photoIn(page))).toBe(400);
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.context().setOffline(true);
  await page
    .getByText(/^Offline/)
    .last()
    .waitFor();
  expect(await widthOfPicture(photoIn(page))).toBe(400);
  await photoIn(page).click();
  await expect.poll(() => widthOfPicture(page.getByRole('dialog'))).toBe(400);
});

test('a file that is no picture gets one message, and no bubble', async ({ server, openApp }) => {
  const { guest, path } = await seatTwo(server);
  const page = await openApp({ as: guest, path });
  await (
    await openLibrary(page)
  )(Buffer.from('a text with the name of a picture'));
  await expect(alerts(page)).toHaveText([/That file is not a picture/]);
  await expect(page.getByTestId('message')).toHaveCount(0);
});
