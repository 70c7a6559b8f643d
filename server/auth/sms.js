import { refuseSignIn } from './refusals.js';

const GATEWAY_TIMEOUT_MS = 8000;

/** Hands `{ to, text, code }` to the operator's gateway. Any 2xx answer means it is on its way. */
export async function textCode({ settings, log }, phone, code) {
  const { smsGatewayUrl, smsGatewayToken } = settings;
  const text = `[번개] 인증번호 ${code} (Beongae code). 다른 사람에게 알려주지 마세요.`;
  let failure;
  try {
    const response = await fetch(smsGatewayUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(smsGatewayToken && { authorization: `Bearer ${smsGatewayToken}` }),
      },
      body: JSON.stringify({ to: phone, text, code }),
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (response.ok) return;
    failure = { status: response.status };
  } catch (error) {
    failure = { err: error.cause ?? error };
  }
  log.warn(failure, 'the SMS gateway did not take a sign-in code');
  throw refuseSignIn('sms_failed');
}
