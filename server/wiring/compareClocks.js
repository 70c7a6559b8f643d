import { sql } from 'kysely';

const COMPARE_EVERY_MS = 5000;

/** Holds the node's steady clock against the database's, now and for as long as the node runs. */
export async function compareClocks({ db, clock, jobs, log }) {
  let wasInDoubt = false;
  async function compare() {
    const { rows } = await sql`select clock_timestamp() as now`.execute(db);
    clock.compare(rows[0].now);
    if (clock.isInDoubt() === wasInDoubt) return;
    wasInDoubt = !wasInDoubt;
    if (!wasInDoubt) return log.info('the clock is steady again, and timed work goes on');
    log.warn(
      { aheadOfDatabaseMs: Date.now() - rows[0].now },
      "this node's clock has stepped or differs from the database's, so its timed work waits"
    );
  }
  await compare();
  jobs.addUpkeep('compare clocks', COMPARE_EVERY_MS, compare);
}
