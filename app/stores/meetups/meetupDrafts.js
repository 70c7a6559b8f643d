import { startTransition, useEffect, useState } from 'react';
import { START_LEAD_MS } from '../../../rules/limits.js';
import { fetchCreatedWith } from '../../api/meetups';
import { accountStorage } from '../../caching/storage';
import { serverNow } from '../clock';
import { useMe } from '../session/session';
import { typedSinceCreating } from './meetupForm';

// A draft is `{ typed, unanswered, clientId, savedAt }`. One for an edit is named by the meetup's id.
const PREFIX = 'meetupDraft:';
const LIFETIME_MS = START_LEAD_MS.max;

function draftsOf(accountId) {
  const storage = accountStorage(accountId);
  return {
    async read(name) {
      for (const key of (await storage.keys()).filter((one) => one.startsWith(PREFIX))) {
        const isFresh = (await storage.get(key))?.savedAt > serverNow() - LIFETIME_MS;
        if (!isFresh) await storage.remove(key);
      }
      return storage.get(PREFIX + name);
    },
    // A full disk costs only the draft: the form still holds what was typed.
    write: (name, draft) =>
      storage.set(PREFIX + name, { ...draft, savedAt: serverNow() }).catch(() => {}),
    drop: (name) => storage.remove(PREFIX + name),
  };
}

/**
 * A draft whose save had no answer may be a meetup by now. It must then not become a second one, nor
 * overwrite that one with the host's next idea. What was typed since moves to that meetup's draft.
 */
async function openDraft(drafts, name) {
  const draft = await drafts.read(name);
  if (!draft?.clientId || draft.unanswered.length === 0) return { draft };
  const published = await fetchCreatedWith(draft.clientId).catch(() => null);
  if (!published) return { draft };
  const typed = typedSinceCreating(draft.typed, published);
  if (Object.keys(typed).length > 0) await drafts.write(published.id, { typed, unanswered: [] });
  await drafts.drop(name);
  return { published };
}

/** `{ draft, published, write, drop }` for the form called `name`, or null while it is read. */
export function useDraft(name) {
  const { id } = useMe();
  const [opened, setOpened] = useState(null);
  useEffect(() => {
    const drafts = draftsOf(id);
    const actions = { write: (draft) => drafts.write(name, draft), drop: () => drafts.drop(name) };
    // As a transition, building the form does not hold up the screen's first frame.
    const open = (found) => startTransition(() => setOpened({ ...found, ...actions }));
    openDraft(drafts, name).then(open, () => open());
  }, [id, name]);
  return opened;
}
