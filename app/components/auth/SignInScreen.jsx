import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { serverNow } from '../../stores/clock';
import { requestCode, signIn } from '../../stores/session/signIn';
import CodeStep from './common/CodeStep';
import OwnerStep from './common/OwnerStep';
import PhoneStep from './common/PhoneStep';

export default function SignInScreen() {
  const [phone, setPhone] = useState('');
  const [step, setStep] = useState({ name: 'phone' });
  const [resendAt, setResendAt] = useState(0);
  // With it, the server accepts a code again when the answer to the first try was lost.
  const [clientId] = useState(() => uuid.v4());

  function awaitCode(resendAfterS) {
    setResendAt(serverNow() + resendAfterS * 1000);
    setStep({ name: 'code' });
  }

  const sending = useMutation({
    mutationFn: () => requestCode(phone),
    onSuccess: ({ resendAfterS }) => awaitCode(resendAfterS),
    // After a restart, a lost answer or a look at the number, the earlier code still works.
    onError: ({ hasGoodCode, retryAfterS = 0 }) => hasGoodCode && awaitCode(retryAfterS),
  });

  const entering = useMutation({
    mutationFn: ({ code, ...answer }) => signIn(phone, code, { ...answer, clientId }),
    onError({ code: refusal, triesLeft }, { code }) {
      if (refusal === 'code_expired') setStep({ name: 'code' });
      if (refusal === 'birth_date_required' || refusal === 'wrong_birth_date') {
        setStep({ name: 'owner', code, triesLeft });
      }
    },
  });

  function clearErrors() {
    for (const mutation of [sending, entering]) if (mutation.isError) mutation.reset();
  }
  const shared = { phone, sending, entering, onEdit: clearErrors };
  const onBack = () => {
    clearErrors();
    setStep({ name: 'phone' });
  };

  if (step.name === 'code') return <CodeStep {...shared} resendAt={resendAt} onBack={onBack} />;
  if (step.name === 'owner') return <OwnerStep {...shared} {...step} onBack={onBack} />;
  return (
    <PhoneStep
      phone={phone}
      sending={sending}
      onChange={(text) => {
        setPhone(text);
        clearErrors();
      }}
      onSubmit={() => sending.mutate()}
    />
  );
}
