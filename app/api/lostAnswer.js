// After any of these, the server may have done what it was asked.
const UNANSWERED = ['network', 'bad_reply', 'server_error'];

/**
 * Awaits a write. If its answer is lost, `findOutcome()` looks at what the server has now, and a
 * truthy result stands in for the answer. Otherwise the write's own error is thrown.
 */
export async function recoverLostAnswer(request, findOutcome) {
  try {
    return await request;
  } catch (error) {
    const outcome = UNANSWERED.includes(error.code) && (await findOutcome().catch(() => null));
    if (!outcome) throw error;
    return outcome;
  }
}
