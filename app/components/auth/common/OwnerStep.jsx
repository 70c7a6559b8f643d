import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inSeoul } from '../../../../rules/seoulTime.js';
import { serverNow } from '../../../stores/clock';
import { parseBirthDate } from '../../../../rules/birthDate.js';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';
import FormScreen from '../../common/FormScreen';
import Notice from '../../common/Notice';
import ScreenHeader from '../../common/ScreenHeader';
import Text from '../../common/Text';
import TextField from '../../common/TextField';

/** For an account that has long been unused, whose number may have a new owner. It shows nothing of it. */
export default function OwnerStep({ code, triesLeft, entering, onEdit, onBack }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [unreadable, setUnreadable] = useState(false);
  const [asking, setAsking] = useState(false);
  const refusal = entering.error?.code === 'birth_date_required' ? null : entering.error;
  const error = !asking && (unreadable || refusal?.fields ? 'invalid_birth_date' : refusal);

  function submit() {
    const birthDate = parseBirthDate(typed, inSeoul(serverNow()).year());
    setUnreadable(!birthDate);
    if (birthDate && !entering.isPending) entering.mutate({ code, birthDate });
  }

  function ask() {
    onEdit();
    setAsking(true);
  }
  const startAfresh = () => entering.mutate({ code, startAfresh: true });

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={triesLeft === 0 || !typed.trim()}
          loading={entering.isPending && !asking}
          onPress={submit}
        />
      }>
      <Text variant="title">{t('auth.owner.title')}</Text>
      <Text color="textSoft">{t('auth.owner.why')}</Text>
      {triesLeft > 0 ? (
        <TextField
          autoFocus
          label={t('auth.profile.birthDate')}
          placeholder="YYYYMMDD"
          error={error && errorText(error)}
          value={typed}
          onChangeText={(text) => {
            setTyped(text);
            setUnreadable(false);
            onEdit();
          }}
          onSubmitEditing={submit}
          inputMode="numeric"
        />
      ) : (
        error && <Notice role="alert" tone="danger" text={errorText(error)} />
      )}
      <Notice
        tone={triesLeft > 2 ? 'neutral' : 'warning'}
        text={t(triesLeft > 0 ? 'auth.owner.tries' : 'auth.owner.noTries', { count: triesLeft })}
      />
      <Button variant="outline" label={t('auth.owner.notMe')} onPress={ask} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('auth.owner.afresh.title')}
        message={t('auth.owner.afresh.message')}
        confirmLabel={t('auth.owner.afresh.confirm')}
        loading={entering.isPending}
        onConfirm={startAfresh}
        onClose={() => setAsking(false)}>
        {refusal && <Notice role="alert" tone="danger" text={errorText(refusal)} />}
      </ConfirmDialog>
    </FormScreen>
  );
}
