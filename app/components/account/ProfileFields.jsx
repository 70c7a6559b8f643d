import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../rules/limits.js';
import Field from '../common/Field';
import FormTextField from '../common/FormTextField';
import Segmented from '../common/Segmented';

// The fields that Profile setup and Edit profile share, each bound to the form's `control`.

export function NicknameField({ control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="nickname"
      label={t('auth.profile.nickname')}
      hint={t('auth.profile.nicknameHint', TEXT_LENGTH.nickname)}
      maxLength={TEXT_LENGTH.nickname.max}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}

export function GenderField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'gender' });
  const label = t('common.optional', { label: t('auth.profile.gender') });
  const options = ['f', 'm', 'none'].map((value) => ({
    value,
    label: t(`common.genders.${value}`),
  }));
  return (
    <Field label={label} hint={t('auth.profile.genderHint')}>
      <Segmented label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function BioField({ control }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      multiline
      control={control}
      name="bio"
      label={t('common.optional', { label: t('auth.profile.bio') })}
      placeholder={t('auth.profile.bioExample')}
      maxLength={TEXT_LENGTH.bio.max}
    />
  );
}
