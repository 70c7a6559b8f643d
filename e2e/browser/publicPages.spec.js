import sharp from 'sharp';
import { expect, test } from './support/fixtures.js';

const PUBLIC_URL = 'https://beongae.example.org';
test.use({ serverOptions: { env: { PUBLIC_URL: `${PUBLIC_URL}/` } } });

test('an invitation has an absolute address and picture, whatever was added to its link', async ({
  server,
}) => {
  const { id } = await (await server.person()).host();
  const html = await server.caller().get(`/m/${id}/?from=someone`);
  const tag = (name) => html.match(`property="og:${name}" content="(.*?)"`)?.[1];
  expect(tag('url')).toBe(`${PUBLIC_URL}/m/${id}`);
  expect(tag('image')).toBe(`${PUBLIC_URL}/invitation.png`);
  const picture = await (await fetch(`${server.url}/invitation.png`)).arrayBuffer();
  expect(await sharp(picture).metadata()).toMatchObject({ width: 1200, height: 630 });
});

test('a public page is the same with a trailing slash', async ({ server }) => {
  const { get } = server.caller();
  for (const path of ['/policy', '/delete-account', '/child-safety']) {
    expect(await get(path)).not.toContain('<script');
    expect(await get(`${path}/`)).toBe(await get(path));
  }
});
