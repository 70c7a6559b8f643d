import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { isUpcoming } from '../../../../rules/meetupStatus.js';
import { cleanText, textFault } from '../../../../rules/text.js';
import { MINUTE_MS, toMs } from '../../../../rules/time.js';
import { useChatAction } from '../../../stores/chat/chatRoom';
import { useClock } from '../../../stores/clock';
import { useOnline } from '../../../stores/live/connection';
import { errorText, fieldFaultsOf } from '../../../utils/errors';
import { formatMinutes } from '../../../utils/time';
import Button from '../../common/Button';
import Chip from '../../common/Chip';
import Notice from '../../common/Notice';
import OfflineBanner from '../../common/OfflineBanner';
import Segmented from '../../common/Segmented';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import ChipRow from '../../common/ChipRow';
import StartTimePicker from '../../meetup/StartTimePicker';
import VenuePicker from '../../meetup/VenuePicker';

const SUBJECTS = ['time', 'place', 'both'];
const DELAYS_MIN = [15, 30, 60];

/** The commonest proposal, in one tap. */
function DelayChips({ from, value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {DELAYS_MIN.map((minutes) => {
        const at = new Date(toMs(from) + minutes * MINUTE_MS).toISOString();
        const label = t('chat.proposal.later', { span: formatMinutes(minutes) });
        return (
          <Chip key={minutes} label={label} selected={at === value} onPress={() => onChange(at)} />
        );
      })}
    </ChipRow>
  );
}

/** Proposes another time, place or both. */
export default function ProposalSheet({ meetup, subject, onSubjectChange, onSent, ...sheet }) {
  const { t } = useTranslation();
  const online = useOnline();
  const timeCanChange = useClock((now) => isUpcoming(meetup, now));
  const [picked, setPicked] = useState({});

  const propose = useChatAction((sync, plan) => sync.propose(meetup.id, plan), {
    onError: undefined,
    onSuccess() {
      onSent();
      sheet.onClose();
    },
  });
  function pick(change) {
    propose.reset();
    setPicked({ ...picked, ...change });
  }
  const pickTime = (startAt) => pick({ startAt });

  const asksTime = timeCanChange && subject !== 'place';
  const asksPlace = !timeCanChange || subject !== 'time';
  const { startAt = null, venue = null } = picked;
  const nameFault = venue && textFault(cleanText(venue.placeName), TEXT_LENGTH.placeName);
  const complete = (!asksTime || startAt) && (!asksPlace || (venue && !nameFault));
  const plan = { ...(asksTime && { startAt }), ...(asksPlace && venue) };

  const refused = fieldFaultsOf(propose.error);
  const venueFault = asksPlace && (nameFault || refused.placeName || refused.placeAddress);

  const footer = (
    <>
      {propose.error && !venueFault && (
        <Notice role="alert" tone="danger" text={errorText(propose.error)} />
      )}
      <OfflineBanner />
      <Button
        label={t('chat.proposal.send')}
        disabled={!complete || !online}
        loading={propose.isPending}
        onPress={() => propose.mutate(plan)}
      />
    </>
  );

  return (
    <Sheet
      {...sheet}
      unsaved={Boolean(startAt || venue)}
      title={t('chat.proposal.title')}
      footer={footer}>
      {timeCanChange && (
        <Segmented
          label={t('chat.proposal.title')}
          options={SUBJECTS.map((value) => ({ value, label: t(`chat.proposal.subject.${value}`) }))}
          value={subject}
          onChange={onSubjectChange}
        />
      )}
      {asksTime && (
        <>
          <DelayChips from={meetup.startAt} value={startAt} onChange={pickTime} />
          <StartTimePicker value={startAt} current={meetup.startAt} onChange={pickTime} />
        </>
      )}
      {asksPlace && (
        <VenuePicker
          value={venue}
          meetup={meetup}
          error={venueFault && errorText(venueFault, TEXT_LENGTH.placeName)}
          onChange={(next) => pick({ venue: next })}
        />
      )}
      <Text variant="caption" color="muted">
        {t('chat.proposal.explanation')}
      </Text>
    </Sheet>
  );
}
