import { finished, startExpo } from './lib/run.js';

// Proves that both phone bundles build. Hermes's compiler has no build for Linux on Arm.
const platforms = ['--platform', 'ios', '--platform', 'android'];
await finished(
  startExpo(['export', ...platforms, '--no-bytecode', '--output-dir', 'generated/native'])
);
