import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { GRAVE_REASONS, gravestReasonOf } from '../../../../rules/moderation.js';
import { nameOf } from '../../../stores/chat/chatWording';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import Reasons from './Reasons';

/** The further choice that an action has, and the reasons for which it starts on. */
const OPTIONS = {
  suspend: { name: 'clear', onFor: GRAVE_REASONS },
  ban: { name: 'hideAll', onFor: ['spam'] },
};

/** Asks for the reason that the person is told, before an action that reaches them. */
export default function RulingSheet({ type, report, loading, onConfirm, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState(gravestReasonOf(report.reports));
  const [ticked, setTicked] = useState();
  const option = OPTIONS[type];
  const isOn = ticked ?? option?.onFor.includes(reason);
  const word = (part) =>
    t(`safety.moderation.ask.${type}.${part}`, { name: nameOf(report.subject) });

  const footer = (
    <Button
      variant="danger"
      label={word('confirm')}
      loading={loading}
      onPress={() => onConfirm({ type, reason, ...(option && { [option.name]: isOn }) })}
    />
  );
  return (
    <Sheet visible title={word('title')} footer={footer} onClose={onClose}>
      <Text color="textSoft">{word('message')}</Text>
      <Reasons label={t('safety.moderation.reasonTold')} value={reason} onChange={setReason} />
      {option && <Checkbox label={word(option.name)} checked={isOn} onChange={setTicked} />}
    </Sheet>
  );
}
