import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { readOnlyReason } from '../../../rules/meetupStatus.js';
import { standingOf } from '../../../rules/standing.js';
import { useChats, useChatSync } from './chat';
import { useClock } from '../clock';
import { personIn } from './people';
import { openSafety } from '../safety/safetySheet';
import { useMe } from '../session/session';
import { findHeld } from './sync/selectors';
import { showError } from '../toast';

/** Keeps the room open until its screen is closed: under another screen it must hold its place. */
export function useRoomPresence(meetupId) {
  const sync = useChatSync();
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) sync?.openRoom(meetupId);
  }, [sync, focused, meetupId]);
  useEffect(() => () => sync?.closeRoom(meetupId), [sync, meetupId]);
}

/** A stored message as it is now, while the history holds it. */
export const useHeldMessage = (message) =>
  useChats(({ histories }) => findHeld(histories[message.meetupId], message.id) ?? message);

/** Why the member cannot write: `hidden`, `cancelled`, `ended` or `suspended`. Otherwise null. */
export function useReadOnlyReason(meetup) {
  const me = useMe();
  return useClock(
    (now) =>
      (meetup && readOnlyReason(meetup, now)) ??
      (me && standingOf(me, now) === 'suspended' ? 'suspended' : null)
  );
}

/** Opens the sheet that reports a message, blocks its sender and leaves. */
export function reportMessage({ id, meetupId, senderId }) {
  const person = personIn(useChats.getState().chats[meetupId].people, senderId);
  openSafety({ meetupId, messageId: id, person });
}

/** A mutation around `act(sync, input)`. A refusal is shown, unless `options` handles it. */
export function useChatAction(act, options) {
  const sync = useChatSync();
  return useMutation({ mutationFn: (input) => act(sync, input), onError: showError, ...options });
}
