import { useChat } from '../../../stores/chat/chat';
import { serverNow } from '../../../stores/clock';
import { useLeave } from '../../../stores/meetups/meetupActions';
import { leaveWarningOf } from '../../../stores/meetups/meetupViewer';
import { openTab } from '../../../stores/navigation';
import ConfirmAction from '../../meetup/ConfirmAction';

export default function LeaveDialog({ meetupId, visible, onClose }) {
  const leave = useLeave(meetupId);
  const chat = useChat(meetupId);
  if (!visible) return null;

  const mutateAsync = () => leave.mutateAsync().then(() => openTab('Chats'));
  return (
    <ConfirmAction
      kind="leave"
      warning={chat && leaveWarningOf(chat.meetup, serverNow())}
      mutation={{ ...leave, mutateAsync }}
      onClose={onClose}
    />
  );
}
