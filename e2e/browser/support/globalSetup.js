import { ensureWebBuild } from '../../../scripts/lib/webBuild.js';
import { prepareDatabaseCopy } from '../../../server/testing/testDatabase.js';

export default async function globalSetup() {
  await Promise.all([ensureWebBuild(), prepareDatabaseCopy()]);
}
