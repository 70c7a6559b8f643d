import { randomUUID } from 'node:crypto';
import { randomCode } from '../auth/codes.js';
import { codeMessage } from '../auth/codeSms.js';
import { GATEWAY_TIMEOUT_MS, sendSms } from '../sms/gateway.js';
import { OperatorError } from '../runtime/OperatorError.js';
import { readSettings } from '../runtime/settings.js';
import { readPhone } from './environment.js';

// News can be over the 90 bytes of a Korean SMS, which a relay must then send as an LMS.
const NEWS =
  '[번개] 시험 문자예요. 모임 소식은 이렇게 길 수 있어요. 끝까지 보이는지 확인해 주세요. ' +
  'This is a test of a long text. 끝 (end)';

function explain({ status, err }) {
  if (status) return `it answered ${status}, and only a 2xx counts (redirects are not followed)`;
  if (err.name === 'TimeoutError') return `it did not answer in ${GATEWAY_TIMEOUT_MS / 1000} s`;
  return `it could not be reached (${err.code ?? err.message})`;
}

/** Sends one text of each shape that the service sends. It needs no database. */
export async function testSms(typedPhone) {
  const to = readPhone(typedPhone);
  const settings = readSettings();
  if (!settings.smsGatewayUrl) throw new OperatorError('Set SMS_GATEWAY_URL first.');
  const code = randomCode();
  for (const [name, message, key] of [
    [`the sign-in text, with the code ${code}`, codeMessage(to, code)],
    ['the long news text, which has no code', { to, text: NEWS }, randomUUID()],
  ]) {
    const failure = await sendSms(settings, message, key);
    if (failure) throw new OperatorError(`The gateway did not take ${name}: ${explain(failure)}.`);
    console.log(`The gateway took ${name}.`);
  }
  console.log(`Check that both reach ${to} whole: a 2xx does not prove that they did.`);
}
