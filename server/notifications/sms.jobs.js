import { sendDueSms } from './smsSender.js';
import { countSmsSentToday } from './smsShares.js';

const EVERY_MS = 5000;

export default async function smsJobs(api) {
  const { services } = api;
  let isClosing = false;

  // A node that stops finishes its batch, and leaves the rest of a backlog to the others.
  api.addHook('preClose', async () => {
    isClosing = true;
  });
  services.jobs.add('send news by SMS', EVERY_MS, () => sendDueSms(services, () => !isClosing));
  services.budgets.notice_sms = async () => ({
    spent: await countSmsSentToday(services.db, services.clock.now()),
    size: services.settings.noticeTextsPerDay,
  });
}
