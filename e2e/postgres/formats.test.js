import { after } from 'node:test';
import { openPostgresPool } from '../../server/db/postgresPool.js';
import { createLog } from '../../server/runtime/log.js';
import { startPostgres } from '../../server/testing/realServices.js';
import { testFormat } from '../formats/opensWhole.js';
import { FORMATS } from '../formats/restore.js';

const postgres = await startPostgres();
const openPool = async () => openPostgresPool(await postgres.createDatabase(), createLog('error'));
for (const format of FORMATS) testFormat(format, openPool);
after(() => postgres.stop());
