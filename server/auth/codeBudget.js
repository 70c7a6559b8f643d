import { DAY_MS, MINUTE_MS } from '../../rules/time.js';
import { withAdvisoryLock } from '../db/advisoryLock.js';
import { tooManyRequests } from '../runtime/shares.js';

// Anyone can ask for codes for made-up numbers. The rest of the budget is kept for members.
const OPEN_TO_NEWCOMERS = 0.75;
const WARN_EVERY_MS = MINUTE_MS;

const sentToday = (db, now) =>
  db.selectFrom('codeSms').where('sentAt', '>', new Date(now - DAY_MS));

/** `CODE_TEXTS_PER_DAY` caps the operator's bill, so it is counted in the database. */
export function createCodeBudget({ db, clock, settings, log }) {
  const size = settings.codeTextsPerDay;
  const warnedAt = new Map();

  function warn(refused) {
    if (performance.now() - warnedAt.get(refused) < WARN_EVERY_MS) return;
    warnedAt.set(refused, performance.now());
    log.warn(`CODE_TEXTS_PER_DAY has no room left for ${refused}, who cannot sign in`);
  }

  const reserve = (isMember) =>
    withAdvisoryLock(db, 'code_sms', async (transaction) => {
      const now = clock.now();
      const allowance = isMember ? size : Math.ceil(size * OPEN_TO_NEWCOMERS);
      // There is room again when this one is a day old.
      const decisive =
        allowance === 0
          ? { sentAt: now }
          : await sentToday(transaction, now)
              .select('sentAt')
              .orderBy('sentAt', 'desc')
              .offset(allowance - 1)
              .limit(1)
              .executeTakeFirst();
      if (decisive) {
        warn(isMember ? 'members' : 'newcomers');
        throw tooManyRequests(Number(decisive.sentAt) + DAY_MS - now);
      }
      return transaction
        .insertInto('codeSms')
        .values({ sentAt: new Date(now) })
        .returning('id')
        .executeTakeFirstOrThrow();
    });

  return {
    /** Counts one SMS, unless `send` fails. */
    async spendOn({ isMember }, send) {
      const { id } = await reserve(isMember);
      try {
        return await send();
      } catch (error) {
        await db.deleteFrom('codeSms').where('id', '=', id).execute();
        throw error;
      }
    },

    async read() {
      const { spent } = await sentToday(db, clock.now())
        .select(({ fn }) => fn.countAll().as('spent'))
        .executeTakeFirstOrThrow();
      return { spent, size };
    },
  };
}
