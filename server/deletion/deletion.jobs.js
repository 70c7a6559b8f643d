import { HOUR_MS } from '../../rules/time.js';
import { continueDeletion } from './deletion.js';
import { forgetPhoneHashes, PURGE_STEPS, selectDueForPurge } from './purge.js';

const FINISH_EVERY_MS = 5000;

/**
 * Takes each of `accounts` through `steps`. A step does one batch in a transaction of its own, and
 * returns whether it has more. Accounts take turns, so one that is large or fails holds up no other.
 */
async function inTurns({ inTransaction, jobs, log }, accounts, steps) {
  const turns = (await accounts.execute()).map(({ id }) => ({ id, step: 0 }));
  let failure;
  while (turns.length > 0 && jobs.mayGoOn()) {
    const { id, step } = turns.shift();
    try {
      const next = (await inTransaction((tx) => steps[step](tx, id))) ? step : step + 1;
      if (next < steps.length) turns.push({ id, step: next });
    } catch (err) {
      log.warn({ err, userId: id }, 'cannot finish with a deleted account yet');
      failure = err;
    }
  }
  // The job then counts as failed in the metrics, and runs again soon.
  if (failure) throw failure;
}

export default async function deletionJobs({ services }) {
  const { db, clock, jobs } = services;
  const beingDeleted = db.selectFrom('users').select('id').where('deletionCursor', 'is not', null);

  jobs.add('finish deleting accounts', FINISH_EVERY_MS, () =>
    inTurns(services, beingDeleted, [continueDeletion])
  );

  jobs.add('purge deleted accounts', HOUR_MS, () =>
    inTurns(services, selectDueForPurge(db, clock.now()), PURGE_STEPS).finally(() =>
      forgetPhoneHashes(db, clock.now())
    )
  );
}
