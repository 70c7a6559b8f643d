import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { MIGRATIONS_FOLDER } from './migrate.js';

const uuid = (number) => `'00000000-0000-0000-0000-${String(number).padStart(12, '0')}'`;
const [owner, moderator, message, hiddenReport, firstReport, laterReport] = [1, 2, 3, 4, 5, 6].map(
  uuid
);

// As 0.1.0 left them: a hidden profile, and two open reports of one message.
const STORED = `
  insert into users (id, created_at) values (${owner}, '2020-01-01'), (${moderator}, '2020-01-01');
  insert into reports
    (id, reporter_id, subject_id, target_type, target_id, reason, snapshot, status, created_at)
  values
    (${hiddenReport}, ${moderator}, ${owner}, 'user', ${owner}, 'spam', '{"bio": "광고"}', 'actioned', now()),
    (${firstReport}, ${moderator}, ${owner}, 'message', ${message}, 'spam', '{}', 'open', '2021-01-01'),
    (${laterReport}, ${moderator}, ${owner}, 'message', ${message}, 'underage', '{}', 'open', now());
  insert into photos (user_id, report_id, jpeg) values (${owner}, ${hiddenReport}, 'picture');
  insert into moderation_actions (report_id, user_id, moderator_id, type, created_at)
  values (${hiddenReport}, ${owner}, ${moderator}, 'hide', now());`;

test('stored reports become cases, hides stay undoable, and no account starts dormant', async (t) => {
  const database = await PGlite.create();
  t.after(() => database.close());
  for (const file of (await readdir(MIGRATIONS_FOLDER)).sort()) {
    if (file.startsWith('006')) await database.exec(STORED);
    const { default: statements } = await import(new URL(file, MIGRATIONS_FOLDER));
    await database.exec(statements.join(';'));
  }
  const rowsOf = async (query) => (await database.query(query, [], { rowMode: 'array' })).rows;

  assert.deepEqual(
    await rowsOf(`select case_id = ${firstReport}, is_urgent from reports order by id`),
    [
      [false, false],
      [true, true],
      [true, false],
    ]
  );
  assert.deepEqual(
    await rowsOf(`select bio, hidden_bio, photo_id, encode(jpeg, 'escape'),
        last_used_at > now() - interval '1 hour'
      from users join photos on user_id = users.id and report_id is null`),
    [['', '광고', null, 'picture', true]]
  );
});
