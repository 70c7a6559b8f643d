import { isWithheld } from '../../../rules/chat.js';
import { isAppActive } from '../../device/appState';
import { previewOf } from '../chat/chatWording';
import { isShowing } from '../navigation';
import { addToInbox, useInbox, withdrawFromInbox } from './inbox';

/** A message that counts as unread. The server stores no notification for it. */
export function hearMessage({ message, chat }) {
  const room = { name: 'MeetupChat', params: { meetupId: chat.meetupId } };
  if (isAppActive() && isShowing(room)) return;
  // A change of plan and a cancellation come as notifications of their own.
  if (message.kind === 'system' && message.data.event !== 'note_changed') return;
  addToInbox({
    id: message.id,
    kind: 'chat_message',
    meetupId: chat.meetupId,
    meetupTitle: chat.meetup.title,
    preview: previewOf(message, chat.people),
  });
}

/** The words of one that is hidden or taken back leave the banner and the tray too. */
export function hearChangedMessage(message) {
  const isListed = useInbox.getState().items.some(({ id }) => id === message.id);
  if (isListed && isWithheld(message)) withdrawFromInbox(message.id);
}
