// Loaded into a server's process with `--import`. Each SIGURG steps its wall clock 9 hours forward,
// or back again.
import { HOUR_MS } from '../../rules/time.js';

const machineNow = Date.now;
let isAhead = false;
Date.now = () => machineNow() + (isAhead ? 9 * HOUR_MS : 0);
process.on('SIGURG', () => (isAhead = !isAhead));
