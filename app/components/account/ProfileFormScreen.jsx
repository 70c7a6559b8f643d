import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../stores/session/session';
import { showToast } from '../../stores/toast';
import { formatFullDate } from '../../utils/time';
import { BioField, GenderField, NicknameField } from './ProfileFields';
import Button from '../common/Button';
import DiscardGuard from '../common/DiscardGuard';
import Field from '../common/Field';
import FormScreen from '../common/FormScreen';
import Notice from '../common/Notice';
import ScreenHeader from '../common/ScreenHeader';
import Text from '../common/Text';
import { useProfileForm } from './common/useProfileForm';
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
  const [saved, setSaved] = useState(false);
  const { control, savedFields, ...form } = useProfileForm(() => {
    showToast(t('account.edit.saved'));
    setSaved(true);
  });

  // Leaves after a render, so that the guard has let go by then.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const fields = savedFields.map((name) => t(`auth.profile.${name}`)).join(', ');
  const footer = (
    <>
      {fields && !form.isSaving && !saved ? (
        <Notice role="status" tone="warning" text={t('account.edit.partlySaved', { fields })} />
      ) : null}
      <Button label={t('common.save')} loading={form.isSaving} onPress={form.save} />
    </>
  );

  return (
    <FormScreen header={<ScreenHeader title={t('account.screens.ProfileForm')} />} footer={footer}>
      {me.status === 'suspended' && <Notice tone="warning" text={t('account.edit.suspended')} />}
      <PhotoPicker value={form.photo} onChange={form.setPhoto} nickname={form.nickname.trim()} />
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
      <DiscardGuard unsaved={!saved && form.isUnsaved} />
    </FormScreen>
  );
}
