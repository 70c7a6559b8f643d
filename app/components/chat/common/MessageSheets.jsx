import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { canReact, canTakeBack, isWithheld, oneLine } from '../../../../rules/chat.js';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { isLive } from '../../../../rules/meetupStatus.js';
import { traitsOf } from '../../../../rules/messageKinds.js';
import { textFault } from '../../../../rules/text.js';
import { useChatSync } from '../../../stores/chat/chat';
import {
  reportMessage,
  useChatAction,
  useHeldMessage,
  useReadOnlyReason,
} from '../../../stores/chat/chatRoom';
import { personIn } from '../../../stores/chat/people';
import { serverNow } from '../../../stores/clock';
import { copyText } from '../../../stores/meetups/meetupSharing';
import { useMe } from '../../../stores/session/session';
import ActionSheet from '../../common/ActionSheet';
import ConfirmDialog from '../../common/ConfirmDialog';
import Sheet from '../../common/Sheet';
import PhotoViewer from './PhotoViewer';
import ProposedPlaceSheet from './ProposedPlaceSheet';
import { ReactionNames, ReactionPicker } from './Reactions';
import { useRoomActions } from './roomActions';

function MessageMenu({ message, chat: { meetup }, picker, onClose }) {
  const { t } = useTranslation();
  const { openSheet } = useRoomActions();
  const { setReply } = useChatSync();
  const myId = useMe()?.id;
  const readOnly = useReadOnlyReason(meetup);
  const setNote = useChatAction((sync, note) => sync.setNote(meetup.id, note, message.id));
  const isOpen = Boolean(message.id) && !readOnly;
  const isMine = message.senderId === myId;
  const mayPin = isOpen && isMine && meetup.hostId === myId && traitsOf(message).pinnable;

  function makeNote() {
    const draft = oneLine(message.text);
    if (textFault(draft, TEXT_LENGTH.hostNote)) openSheet({ name: 'note', message });
    else setNote.mutate(draft);
  }

  const actions = [
    isOpen &&
      canReact(message) && {
        icon: 'reply-outline',
        label: t('chat.reply.action'),
        onPress: () => setReply(meetup.id, message.id),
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
        subtitle: t('chat.reportHint'),
        'aria-label': t('chat.report'),
        onPress: () => reportMessage(message),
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

export const MESSAGE_SHEETS = ['message', 'reactions', 'takeBack', 'photo', 'place'];

/** What opens over one message. It follows the message, and closes once that is withheld. */
export default function MessageSheets({ name, chat, localUri, onClose, ...opened }) {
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
        localUri={localUri}
        sender={personIn(chat.people, message.senderId)}
        onMenu={() => openSheet({ name: 'message', message })}
        onClose={onClose}
      />
    );
  }
  if (name === 'place') {
    return <ProposedPlaceSheet plan={message.data.plan} meetup={chat.meetup} onClose={onClose} />;
  }
  if (name === 'reactions') {
    return (
      <Sheet visible title={t('chat.reactions.title')} onClose={onClose}>
        {picker}
        <ReactionNames message={message} people={chat.people} />
      </Sheet>
    );
  }
  return <MessageMenu {...{ message, chat, picker, onClose }} />;
}
