import { HOUR_MS } from '../../rules/time.js';
import { inTurns } from '../runtime/inTurns.js';
import { continueDeletion } from './deletion.js';
import { forgetPhoneHashes, PURGE_STEPS, selectDueForPurge } from './purge.js';

const FINISH_EVERY_MS = 5000;

export default async function deletionJobs(api) {
  const { db, clock, jobs, inTransaction } = api.services;
  const beingDeleted = db.selectFrom('users').select('id').where('deletionCursor', 'is not', null);

  jobs.add('finish deleting accounts', FINISH_EVERY_MS, async () =>
    inTurns(jobs, await beingDeleted.execute(), ({ id }) =>
      inTransaction((tx) => continueDeletion(tx, id))
    )
  );

  jobs.add('purge deleted accounts', HOUR_MS, async () => {
    const due = await selectDueForPurge(db, clock.now()).execute();
    const purges = due.map(({ id }) => ({ id, steps: [...PURGE_STEPS] }));
    await inTurns(jobs, purges, async ({ id, steps }) => {
      if (!(await inTransaction((tx) => steps[0](tx, id)))) steps.shift();
      return steps.length > 0;
    }).finally(() => forgetPhoneHashes(db, clock.now()));
  });
}
