import { ensureInstalled } from './lib/install.js';

await ensureInstalled();
// Imported only now, because it needs the packages.
const { ensureWebBuild } = await import('./lib/webBuild.js');
await ensureWebBuild();
