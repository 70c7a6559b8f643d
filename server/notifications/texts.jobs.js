import { sendDueTexts } from './texts.js';

const EVERY_MS = 5000;

export default async function textJobs(api) {
  const { services } = api;
  let isClosing = false;

  // A node that stops finishes its batch, and leaves the rest of a backlog to the others.
  api.addHook('preClose', async () => {
    isClosing = true;
  });
  services.jobs.add('send urgent texts', EVERY_MS, () => sendDueTexts(services, () => !isClosing));
}
