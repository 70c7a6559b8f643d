import { sendSms } from '../sms/gateway.js';
import { claimSms } from './smsClaims.js';
import { finishSms, postponeSms } from './smsQueue.js';
import { queueUnreadChats } from './unreadChats.js';

async function send({ db, clock, settings, log }, sms) {
  const { id, phone, text } = sms;
  if (settings.demo) log.warn({ text }, 'the demo sends no SMS; the real service would send this');
  const failure = settings.demo ? null : await sendSms(settings, { to: phone, text }, id);
  if (!failure) return finishSms(db, sms);
  log.warn(failure, 'the SMS gateway did not take a notice');
  return postponeSms(db, sms, clock.now());
}

/** No connection or lock is held while the gateway answers. */
export async function sendDueSms(services) {
  await queueUnreadChats(services);
  while (services.jobs.mayGoOn()) {
    const claimed = await services.inTransaction(claimSms);
    if (!claimed) return;
    await Promise.all(claimed.map((sms) => send(services, sms)));
  }
}
