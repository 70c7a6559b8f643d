import { finished, startExpo } from './lib/run.js';

// Proves that both phone bundles build, and compile for Hermes. It has no compiler for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const platforms = ['--platform', 'ios', '--platform', 'android'];
await finished(
  startExpo(['export', ...platforms, ...bytecode, '--output-dir', 'generated/native'])
);
