import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenCase } from '../../../stores/safety/moderation';
import { showToast } from '../../../stores/toast';
import Button from '../../common/Button';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import Reasons from './Reasons';

function OpenCaseSheet({ target, onOpened, onClose }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState();
  const opening = useOpenCase();
  const title = t('safety.moderation.openCase');

  function onSuccess() {
    showToast(t('safety.moderation.caseOpened'));
    onClose();
    onOpened();
  }
  const footer = (
    <Button
      label={title}
      disabled={!reason}
      loading={opening.isPending}
      onPress={() => opening.mutate({ ...target, reason }, { onSuccess })}
    />
  );
  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      <Text color="textSoft">{t('safety.moderation.openCaseHint')}</Text>
      <Reasons label={t('safety.moderation.reason')} value={reason} onChange={setReason} />
    </Sheet>
  );
}

/** Lets a moderator open a case about something that nobody has reported. Takes Button's props. */
export default function OpenCaseButton({ targetType, targetId, onOpened, ...button }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        small
        variant="text"
        label={t('safety.moderation.openCase')}
        onPress={() => setAsking(true)}
        {...button}
      />
      {asking && (
        <OpenCaseSheet
          target={{ targetType, targetId }}
          onOpened={onOpened}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
