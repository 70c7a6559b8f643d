import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CODE_LENGTH } from '../../../../rules/limits.js';
import { useClock } from '../../../stores/clock';
import { useDemo } from '../../../stores/serverConfig';
import { errorText, waitText } from '../../../utils/errors';
import Button from '../../common/Button';
import FormScreen from '../../common/FormScreen';
import Notice from '../../common/Notice';
import ScreenHeader from '../../common/ScreenHeader';
import Text from '../../common/Text';
import TextField from '../../common/TextField';

// A pasted code can bring spaces, or the whole text message, with it.
const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

export default function CodeStep({ phone, resendAt, sending, entering, onEdit, onBack }) {
  const { t } = useTranslation();
  const demo = useDemo();
  const [code, setCode] = useState('');
  const seconds = useClock((now) => Math.max(0, Math.ceil((resendAt - now) / 1000)));
  const hasEarlierCode = Boolean(sending.error?.hasGoodCode);
  const error = entering.error ?? (hasEarlierCode ? null : sending.error);

  function submit(digits) {
    if (digits.length === CODE_LENGTH && !entering.isPending) entering.mutate({ code: digits });
  }

  function retype(text) {
    const digits = digitsOf(text);
    if (digits === code) return;
    setCode(digits);
    if (error) onEdit();
    submit(digits);
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={code.length < CODE_LENGTH}
          loading={entering.isPending}
          onPress={() => submit(code)}
        />
      }>
      <Text variant="title">{t('auth.codeSent', { phone: phone.trim() })}</Text>
      <TextField
        autoFocus
        label={t('auth.code')}
        hint={hasEarlierCode && t('auth.earlierCode')}
        error={error && errorText(error)}
        value={code}
        onChangeText={retype}
        onSubmitEditing={() => submit(code)}
        inputMode="numeric"
        autoComplete={Platform.select({ android: 'sms-otp', default: 'one-time-code' })}
      />
      {demo && <Notice icon="flask-outline" text={t('auth.demo.code', demo)} />}
      <Button
        small
        variant="text"
        label={seconds > 0 ? t('auth.resendIn', { wait: waitText(seconds) }) : t('auth.resend')}
        disabled={seconds > 0}
        loading={sending.isPending}
        onPress={() => {
          setCode('');
          onEdit();
          sending.mutate();
        }}
      />
    </FormScreen>
  );
}
