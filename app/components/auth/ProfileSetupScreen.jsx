import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveWarning } from '../../stores/leaveWarning';
import { signOut } from '../../stores/session/signIn';
import { completeProfile } from '../../stores/session/signUp';
import { showError } from '../../stores/toast';
import { applyFieldErrors } from '../../utils/errors';
import PhotoPicker from '../account/PhotoPicker';
import Button from '../common/Button';
import { DiscardDialog } from '../common/DiscardGuard';
import FormScreen from '../common/FormScreen';
import ScreenHeader from '../common/ScreenHeader';
import BirthDateField from './common/BirthDateField';
import Consent from './common/Consent';
import { BioField, GenderField, NicknameField } from '../account/ProfileFields';
import { signUpSchema } from './common/signUpSchema';

const BLANK = {
  nickname: '',
  birthDate: '',
  gender: 'none',
  bio: '',
  adultConfirmed: false,
  policyAccepted: false,
};

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const [photo, setPhoto] = useState(null);
  const [leaving, setLeaving] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: BLANK,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = formState;
  const unsaved = isDirty || photo !== null;
  useLeaveWarning(unsaved);
  const nickname = useWatch({ control, name: 'nickname' });

  const save = handleSubmit(async ({ policyAccepted, ...profile }) => {
    try {
      await completeProfile(profile, photo);
    } catch (error) {
      if (!applyFieldErrors(error, setError)) showError(error);
    }
  });

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('auth.profile.title')}
          onBack={unsaved ? () => setLeaving(true) : signOut}
        />
      }
      footer={
        <>
          <Consent control={control} />
          <Button label={t('auth.profile.continue')} loading={isSubmitting} onPress={save} />
        </>
      }>
      <PhotoPicker value={photo} onChange={setPhoto} nickname={nickname.trim()} />
      <NicknameField control={control} />
      <BirthDateField control={control} />
      <GenderField control={control} />
      <BioField control={control} />
      <DiscardDialog visible={leaving} onConfirm={signOut} onClose={() => setLeaving(false)} />
    </FormScreen>
  );
}
