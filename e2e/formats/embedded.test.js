import { openMemoryPool } from '../../server/testing/memoryPool.js';
import { testFormat1 } from './opensWhole.js';

await testFormat1(await openMemoryPool());
