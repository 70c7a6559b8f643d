import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { profileEditSchema } from '../../../rules/schemas/profile.js';
import { saveProfile } from '../../stores/session/profile';
import { useMe } from '../../stores/session/session';
import { showError, showToast } from '../../stores/toast';
import { applyFieldErrors } from '../../utils/errors';
import { formatFullDate } from '../../utils/time';
import { BioField, GenderField, NicknameField } from './ProfileFields';
import Button from '../common/Button';
import DiscardGuard from '../common/DiscardGuard';
import Field from '../common/Field';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';
import PhotoPicker from './PhotoPicker';

function FixedField({ label, value }) {
  const { t } = useTranslation();
  return (
    <Field label={label} hint={t('account.edit.fixed')}>
      <Text>{value}</Text>
    </Field>
  );
}

export default function ProfileFormScreen({ navigation }) {
  const { t } = useTranslation();
  const me = useMe();
  const [storedPhoto] = useState(me.photoUrl && { uri: me.photoUrl });
  const [photo, setPhoto] = useState(storedPhoto);
  const [saved, setSaved] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(profileEditSchema),
    defaultValues: { nickname: me.nickname, gender: me.gender, bio: me.bio },
    mode: 'onTouched',
  });
  const { isDirty, isSubmitting } = formState;
  const nickname = useWatch({ control, name: 'nickname' });
  const photoChanged = photo !== storedPhoto;

  // Leaves after a render, so that the guard has let go by then.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const save = handleSubmit(async (changes) => {
    try {
      await saveProfile(changes, photoChanged ? photo : undefined);
      showToast(t('account.edit.saved'));
      setSaved(true);
    } catch (error) {
      if (!applyFieldErrors(error, setError)) showError(error);
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('account.screens.ProfileForm')} />}
      footer={<Button label={t('common.save')} loading={isSubmitting} onPress={save} />}>
      {me.status === 'suspended' && <Notice tone="warning" text={t('account.edit.suspended')} />}
      <PhotoPicker value={photo} onChange={setPhoto} nickname={nickname.trim()} />
      <NicknameField control={control} />
      <BioField control={control} />
      {me.gender === 'none' ? (
        <GenderField control={control} />
      ) : (
        <FixedField label={t('auth.profile.gender')} value={t(`common.genders.${me.gender}`)} />
      )}
      <FixedField
        label={t('auth.profile.birthDate')}
        value={formatFullDate(`${me.birthDate}T00:00Z`)}
      />
      <DiscardGuard unsaved={!saved && (isDirty || photoChanged)} />
    </FormScreen>
  );
}
