import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatFullDate } from '../../../utils/time';
import FormTextField from '../../common/FormTextField';
import { typedBirthDate } from './signUpSchema';

/** Says back the date that it understood, since it cannot be changed later. */
export default function BirthDateField({ control }) {
  const { t } = useTranslation();
  const { data: date } = typedBirthDate.safeParse(useWatch({ control, name: 'birthDate' }));
  const understood = date && formatFullDate(`${date}T12:00+09:00`);

  return (
    <FormTextField
      control={control}
      name="birthDate"
      label={t('auth.profile.birthDate')}
      placeholder="YYYYMMDD"
      hint={[understood, t('auth.profile.birthDateHint')].filter(Boolean).join(' · ')}
      inputMode="numeric"
    />
  );
}
