import { stopWhenOrphaned } from './lib/run.js';

stopWhenOrphaned();
await import('./buildWeb.js');

// In this same process, so that a signal reaches the server itself.
process.argv.splice(2, 0, 'demo');
await import('../server/cli/beongae.js');
