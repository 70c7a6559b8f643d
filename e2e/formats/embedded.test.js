import { openMemoryPool } from '../../server/testing/memoryPool.js';
import { testFormat } from './opensWhole.js';
import { FORMATS } from './restore.js';

for (const format of FORMATS) testFormat(format, openMemoryPool);
