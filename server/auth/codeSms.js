import { sendSms } from '../sms/gateway.js';
import { refuseSignIn } from './refusals.js';

export const codeMessage = (to, code) => ({
  to,
  text: `[번개] 인증번호 ${code} (Beongae code). 다른 사람에게 알려주지 마세요.`,
  code,
});

export async function sendCodeSms({ settings, log }, phone, code) {
  const failure = await sendSms(settings, codeMessage(phone, code));
  if (!failure) return;
  log.warn(failure, 'the SMS gateway did not take a sign-in code');
  throw refuseSignIn('sms_failed');
}
