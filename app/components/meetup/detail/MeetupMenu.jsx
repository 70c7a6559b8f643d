import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isLive } from '../../../../rules/meetupStatus.js';
import { participationIn, removalRefusal } from '../../../../rules/participation.js';
import { useOnline } from '../../../stores/live/connection';
import { useLeave } from '../../../stores/meetups/meetupActions';
import { shareMeetup, tellFriend } from '../../../stores/meetups/meetupSharing';
import { openSafety } from '../../../stores/safety/safetySheet';
import { useMe } from '../../../stores/session/session';
import { editingRefusal, leaveWarningOf } from '../../../stores/meetups/meetupViewer';
import ActionSheet from '../../common/ActionSheet';
import IconButton from '../../common/IconButton';
import ConfirmAction from '../ConfirmAction';
import CancelSheet from './CancelSheet';
import GuestsSheet from './GuestsSheet';
import RemoveGuestDialog from './RemoveGuestDialog';

/** The overflow button, its menu, and whatever the menu opens. */
export default function MeetupMenu({ meetup, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const online = useOnline();
  const [shown, setShown] = useState(null);
  const [unwanted, setUnwanted] = useState(null);
  const leave = useLeave(meetup.id);
  const close = () => setShown(null);

  const hosting = meetup.hostId === me.id;
  const { role } = participationIn(meetup, me, now);
  const canRemove = hosting && !removalRefusal(meetup, now);
  const guests = meetup.participants?.filter(({ id }) => id !== meetup.hostId) ?? [];
  const opening = (what, icon, label, danger) => ({
    icon,
    label: t(label),
    danger,
    disabled: !online,
    onPress: () => setShown(what),
  });
  const actions = [
    {
      icon: 'share-variant-outline',
      label: t('meetup.detail.share'),
      onPress: () => shareMeetup(meetup),
    },
    ['host', 'guest'].includes(role) &&
      isLive(meetup, now) && {
        icon: 'account-heart-outline',
        label: t('meetup.detail.tellFriend'),
        onPress: () => tellFriend(meetup),
      },
    !editingRefusal(meetup, me, now) && {
      icon: 'pencil-outline',
      label: t('meetup.detail.edit'),
      onPress: () => navigation.navigate('MeetupForm', { meetupId: meetup.id }),
    },
    canRemove &&
      guests.length > 0 &&
      opening('guests', 'account-remove-outline', 'meetup.detail.removeMember'),
    !hosting && {
      icon: 'flag-outline',
      label: t('meetup.detail.report'),
      disabled: !online,
      onPress: () => openSafety({ meetupId: meetup.id, host: meetup.host, aboutMeetup: true }),
    },
    hosting &&
      isLive(meetup, now) &&
      opening('cancel', 'calendar-remove-outline', 'meetup.confirm.cancel.action', true),
    role === 'guest' && opening('leave', 'exit-to-app', 'meetup.confirm.leave.action', true),
  ];

  function askToRemove(guest) {
    close();
    setUnwanted(guest);
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('common.more')} onPress={() => setShown('menu')} />
      <ActionSheet
        visible={shown === 'menu'}
        title={meetup.title}
        actions={actions}
        onClose={close}
      />
      {shown === 'guests' && canRemove && (
        <GuestsSheet guests={guests} onRemove={askToRemove} onClose={close} />
      )}
      {shown === 'cancel' && (
        <CancelSheet
          meetupId={meetup.id}
          isOver={!isLive(meetup, now)}
          canExplain={me.status === 'active'}
          onClose={close}
        />
      )}
      {shown === 'leave' && (
        <ConfirmAction
          kind="leave"
          warning={leaveWarningOf(meetup, now)}
          mutation={leave}
          onClose={close}
        />
      )}
      {unwanted && canRemove && (
        <RemoveGuestDialog
          meetupId={meetup.id}
          guest={unwanted}
          onClose={() => setUnwanted(null)}
        />
      )}
    </>
  );
}
