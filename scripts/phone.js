import { once } from 'node:events';
import { BEONGAE, say, startExpo, startNode, stopWhenOrphaned } from './lib/run.js';

stopWhenOrphaned();
// Shared links and a phone's browser open the web build.
await import('./buildWeb.js');

const { PORT = '3000', HOST = '0.0.0.0' } = process.env;
const IPHONE = '--iphone';
const args = process.argv.slice(2);
const isForIphone = args.includes(IPHONE);
const expoArgs = ['start', '--go', ...args.filter((arg) => arg !== IPHONE)];

const ACCOUNT_NOTE = isForIphone
  ? 'Expo Go and this computer must be signed in to the same Expo account: npx expo login'
  : `An iPhone's Expo Go needs an Expo account, and \`npm run phone -- ${IPHONE}\`.`;

say(`
The demo is open to the local network: anyone on it can sign in, as any account, with the
code 000000. Scan the QR code below with Expo Go, from a phone on the same network.
${ACCOUNT_NOTE}
docs/phone-build.md says where to get an Expo Go for this SDK.
`);

const children = [
  startNode([BEONGAE, 'demo'], { env: { PORT, HOST }, stdio: ['ignore', 'inherit', 'inherit'] }),
  // The app calls this port on whichever address it was loaded from.
  startExpo(expoArgs, { env: { DEMO_PORT: PORT, EXPO_OFFLINE: isForIphone ? '0' : '1' } }),
];

const stopBoth = () => children.forEach((child) => child.kill());
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
const [code] = await Promise.race(children.map((child) => once(child, 'exit')));
process.exitCode = code ?? 0;
stopBoth();
