import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { isUpcoming } from '../../../../rules/meetupStatus.js';
import { reportMessage } from '../../../stores/chat/chatRoom';
import { serverNow } from '../../../stores/clock';
import { useMe } from '../../../stores/session/session';
import ActionSheet from '../../common/ActionSheet';
import LeaveDialog from './LeaveDialog';
import MembersSheet from './MembersSheet';
import MessageSheets, { MESSAGE_SHEETS } from './MessageSheets';
import NoteSheet from './NoteSheet';
import PhotoSheet from './PhotoSheet';
import PlanSheet from './PlanSheet';
import ProposalSheet from './ProposalSheet';
import { useRoomActions } from './roomActions';

/** Whatever opens over the room, one at a time. `sheet` is `{ name, backTo?, …its subject }` or null. */
export default function RoomSheets({ chat, sheet }) {
  const { t } = useTranslation();
  const { openSheet, showLatest } = useRoomActions();
  const myId = useMe()?.id;
  const { meetup } = chat;
  const { name, message, subject, backTo = null } = sheet ?? {};

  const onClose = useCallback(() => openSheet(backTo), [openSheet, backTo]);
  const shownAs = (sheetName) => ({ visible: name === sheetName, onClose });
  const report = (reported) => {
    onClose();
    reportMessage(reported);
  };
  const editNote = () => openSheet({ name: 'note' });

  const planningActions = [
    isUpcoming(meetup, serverNow()) && {
      icon: 'clock-outline',
      label: t('chat.planning.time'),
      onPress: () => openSheet({ name: 'proposal', subject: 'time' }),
    },
    {
      icon: 'map-marker-outline',
      label: t('chat.planning.place'),
      onPress: () => openSheet({ name: 'proposal', subject: 'place' }),
    },
    meetup.hostId === myId && {
      icon: 'note-edit-outline',
      label: t('chat.note.title'),
      onPress: editNote,
    },
  ];

  return (
    <>
      {MESSAGE_SHEETS.includes(name) && <MessageSheets {...sheet} chat={chat} onClose={onClose} />}
      <PhotoSheet {...shownAs('photoSource')} meetupId={meetup.id} onSent={showLatest} />
      <ActionSheet
        {...shownAs('planning')}
        title={t('chat.planning.open')}
        actions={planningActions}
      />
      <PlanSheet
        {...shownAs('plan')}
        chat={chat}
        onEditNote={editNote}
        onShowPlace={(proposal) => openSheet({ name: 'place', message: proposal, backTo: sheet })}
        onReport={report}
      />
      <MembersSheet
        {...shownAs('members')}
        chat={chat}
        onLeave={() => openSheet({ name: 'leave' })}
      />
      {name === 'proposal' && (
        <ProposalSheet
          {...shownAs('proposal')}
          meetup={meetup}
          subject={subject}
          onSent={showLatest}
          onSubjectChange={(next) => openSheet({ name: 'proposal', subject: next })}
        />
      )}
      {name === 'note' && <NoteSheet {...shownAs('note')} meetup={meetup} source={message} />}
      <LeaveDialog {...shownAs('leave')} meetupId={meetup.id} />
    </>
  );
}
