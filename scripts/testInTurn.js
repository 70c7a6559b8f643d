import { nodeTestArgs } from './lib/nodeTests.js';
import { finished, startNode } from './lib/run.js';

// Runs a folder's test files one at a time. A second argument picks those whose name has it.
const [folder, name = ''] = process.argv.slice(2);
await finished(startNode(await nodeTestArgs([`${folder}/*${name && `${name}*`}.test.js`], 1)));
