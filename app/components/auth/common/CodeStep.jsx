import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { CODE_LENGTH } from '../../../../rules/limits.js';
import { useClock } from '../../../stores/clock';
import { useDemo } from '../../../stores/serverConfig';
import { signIn } from '../../../stores/session/session';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import FormScreen from '../../common/FormScreen';
import Notice from '../../common/Notice';
import ScreenHeader from '../../common/ScreenHeader';
import Text from '../../common/Text';
import TextField from '../../common/TextField';

// A pasted code can bring spaces, or the whole text message, with it.
const digitsOf = (text) => text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

export default function CodeStep({ phone, resendAt, sending, onBack }) {
  const { t } = useTranslation();
  const demo = useDemo();
  const [code, setCode] = useState('');
  const seconds = useClock((now) => Math.max(0, Math.ceil((resendAt - now) / 1000)));
  const entering = useMutation({ mutationFn: () => signIn(phone, code) });

  const error = entering.error ?? sending.error;
  const ready = code.length === CODE_LENGTH;
  const submit = () => entering.mutate();
  const retype = (text) => {
    setCode(digitsOf(text));
    entering.reset();
  };

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.codeTitle')} onBack={onBack} />}
      footer={
        <Button
          label={t('auth.signIn')}
          disabled={!ready}
          loading={entering.isPending}
          onPress={submit}
        />
      }>
      <Text variant="title">{t('auth.codeSent', { phone: phone.trim() })}</Text>
      <TextField
        autoFocus
        label={t('auth.code')}
        error={error && errorText(error)}
        value={code}
        onChangeText={retype}
        onSubmitEditing={ready && !entering.isPending ? submit : undefined}
        inputMode="numeric"
        autoComplete={Platform.select({ android: 'sms-otp', default: 'one-time-code' })}
      />
      {demo && <Notice icon="flask-outline" text={t('auth.demo.code', demo)} />}
      <Button
        small
        variant="text"
        label={seconds > 0 ? t('auth.resendIn', { seconds }) : t('auth.resend')}
        disabled={seconds > 0}
        loading={sending.isPending}
        onPress={() => {
          retype('');
          sending.mutate();
        }}
      />
    </FormScreen>
  );
}
