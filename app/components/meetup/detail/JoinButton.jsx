import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useOnline } from '../../../stores/live/connection';
import { useJoin } from '../../../stores/meetups/meetupActions';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';

/** Join or Request to join. It asks first when someone whom the member blocked is in the meetup. */
export default function JoinButton({ meetup, label }) {
  const { t } = useTranslation();
  const online = useOnline();
  const blockedIds = useBlockedIds();
  const join = useJoin(meetup.id);
  const [warning, setWarning] = useState(false);

  // A list item does not say who is in the meetup, so someone who has blocks waits for the detail.
  const checking = online && !meetup.viewer && blockedIds.size > 0;
  const word = (part) => t(`meetup.confirm.joinBlocked.${part}`);

  function go() {
    setWarning(false);
    join.mutate();
  }

  return (
    <>
      <Button
        label={label}
        disabled={!online}
        loading={join.isPending || checking}
        onPress={meetup.viewer?.blockedMemberIds.length ? () => setWarning(true) : go}
      />
      <ConfirmDialog
        visible={warning}
        title={word('title')}
        message={word('message')}
        confirmLabel={word('action')}
        cancelLabel={word('keep')}
        onConfirm={go}
        onClose={() => setWarning(false)}
      />
    </>
  );
}
