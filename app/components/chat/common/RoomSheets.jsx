import { useTranslation } from 'react-i18next';
import { isUpcoming } from '../../../../rules/meetupStatus.js';
import { serverNow } from '../../../stores/clock';
import { copyText } from '../../../stores/meetups/meetupSharing';
import { useMe } from '../../../stores/session/session';
import ActionSheet from '../../common/ActionSheet';
import ReportSheet from '../../safety/ReportSheet';
import LeaveDialog from './LeaveDialog';
import MembersSheet from './MembersSheet';
import NoteSheet from './NoteSheet';
import PlanSheet from './PlanSheet';
import ProposalSheet from './ProposalSheet';

/** Whatever opens over the room, one at a time. `sheet` is `{ name, …its subject }` or null. */
export default function RoomSheets({ chat, sheet, onChange }) {
  const { t } = useTranslation();
  const myId = useMe()?.id;
  const { meetup } = chat;
  const { name, message, subject, targetId } = sheet ?? {};

  const onClose = () => onChange(null);
  const shownAs = (sheetName) => ({ visible: name === sheetName, onClose });
  const report = (messageId) => onChange({ name: 'report', targetId: messageId });
  const editNote = () => onChange({ name: 'note' });

  const messageActions = [
    message?.text && {
      icon: 'content-copy',
      label: t('chat.copy'),
      onPress: () => copyText(message.text, 'chat.copied'),
    },
    message?.id &&
      message.senderId !== myId && {
        icon: 'flag-outline',
        danger: true,
        label: t('chat.report'),
        onPress: () => report(message.id),
      },
  ];
  const planningActions = [
    isUpcoming(meetup, serverNow()) && {
      icon: 'clock-outline',
      label: t('chat.planning.time'),
      onPress: () => onChange({ name: 'proposal', subject: 'time' }),
    },
    {
      icon: 'map-marker-outline',
      label: t('chat.planning.place'),
      onPress: () => onChange({ name: 'proposal', subject: 'place' }),
    },
    meetup.hostId === myId && {
      icon: 'note-edit-outline',
      label: t('chat.note.title'),
      onPress: editNote,
    },
  ];

  return (
    <>
      {messageActions.some(Boolean) && (
        <ActionSheet {...shownAs('message')} title={t('chat.message')} actions={messageActions} />
      )}
      <ActionSheet
        {...shownAs('planning')}
        title={t('chat.planning.open')}
        actions={planningActions}
      />
      <PlanSheet {...shownAs('plan')} chat={chat} onEditNote={editNote} onReport={report} />
      <MembersSheet
        {...shownAs('members')}
        chat={chat}
        onLeave={() => onChange({ name: 'leave' })}
      />
      <ProposalSheet
        {...shownAs('proposal')}
        meetup={meetup}
        subject={subject}
        onSubjectChange={(next) => onChange({ name: 'proposal', subject: next })}
      />
      <NoteSheet {...shownAs('note')} meetup={meetup} />
      <LeaveDialog {...shownAs('leave')} meetupId={meetup.id} />
      <ReportSheet
        target={name === 'report' ? { targetType: 'message', targetId } : null}
        onClose={onClose}
      />
    </>
  );
}
