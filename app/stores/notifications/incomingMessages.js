import { previewOf } from '../chat/chatWording';
import { addToInbox, useInbox, withdrawFromInbox } from './inbox';
import { isInOpenRoom } from './onScreen';

/** A message that counts as unread. The server stores no notification for it. */
export function hearMessage({ message, chat }) {
  if (isInOpenRoom({ kind: 'chat_message', meetupId: chat.meetupId })) return;
  addToInbox({
    id: message.id,
    kind: 'chat_message',
    meetupId: chat.meetupId,
    meetupTitle: chat.meetup.title,
    preview: previewOf(message, chat.people),
  });
}

/** The words of one that is hidden or taken back leave the banner and the tray too. */
export function withdrawMessage(message) {
  if (useInbox.getState().items.some(({ id }) => id === message.id)) withdrawFromInbox(message.id);
}
