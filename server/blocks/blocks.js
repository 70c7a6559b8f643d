import { PERSON_COLUMNS, toPerson } from '../accounts/publicProfile.js';
import { refuseAccount } from '../accounts/refusals.js';
import { announceAccountChange } from '../accounts/users.js';
import { lockRows } from '../db/transactions.js';
import { separate } from '../meetups/departures.js';
import { announceListsOfPair } from '../nearby/blocking.js';
import { defineRefusals } from '../runtime/Refusal.js';

// Every request reads its caller's blocks, and the phone holds them all.
const MAX_BLOCKS = 1000;

const refuseBlock = defineRefusals({
  cannot_block_self: [400, 'You cannot block yourself.'],
  too_many_blocks: [409, `At most ${MAX_BLOCKS} people can be blocked.`],
});

async function announceBlocks(work, blockerId, blockedId) {
  announceAccountChange(work, [blockerId], { changed: 'blocks' });
  await announceListsOfPair(work, blockerId, blockedId);
}

/** Only the blocker's own devices hear of it. */
export async function block(work, blockerId, blockedId) {
  if (blockerId === blockedId) throw refuseBlock('cannot_block_self');
  const users = await lockRows(work.db, 'users', [blockerId, blockedId]);
  if (users.length < 2 || users.some(({ status }) => status === 'deleted')) {
    throw refuseAccount('user_unavailable');
  }
  const { numInsertedOrUpdatedRows } = await work.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: new Date(work.now) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return;
  const { count } = await work.db
    .selectFrom('blocks')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('blockerId', '=', blockerId)
    .executeTakeFirstOrThrow();
  if (count > MAX_BLOCKS) throw refuseBlock('too_many_blocks');
  await separate(work, blockerId, blockedId);
  await announceBlocks(work, blockerId, blockedId);
}

export async function unblock(work, blockerId, blockedId) {
  const { numDeletedRows } = await work.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  if (numDeletedRows) await announceBlocks(work, blockerId, blockedId);
}

export async function listBlocked(db, blockerId) {
  const users = await db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select([...PERSON_COLUMNS, 'blocks.createdAt as blockedAt'])
    .where('blockerId', '=', blockerId)
    .orderBy('blockedAt', 'desc')
    .execute();
  return users.map((user) => ({ ...toPerson(user), blockedAt: user.blockedAt }));
}
