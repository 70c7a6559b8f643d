import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { serverNow } from '../../stores/clock';
import { requestCode } from '../../stores/session/session';
import CodeStep from './common/CodeStep';
import PhoneStep from './common/PhoneStep';

export default function SignInScreen() {
  const [phone, setPhone] = useState('');
  const [step, setStep] = useState('phone');
  const [sent, setSent] = useState(null);

  const sending = useMutation({
    mutationFn: () => requestCode(phone),
    onSuccess: ({ resendAfterS }) => {
      setSent({ phone, resendAt: serverNow() + resendAfterS * 1000 });
      setStep('code');
    },
  });

  if (step === 'code') {
    return <CodeStep {...sent} sending={sending} onBack={() => setStep('phone')} />;
  }

  // Someone who only went back to check the number still has their code.
  const hasFreshCode = () => sent?.phone === phone && serverNow() < sent.resendAt;
  return (
    <PhoneStep
      phone={phone}
      sending={sending}
      onChange={(text) => {
        setPhone(text);
        sending.reset();
      }}
      onSubmit={() => (hasFreshCode() ? setStep('code') : sending.mutate())}
    />
  );
}
