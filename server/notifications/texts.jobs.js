import { sendDueTexts } from './texts.js';

const EVERY_MS = 5000;

export default async function textJobs(api) {
  const { services } = api;
  let sending = null;
  let isClosing = false;

  // Not awaited, so that a slow gateway delays no other job.
  services.jobs.add('send urgent texts', EVERY_MS, () => {
    sending ??= sendDueTexts(services, () => !isClosing)
      .catch((err) => services.log.error({ err }, 'sending urgent texts failed'))
      .finally(() => (sending = null));
  });

  // A text that the gateway took must be marked before the node stops, or it would go again.
  api.addHook('onClose', async () => {
    isClosing = true;
    await sending;
  });
}
