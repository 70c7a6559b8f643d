import { PERSON_COLUMNS, toPerson } from '../users/publicProfile.js';
import { refuseAccount } from '../users/refusals.js';
import { announceAccountChange } from '../users/users.js';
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

async function announceBlocks(tx, blockerId, blockedId) {
  announceAccountChange(tx, [blockerId], { changed: 'blocks' });
  await announceListsOfPair(tx, blockerId, blockedId);
}

/** Only the blocker's own devices hear of it. */
export async function block(tx, blockerId, blockedId) {
  if (blockerId === blockedId) throw refuseBlock('cannot_block_self');
  const users = await lockRows(tx.db, 'users', [blockerId, blockedId]);
  if (users.length < 2 || users.some(({ status }) => status === 'deleted')) {
    throw refuseAccount('user_unavailable');
  }
  const { numInsertedOrUpdatedRows } = await tx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: new Date(tx.now) })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  if (!numInsertedOrUpdatedRows) return;
  const { count } = await tx.db
    .selectFrom('blocks')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('blockerId', '=', blockerId)
    .executeTakeFirstOrThrow();
  if (count > MAX_BLOCKS) throw refuseBlock('too_many_blocks');
  await separate(tx, blockerId, blockedId);
  await announceBlocks(tx, blockerId, blockedId);
}

export async function unblock(tx, blockerId, blockedId) {
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  if (numDeletedRows) await announceBlocks(tx, blockerId, blockedId);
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
