import { endAllSessions } from '../auth/sessions.js';
import { withEnvironment } from './environment.js';

export const signOutEveryoneCommand = () =>
  withEnvironment(async ({ db }) => {
    const count = await endAllSessions(db);
    console.log(`Accounts signed out: ${count}. Each needs a new code to sign in.`);
  });
