import { sendSms } from '../sms/gateway.js';
import { hashPhone } from '../users/phoneSecrets.js';
import { isReviewer } from '../users/reviewAccount.js';
import { findByPhone } from '../users/users.js';
import { createCodeBudget } from './codeBudget.js';
import { refuseSignIn } from './refusals.js';

export const codeMessage = (to, code) => ({
  to,
  text: `[번개] 인증번호 ${code} (Beongae code). 다른 사람에게 알려주지 마세요.`,
  code,
});

/** Throws if the SMS did not go. Resolves to false after a timeout, when it may have gone. */
async function sendCodeSms({ settings, log }, phone, code) {
  const failure = await sendSms(settings, codeMessage(phone, code));
  if (!failure) return true;
  log.warn(failure, 'the SMS gateway did not take a sign-in code');
  if (failure.err?.name === 'TimeoutError') return false;
  throw refuseSignIn('sms_failed');
}

/** Returns `deliver(phone, code, network)`, which counts every SMS that may be billed. */
export function createCodeDelivery(services) {
  const { db, settings, secret, shares, budgets } = services;
  const budget = createCodeBudget(services);
  budgets.code_sms = budget.read;

  return async (phone, code, network) => {
    if (settings.demo) return;
    const number = hashPhone(secret, phone);
    // The longest waits first, so that the wait that a refusal names is enough.
    const costs = [
      ['codesPerNumberDaily', number],
      ['codesPerAddress', network],
      ['codesPerNumberHourly', number],
    ];
    const isSent = await shares.spendOn(costs, async () => {
      if (isReviewer(settings, phone)) return true;
      const isMember = Boolean(await findByPhone(db, phone));
      return budget.spendOn({ isMember }, () => sendCodeSms(services, phone, code));
    });
    if (!isSent) throw refuseSignIn('sms_failed');
  };
}
