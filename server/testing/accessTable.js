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

/**
 * The rows of every `access/*.rows.js`.
 * A row is `[outcomes, input]`. The input has `params`, `query` and `body`; `:id` is the meetup's
 * unless it says otherwise. A socket event's payload is its `body`.
 */
export const accessTable = (scene) =>
  Object.assign({}, ...features.map(({ default: rows }) => rows(scene)));
