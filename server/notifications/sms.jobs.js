import { sendDueSms } from './smsSender.js';
import { countSmsSentToday } from './smsShares.js';

const EVERY_MS = 5000;

export default async function smsJobs(api) {
  const { services } = api;
  services.jobs.add('send news by SMS', EVERY_MS, () => sendDueSms(services));
  services.budgets.notice_sms = async () => ({
    spent: await countSmsSentToday(services.db, services.clock.now()),
    size: services.settings.noticeTextsPerDay,
  });
}
