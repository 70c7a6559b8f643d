import { sendSms } from '../sms/gateway.js';
import { claimTexts, finishText, postponeText } from './textQueue.js';

async function send({ db, clock, settings, log }, claimed) {
  const { id, to, text } = claimed;
  if (settings.demo)
    log.warn({ text }, 'the demo sends no texts; the real service would send this');
  const failure = settings.demo ? null : await sendSms(settings, { to, text }, id);
  if (!failure) return finishText(db, claimed);
  log.warn(failure, 'the SMS gateway did not take an urgent text');
  return postponeText(db, claimed, clock.now());
}

/** No connection or lock is held while the gateway answers. `mayGoOn()` is asked between batches. */
export async function sendDueTexts(services, mayGoOn = () => true) {
  while (mayGoOn()) {
    const texts = await services.inTransaction(claimTexts);
    if (!texts) return;
    await Promise.all(texts.map((claimed) => send(services, claimed)));
  }
}
