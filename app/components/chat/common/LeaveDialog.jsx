import { useLeave } from '../../../stores/meetups/meetupActions';
import { openTab } from '../../../stores/navigation';
import ConfirmAction from '../../meetup/ConfirmAction';

export default function LeaveDialog({ meetupId, visible, onClose }) {
  const leave = useLeave(meetupId);
  if (!visible) return null;

  const mutateAsync = () => leave.mutateAsync().then(() => openTab('Chats'));
  return <ConfirmAction kind="leave" mutation={{ ...leave, mutateAsync }} onClose={onClose} />;
}
