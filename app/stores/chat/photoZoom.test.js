import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { gestureOf, moved, openingZoom, stageOf, WHOLE } from './photoZoom.js';

const FRAME = { width: 390, height: 780 };
const isNear = (a, b) => Math.abs(a - b) < 1e-6;

test('a long screenshot opens at its top and full width, and a photo opens whole', () => {
  const stage = stageOf(FRAME, { width: 720, height: 6000 });
  const { scale, y } = openingZoom(stage);
  assert.ok(isNear(stage.picture.width * scale, FRAME.width));
  assert.ok(isNear(y - (stage.picture.height * scale) / 2, -FRAME.height / 2));
  assert.equal(openingZoom(stageOf(FRAME, { width: 1200, height: 1600 })), WHOLE);
});

test('a pinch keeps what was between the fingers between them', () => {
  const fingers = (gap) => [-gap, gap].map((dx) => ({ x: 50 + dx, y: 100 }));
  const zoom = moved(WHOLE, stageOf(FRAME, FRAME), gestureOf(fingers(20), fingers(60)));
  assert.deepEqual(zoom, { scale: 3, x: -100, y: -200 });
});

test('no gesture shrinks a picture, or pulls an edge into the frame that could fill it', () => {
  const side = fc.integer({ min: 1, max: 16_000 });
  const coordinate = fc.integer({ min: -400, max: 400 });
  const finger = fc.record({ x: coordinate, y: coordinate });
  const fingers = fc.array(finger, { minLength: 1, maxLength: 2 });
  const gestures = fc.array(fc.tuple(fingers, fingers));
  const holds = fc.property(fc.record({ width: side, height: side }), gestures, (size, all) => {
    const stage = stageOf(FRAME, size);
    const zoom = all.reduce(
      (last, one) => moved(last, stage, gestureOf(...one)),
      openingZoom(stage)
    );
    assert.ok(zoom.scale >= 1 && zoom.scale <= stage.maxScale);
    for (const [axis, length] of Object.entries({ x: 'width', y: 'height' })) {
      const spare = Math.max(0, stage.picture[length] * zoom.scale - FRAME[length]);
      assert.ok(Math.abs(zoom[axis]) <= spare / 2);
    }
  });
  fc.assert(holds, { seed: 1 });
});
