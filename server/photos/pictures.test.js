import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { readPicture } from './pictures.js';

const folder = await mkdtemp(path.join(tmpdir(), 'beongae-pictures-'));
after(() => rm(folder, { recursive: true }));

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const read = (chunks) => readPicture({ raw: Readable.from(chunks), headers: {} }, 'chat');

test('a picture is fitted and never enlarged; a body of unstated length is cut off', async () => {
  for (const [given, expected] of [
    [blank(4032, 3024), [1600, 1200]],
    [blank(1080, 9000), [720, 6000]],
    [blank(1080, 9000).withMetadata({ orientation: 6 }), [6000, 720]],
    [blank(300, 200).withMetadata({ orientation: 6 }), [200, 300]],
  ]) {
    const { width, height } = await read([await given.jpeg().toBuffer()]);
    assert.deepEqual([width, height], expected);
  }
  await assert.rejects(read(Array(11).fill(Buffer.alloc(2 ** 20))), { code: 'photo_too_large' });
});

// Each Node process of the run reports its peak as it exits: a decoder as `[true, MB]`.
const REPORT_PEAK = `process.on('exit',()=>console.log(JSON.stringify([!!process.send,process.resourceUsage().maxRSS/1e3])))`;
const UPLOAD_ALL = `
  import { createReadStream } from 'node:fs';
  import { readPicture } from '${new URL('./pictures.js', import.meta.url)}';
  console.log(process.memoryUsage.rss() / 1e6);
  const outcomes = await Promise.all(process.argv.slice(1).map((file) =>
    readPicture({ raw: createReadStream(file), headers: {} }, 'chat')
      .then(() => 'stored', ({ code }) => code)));
  console.log(JSON.stringify(outcomes));`;

test('the costliest pictures at once add under 300 MB, and leave no file', async () => {
  const progressive = { progressive: true, chromaSubsampling: '4:4:4' };
  const pictures = [
    // These leave their decoder running for the next.
    ...[1, 2, 3].map((number) => [`${number}.jpg`, blank(1600, 1200).jpeg(), 'stored']),
    ['48mp.jpg', blank(8000, 6000).jpeg({ optimiseCoding: false }), 'stored'],
    ['progressive.jpg', blank(4170, 4170).jpeg(progressive), 'stored'],
    ['interlaced.png', blank(4032, 3024).png({ progressive: true }), 'stored'],
    ['small.avif', blank(2048, 2048).avif({ effort: 0 }), 'stored'],
    ['large.jpg', blank(4400, 4400).jpeg(progressive), 'photo_too_large'],
    ['large.png', blank(5200, 5200).png({ progressive: true }), 'photo_too_large'],
    ['large.avif', blank(2400, 2400).avif({ effort: 0 }), 'photo_too_large'],
    ['long.png', blank(20_000, 1).png(), 'photo_too_large'],
  ];
  await Promise.all(pictures.map(([name, picture]) => picture.toFile(path.join(folder, name))));
  const upload = ['--input-type=module', '--eval', UPLOAD_ALL, ...pictures.map(([name]) => name)];
  const { stdout } = await promisify(execFile)(
    // A direct child would start with this process's memory as its peak.
    '/bin/sh',
    ['-c', '"$@"; exit', 'sh', process.execPath, ...upload],
    {
      cwd: folder,
      env: { TMPDIR: folder, NODE_OPTIONS: `--import=data:text/javascript,${REPORT_PEAK}` },
    }
  );
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const peaksMb = (isDecoder) => lines.filter((line) => line[0] === isDecoder).map(([, mb]) => mb);
  const [[idleMb], [peakMb], decoderPeaksMb] = [lines, peaksMb(false), peaksMb(true)];
  const outcomes = lines.find((line) => typeof line[0] === 'string');
  assert.deepEqual(
    outcomes,
    pictures.map((picture) => picture.at(-1))
  );
  assert.ok(decoderPeaksMb.length > 1 && decoderPeaksMb.length < pictures.length);
  const addedMb = peakMb - idleMb + Math.max(...decoderPeaksMb);
  assert.ok(addedMb < 300, `${addedMb} MB`);
  assert.equal((await readdir(folder)).length, pictures.length);
});
