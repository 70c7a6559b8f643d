import { glob } from 'tinyglobby';

// What each kind of caller gets from each route and socket event: `ok`, or a refusal's code.
// The scene is one meetup that needs approval. `blocked` is blocked by its host, and `suspended`,
// `banned` and `deleted` were members of it when that happened to them.

export const CALLERS = [
  'signedOut',
  'noProfile',
  'outsider',
  'pending',
  'member',
  'host',
  'blocked',
  'suspended',
  'banned',
  'deleted',
  'moderator',
];

const files = await glob('access/*.rows.js', { cwd: import.meta.dirname });
const features = await Promise.all(files.sort().map((file) => import(`./${file}`)));

const isEvent = ([row]) => row.startsWith('socket');

/**
 * The rows of every `access/*.rows.js`. Socket events come first, since some routes close sockets.
 * A row is `[outcomes, input, learns]`. The input has `params`, `query` and `body`; `:id` is the
 * meetup's unless it says otherwise. A socket event's payload is its `body`. `learns` says what the
 * reply tells each viewer of a guest (see `meetups/whoSeesWhom.test.js`); without it, nothing.
 */
export function accessTable(scene) {
  const rows = features.flatMap(({ default: rowsOf }) => Object.entries(rowsOf(scene)));
  return Object.fromEntries(rows.sort((a, b) => isEvent(b) - isEvent(a)));
}
