import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removalRefusal } from '../../../../rules/participation.js';
import { useOnline } from '../../../stores/live/connection';
import Button from '../../common/Button';
import Notice from '../../common/Notice';
import BlockedPersonActions from '../BlockedPersonActions';
import RemoveGuestDialog from './RemoveGuestDialog';

/** For a member who shares the meetup with someone they blocked. */
export function BlockedMemberNotice({ meetup: { id, hostId, viewer } }) {
  const { t } = useTranslation();
  if (!viewer?.blockedMemberIds.length) return null;
  return (
    <>
      <Notice tone="warning" icon="alert-outline" text={t('meetup.detail.blockedMember')} />
      <BlockedPersonActions
        meetupId={id}
        canAsk={viewer.blockedMemberIds.some((memberId) => memberId !== hostId)}
        asked={viewer.askedForRemoval}
      />
    </>
  );
}

/** For the host: each guest whom another has asked them to remove. */
export function RemovalRequests({ meetup, now }) {
  const { t } = useTranslation();
  const online = useOnline();
  const [unwanted, setUnwanted] = useState(null);
  if (!meetup.viewer || removalRefusal(meetup, now)) return null;

  const guests = meetup.participants.filter(({ id }) => meetup.removalRequestedIds.includes(id));
  return (
    <>
      {guests.map((guest) => (
        <Notice
          key={guest.id}
          tone="warning"
          text={t('meetup.blocked.removalRequested', { name: guest.nickname })}
          right={
            <Button
              small
              variant="text"
              label={t('meetup.detail.remove')}
              accessibilityLabel={t('meetup.detail.removeNamed', { name: guest.nickname })}
              disabled={!online}
              onPress={() => setUnwanted(guest)}
            />
          }
        />
      ))}
      {unwanted && (
        <RemoveGuestDialog
          meetupId={meetup.id}
          guest={unwanted}
          onClose={() => setUnwanted(null)}
        />
      )}
    </>
  );
}
