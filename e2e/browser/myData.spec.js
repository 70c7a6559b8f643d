import { json } from 'node:stream/consumers';
import { tap } from './support/controls.js';
import { expect, test } from './support/fixtures.js';

test('My page downloads my data as a file', async ({ server, openApp }) => {
  const me = await server.person({ bio: '산책을 좋아해요' });
  const page = await openApp({ as: me, path: '/me' });
  const downloading = page.waitForEvent('download');
  await tap(page, 'Download my data');
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('beongae-data.json');
  expect((await json(await file.createReadStream())).account).toMatchObject([{ bio: me.bio }]);
});
