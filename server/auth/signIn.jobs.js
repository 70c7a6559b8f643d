import { DAY_MS, HOUR_MS } from '../../rules/time.js';
import { deleteOlder } from '../db/deleteOlder.js';

export default async function signInJobs(api) {
  const { db, clock, jobs } = api.services;

  // A spent row stays for an hour, so a second device that signs up gets the same account id.
  jobs.add('forget old sign-in codes', HOUR_MS / 4, () =>
    deleteOlder(db, 'signInCodes', 'resendAt', new Date(clock.now() - HOUR_MS))
  );

  jobs.add('forget the count of old codes', HOUR_MS, () =>
    deleteOlder(db, 'codeSms', 'sentAt', new Date(clock.now() - DAY_MS))
  );

  jobs.add('forget ended sign-ups', HOUR_MS, () =>
    deleteOlder(db, 'endedSignUps', 'expiresAt', new Date(clock.now()))
  );
}
