import { claimDatabase, readIdentity } from '../db/identity.js';

const CHECK_EVERY_MS = 5000;

/**
 * Notices a restore or a failover under this node. The running nodes keep their service, and begin
 * a new epoch. If a starting node saw the database first, it has founded a service that this node
 * is no part of, so this one stops, to be started again.
 */
export function followEpoch({ db, service, epoch, jobs, bus, realtime, log }) {
  jobs.addUpkeep('notice a restored database', CHECK_EVERY_MS, async () => {
    let stored = await readIdentity(db);
    if (!stored.epochId) stored = await claimDatabase(db, () => service);
    if (stored.service.id !== service.id) {
      log.fatal('another node has taken over this restored database: start this one again');
      process.exit(1);
    }
    if (stored.epochId === epoch.id) return;
    epoch.id = stored.epochId;
    log.warn('the database has begun a new epoch, so phones are fetching everything again');
    bus.publishLocally('resync');
    realtime.io.local.emit('resync');
  });
}
