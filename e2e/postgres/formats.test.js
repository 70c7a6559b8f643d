import { after } from 'node:test';
import { openPostgresPool } from '../../server/db/postgresPool.js';
import { createLog } from '../../server/runtime/log.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { testFormat1 } from '../formats/opensWhole.js';

const postgres = await startPostgres();
await testFormat1(openPostgresPool(await postgres.createDatabase(), createLog('error')));
after(() => postgres.stop());
