import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { canReact, canTakeBack, isWithheld } from '../../../../rules/chat.js';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { isLive } from '../../../../rules/meetupStatus.js';
import { textFault } from '../../../../rules/text.js';
import { useChatAction, useHeldMessage, useReadOnlyReason } from '../../../stores/chat/chatRoom';
import { oneLine } from '../../../stores/chat/chatWording';
import { personIn } from '../../../stores/chat/people';
import { serverNow } from '../../../stores/clock';
import { copyText } from '../../../stores/meetups/meetupSharing';
import { openReport } from '../../../stores/safety/reports';
import { useMe } from '../../../stores/session/session';
import ActionSheet from '../../common/ActionSheet';
import ConfirmDialog from '../../common/ConfirmDialog';
import Sheet from '../../common/Sheet';
import PhotoViewer from './PhotoViewer';
import { ReactionNames, ReactionPicker } from './Reactions';
import { useRoomActions } from './roomActions';

function MessageMenu({ message, chat: { meetup }, picker, onReply, onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const myId = useMe()?.id;
  const readOnly = useReadOnlyReason(meetup);
  const setNote = useChatAction((sync, note) => sync.setNote(meetup.id, note));
  const isOpen = Boolean(message.id) && !readOnly;
  const isMine = message.senderId === myId;
  const mayPin = isOpen && isMine && meetup.hostId === myId && message.kind === 'text';

  function makeNote() {
    const draft = oneLine(message.text);
    if (textFault(draft, TEXT_LENGTH.hostNote)) openSheet({ name: 'note', draft });
    else setNote.mutate(draft);
  }

  const actions = [
    isOpen &&
      message.kind !== 'system' && {
        icon: 'reply-outline',
        label: t('chat.reply.action'),
        onPress: () => onReply(message),
      },
    message.text && {
      icon: 'content-copy',
      label: t('chat.copy'),
      onPress: () => copyText(message.text, 'chat.copied'),
    },
    mayPin &&
      isLive(meetup, serverNow()) && {
        icon: 'pin-outline',
        label: t('chat.note.fromMessage'),
        subtitle: t('chat.note.fromMessageHint'),
        onPress: makeNote,
      },
    isOpen &&
      canTakeBack(message, myId) && {
        icon: 'undo-variant',
        danger: true,
        label: t('chat.takeBack.action'),
        onPress: () => openSheet({ name: 'takeBack', message }),
      },
    message.id &&
      !isMine && {
        icon: 'flag-outline',
        danger: true,
        label: t('chat.report'),
        onPress: () => openReport({ targetType: 'message', targetId: message.id }),
      },
  ];
  if (!actions.some(Boolean)) return null;
  return (
    <ActionSheet visible title={t('chat.message')} actions={actions} onClose={onClose}>
      {picker}
    </ActionSheet>
  );
}

function TakeBackDialog({ message, onClose }) {
  const { t } = useTranslation();
  const takeBack = useChatAction((sync) => sync.takeBack(message.meetupId, message.id));
  return (
    <ConfirmDialog
      visible
      danger
      title={t('chat.takeBack.title')}
      message={t('chat.takeBack.message')}
      confirmLabel={t('chat.takeBack.action')}
      loading={takeBack.isPending}
      onConfirm={() => takeBack.mutate()}
      onClose={onClose}
    />
  );
}

export const MESSAGE_SHEETS = ['message', 'reactions', 'takeBack', 'photo'];

/** What opens over one message. It follows the message, and closes once that is withheld. */
export default function MessageSheets({ name, chat, onReply, onClose, ...opened }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const message = useHeldMessage(opened.message);
  const readOnly = useReadOnlyReason(chat.meetup);
  const isGone = isWithheld(message);
  useEffect(() => {
    if (isGone) onClose();
  }, [isGone, onClose]);
  if (isGone) return null;

  const picker = message.id && !readOnly && canReact(message) && (
    <ReactionPicker message={message} onPicked={onClose} />
  );
  if (name === 'takeBack') return <TakeBackDialog message={message} onClose={onClose} />;
  if (name === 'photo') {
    return (
      <PhotoViewer
        message={message}
        sender={personIn(chat.people, message.senderId)}
        onMenu={() => openSheet({ name: 'message', message })}
        onClose={onClose}
      />
    );
  }
  if (name === 'reactions') {
    return (
      <Sheet visible title={t('chat.reactions.title')} onClose={onClose}>
        {picker}
        <ReactionNames message={message} people={chat.people} />
      </Sheet>
    );
  }
  return <MessageMenu {...{ message, chat, picker, onReply, onClose }} />;
}
