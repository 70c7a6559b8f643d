import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { isUpcoming } from '../../../../rules/meetupStatus.js';
import { cleanText, textFault } from '../../../../rules/text.js';
import { useChats } from '../../../stores/chat/chat';
import { isPresent, titleOf } from '../../../stores/chat/chatWording';
import { serverNow } from '../../../stores/clock';
import { openRoute } from '../../../stores/navigation';
import { useBlocks } from '../../../stores/safety/blocks';
import { exitOf, seatEndedByBlock, subjectsOf } from '../../../stores/safety/safetyChoices';
import { callPolice, setSafetyUnsaved, useSafetyActions } from '../../../stores/safety/safetySheet';
import { useIsModerator, useMe } from '../../../stores/session/session';
import { showToast } from '../../../stores/toast';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import { DiscardDialog } from '../../common/DiscardGuard';
import ListRow from '../../common/ListRow';
import Notice from '../../common/Notice';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import TextField from '../../common/TextField';
import Reasons from './Reasons';
import Subjects from './Subjects';

function SmallPrint({ person, exit, now }) {
  const { t } = useTranslation();
  const titles = exit?.meetups.map((meetup) => `“${titleOf(meetup)}”`).join(', ');
  const isFinal = exit?.kind === 'leave' && exit.meetups.some((one) => !isUpcoming(one, now));
  const paragraphs = [
    exit && t(`safety.sheet.if.${exit.kind}`, { titles }),
    isFinal && t('safety.sheet.noReturn'),
    isPresent(person) && t('safety.sheet.ifBlocked'),
  ];
  return paragraphs.filter(Boolean).map((text) => (
    <Text key={text} variant="caption" color="muted">
      {text}
    </Text>
  ));
}

/** As things stood when the sheet opened, so that nothing in it moves when a seat is lost. */
function useScene(opened) {
  const myId = useMe().id;
  const [scene] = useState(() => {
    const { chats } = useChats.getState();
    const subjects = subjectsOf(opened, chats[opened.meetupId], myId);
    return { chats, subjects, myId, now: serverNow(), blockedIds: useBlocks.getState().ids };
  });
  return scene;
}

/** Leaving is a second button and not a third choice, which keeps every combination to four taps. */
export default function SafetyForm({ opened, onClose }) {
  const { t } = useTranslation();
  const { meetupId } = opened;
  const { chats, subjects, myId, now, blockedIds } = useScene(opened);
  const [choice, setChoice] = useState({
    subject: subjects.filter(({ person }) => person).length > 1 ? undefined : subjects[0],
    block: Boolean(opened.block),
  });
  const [reason, setReason] = useState(opened.reason);
  const [note, setNote] = useState('');
  const [closing, setClosing] = useState(false);
  const actions = useSafetyActions();

  const { targetType, targetId, person } = choice.subject ?? {};
  const { block } = choice;
  const exit = exitOf({ meetupId, person }, chats, myId, now);
  const endedSeat = block && seatEndedByBlock(person, chats, myId, now);
  const report = reason && { targetType, targetId, meetupId, reason, note };
  const noteFault = reason && textFault(cleanText(note), TEXT_LENGTH.reportNote);
  const unsaved = Boolean(reason && note.trim());
  useEffect(() => setSafetyUnsaved(unsaved), [unsaved]);
  useEffect(() => void Keyboard.dismiss(), []);

  const isModerator = useIsModerator();
  const answerable = person ?? opened.host;
  function openRecord() {
    onClose();
    openRoute({ name: 'PersonRecord', params: { userId: answerable.id } });
  }

  const doneText = (done) => done.map((step) => t(`safety.sheet.done.${step}`)).join(' · ');
  function onSuccess({ done, error }) {
    if (error) return;
    showToast(doneText(done));
    onClose();
  }
  const chosen =
    (block && report && 'both') || (block && 'block') || (report && 'report') || 'none';
  const submitting = (parting) => ({
    label: t(`safety.sheet.do.${parting?.kind ?? 'stay'}.${chosen}`),
    disabled: Boolean(noteFault) || (chosen === 'none' && !parting),
    loading: actions.isPending && actions.variables.exit?.kind === parting?.kind,
    onPress: () => actions.mutate({ report, block, exit: parting, person }, { onSuccess }),
  });
  const { done = [], error } = actions.data ?? {};
  const footer = (
    <>
      {error && done.length > 0 && <Notice tone="success" icon="check" text={doneText(done)} />}
      {error && <Notice role="alert" tone="danger" text={errorText(error)} />}
      <Button {...submitting()} />
      {exit && <Button variant="dangerText" {...submitting(exit)} />}
    </>
  );

  return (
    <>
      <Sheet
        visible
        tall={subjects.length > 0}
        title={t('safety.sheet.open')}
        footer={subjects.length > 0 && footer}
        onClose={unsaved ? () => setClosing(true) : onClose}>
        <ListRow
          danger
          alwaysLive
          icon="phone-alert-outline"
          title={t('safety.sheet.call')}
          subtitle={t('safety.sheet.callHint')}
          onPress={callPolice}
        />
        <Subjects subjects={subjects} blockedIds={blockedIds} value={choice} onChange={setChoice} />
        {targetType && (
          <Reasons
            label={t(`safety.report.title.${targetType}`)}
            value={reason}
            onChange={(next) => setReason(next === reason ? undefined : next)}
          />
        )}
        {endedSeat && <Notice tone="warning" text={t(`safety.sheet.seat.${endedSeat}`)} />}
        {isPresent(person) && <Notice tone="neutral" text={t('safety.sheet.stillSees')} />}
        {reason && (
          <TextField
            multiline
            label={t('common.optional', { label: t('safety.report.note') })}
            hint={t('safety.report.private')}
            maxLength={TEXT_LENGTH.reportNote.max}
            value={note}
            onChangeText={setNote}
            error={noteFault && errorText(noteFault, TEXT_LENGTH.reportNote)}
          />
        )}
        <SmallPrint {...{ person, exit, now }} />
        {isModerator && answerable && !unsaved && (
          <ListRow
            icon="shield-account-outline"
            title={t('safety.moderation.record.open')}
            onPress={openRecord}
          />
        )}
      </Sheet>
      <DiscardDialog visible={closing} onConfirm={onClose} onClose={() => setClosing(false)} />
    </>
  );
}
