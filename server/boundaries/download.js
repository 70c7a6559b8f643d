import { startProgress } from '../importing/progress.js';
import { OperatorError } from '../runtime/OperatorError.js';

const SILENCE_LIMIT_MS = 10_000;
const MAX_BYTES = 200e6;
// A compressed reply does not state its full size.
const USUAL_BYTES = 35e6;

async function receive(response, onChunk) {
  const { headers } = response;
  const statedBytes = !headers.has('content-encoding') && Number(headers.get('content-length'));
  const progress = startProgress('neighborhood boundaries', statedBytes || USUAL_BYTES);
  const chunks = [];
  let received = 0;
  try {
    for await (const chunk of response.body) {
      onChunk();
      chunks.push(chunk);
      received += chunk.length;
      if (received > MAX_BYTES) throw new Error(`it is over ${MAX_BYTES / 1e6} MB`);
      progress.update(received);
    }
  } finally {
    progress.stop();
  }
  return Buffer.concat(chunks);
}

/** Fetches one file as `{ name, bytes }`. A slow line may take its time; a silent one may not. */
export async function downloadBoundaries(url, silenceLimitMs = SILENCE_LIMIT_MS) {
  const { host } = new URL(url);
  const controller = new AbortController();
  const silence = setTimeout(
    () => controller.abort(new Error(`no data for ${silenceLimitMs / 1000} s`)),
    silenceLimitMs
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    const bytes = await receive(response, () => silence.refresh());
    return { name: `The download from ${host}`, bytes };
  } catch (error) {
    controller.abort();
    const cause = error.cause?.code ?? error.cause?.message ?? error.message;
    throw new OperatorError(`Could not download the boundaries from ${host} (${cause}).`);
  } finally {
    clearTimeout(silence);
  }
}
