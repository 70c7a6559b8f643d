import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ITEM_FIELDS } from '../../rules/meetupItem.js';
import { meetupItemSchema } from './shapes.js';

test("the phone keeps of a detail exactly the fields of the server's list item", () => {
  assert.deepEqual(ITEM_FIELDS.toSorted(), Object.keys(meetupItemSchema.shape).toSorted());
});
