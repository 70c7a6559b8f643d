import { openMemoryPool } from '../../server/db/embeddedPool.js';
import { testFormat1 } from './opensWhole.js';

await testFormat1(await openMemoryPool());
