export const GATEWAY_TIMEOUT_MS = 8000;

/**
 * Hands `{ to, text, code? }` to the operator's gateway, where any 2xx answer means that it is on
 * its way. Resolves to null then, and else to what to log. Every try of one text has the same `key`.
 */
export async function sendSms({ smsGatewayUrl, smsGatewayToken }, message, key) {
  try {
    const response = await fetch(smsGatewayUrl, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(smsGatewayToken && { authorization: `Bearer ${smsGatewayToken}` }),
        ...(key && { 'idempotency-key': key }),
      },
      body: JSON.stringify(message),
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    return response.ok ? null : { status: response.status };
  } catch (error) {
    return { err: error.cause ?? error };
  }
}
