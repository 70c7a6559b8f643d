import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveWarning } from '../../stores/leaveWarning';
import { uploadPhoto } from '../../stores/session/photo';
import { completeProfile, signOut } from '../../stores/session/session';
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

const BLANK = { nickname: '', birthDate: '', gender: 'none', bio: '', adultConfirmed: false };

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
  useLeaveWarning(isDirty);
  const nickname = useWatch({ control, name: 'nickname' });

  const save = handleSubmit(async (profile) => {
    // A photo that fails must not hold up the sign-up: it can be added from My page.
    const addPhoto = () => photo && uploadPhoto(photo).catch(() => showError('photo_not_saved'));
    try {
      await completeProfile(profile, addPhoto);
    } catch (error) {
      if (!applyFieldErrors(error, setError)) showError(error);
    }
  });

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('auth.profile.title')}
          onBack={isDirty ? () => setLeaving(true) : signOut}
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
