import { useRemoveMember } from '../../../stores/meetups/meetupActions';
import ConfirmAction from '../ConfirmAction';

export default function RemoveGuestDialog({ meetupId, guest, onClose }) {
  const remove = useRemoveMember(meetupId);
  return (
    <ConfirmAction
      kind="remove"
      name={guest.nickname}
      mutation={remove}
      argument={guest.id}
      onClose={onClose}
    />
  );
}
