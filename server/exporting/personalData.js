import { sql } from 'kysely';
import { SECTIONS } from './sections.js';

const PAGE_SIZE = { rows: 2000, photos: 10 };

async function* pagesOf(db, userId, section) {
  const {
    table,
    owner = 'userId',
    key = 'id',
    only = sql`true`,
    exported,
    computed = [],
  } = section;
  const [source, order] = [table, key].map((one) => (typeof one === 'string' ? sql.id(one) : one));
  const size = exported.includes('jpeg') ? PAGE_SIZE.photos : PAGE_SIZE.rows;
  const all = db
    .selectFrom(source.as('entry'))
    .select([...exported, ...computed, order.as('cursor')])
    .where(owner, '=', userId)
    .where(sql`(${only})`)
    .orderBy(order)
    .limit(size);
  for (let page = all; page;) {
    const rows = await page.execute();
    if (rows.length > 0) yield rows;
    page = rows.length === size && all.where(order, '>', rows.at(-1).cursor);
  }
}

const toJson = ({ cursor, jpeg, ...row }) =>
  JSON.stringify({ ...row, jpegBase64: jpeg && Buffer.from(jpeg).toString('base64') });

/** All that is held of a person, as pieces of one JSON text, so that memory does not grow with it. */
export async function* exportPersonalData(db, userId, now) {
  yield `{"exportedAt":${JSON.stringify(new Date(now))}`;
  for (const [name, section] of Object.entries(SECTIONS)) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const rows of pagesOf(db, userId, section)) {
      yield separator + rows.map(toJson).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}
