import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelsAt, labelsThatFit } from './mapLabels.js';

const at = (name, kind, x, y) => ({ name, kind, lng: x, lat: y });
const view = { toPixel: ({ lat, lng }) => ({ x: lng, y: lat }), size: { width: 400, height: 400 } };
const namesOf = (labels) => labels.map(({ name }) => name);

test('closer in, pocket parks and then other places are named', () => {
  const known = {
    dongs: [at('망원1동', 'dong')],
    landmarks: [at('샛별 어린이공원', 'park'), at('한강공원', 'park'), at('망원역', 'station')],
    otherPlaces: [at('별커피', 'cafe')],
  };
  assert.deepEqual(namesOf(labelsAt(50, known)), ['망원역', '망원1동', '한강공원']);
  assert.equal(labelsAt(150, known).length, 4);
  assert.equal(labelsAt(400, known).at(-1).name, '별커피');
});

test("names keep clear of each other, the edge and pins, but a station's moves under its pin", () => {
  const labels = [
    at('망원역', 'station', 200, 200),
    at('겹친 공원', 'park', 210, 225),
    at('가장자리', 'park', 5, 100),
    at('핀 아래', 'cafe', 100, 100),
    at('별커피', 'cafe', 300, 100),
  ];
  const markers = [at('', '', 200, 205), at('', '', 100, 100)];
  const kept = labelsThatFit(labels, { ...view, markers });
  assert.deepEqual(namesOf(kept), ['망원역', '별커피']);
  assert.deepEqual([kept[0].dropPx, kept[1].dropPx], [22, 0]);
});
