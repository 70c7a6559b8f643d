import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedIds } from '../../../stores/safety/blocks';
import { useOnline } from '../../../stores/live/connection';
import { useJoin } from '../../../stores/meetups/meetupActions';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';
import ClashNotice from '../common/ClashNotice';
import RequestNoteSheet from './RequestNoteSheet';

/** Join or Request to join. It asks first when someone whom the member blocked is in the meetup. */
export default function JoinButton({ meetup, label }) {
  const { t } = useTranslation();
  const online = useOnline();
  const blockedIds = useBlockedIds();
  const join = useJoin(meetup.id);
  // What was tapped, while the question about a blocked member is open.
  const [held, setHeld] = useState(null);
  const [writing, setWriting] = useState(false);

  // A list item does not say who is in the meetup, so someone who has blocks waits for the detail.
  const checking = online && !meetup.viewer && blockedIds.size > 0;
  const word = (part) => t(`meetup.confirm.joinBlocked.${part}`);

  function go(step) {
    setHeld(null);
    if (step === 'write') setWriting(true);
    else join.mutate();
  }
  const begin = meetup.viewer?.blockedMemberIds.length ? setHeld : go;

  return (
    <>
      <ClashNotice plan={meetup} />
      <Button
        label={label}
        disabled={!online}
        loading={join.isPending || checking}
        onPress={() => begin('join')}
      />
      {meetup.approvalRequired && (
        <Button
          small
          variant="text"
          label={t('meetup.request.addNote')}
          disabled={!online || checking || join.isPending}
          onPress={() => begin('write')}
        />
      )}
      {writing && (
        <RequestNoteSheet meetupId={meetup.id} label={label} onClose={() => setWriting(false)} />
      )}
      <ConfirmDialog
        visible={Boolean(held)}
        title={word('title')}
        message={word('message')}
        confirmLabel={word('action')}
        cancelLabel={word('keep')}
        onConfirm={() => go(held)}
        onClose={() => setHeld(null)}
      />
    </>
  );
}
