import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { minAgeAfterCategory } from '../../../stores/meetups/meetupForm';
import Field from '../../common/Field';
import FormTextField from '../../common/FormTextField';
import CategoryGrid from './CategoryGrid';

export default function TopicFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [category, minAge] = useWatch({ name: ['category', 'minAge'] });

  function choose(next) {
    const age = minAgeAfterCategory(category, next, minAge);
    setValue('minAge', age, { shouldDirty: true });
    setValue('category', next, { shouldDirty: true });
  }

  // The conditions are out of sight from here, so the age that Drinks filled in is said.
  const ageHint = category === 'drinks' && minAge && t('meetup.form.drinksAge', { age: minAge });

  return (
    <>
      <Field label={t('meetup.form.category')} hint={ageHint}>
        <CategoryGrid label={t('meetup.form.category')} value={category} onChange={choose} />
      </Field>
      <FormTextField
        name="title"
        label={t('meetup.form.title')}
        placeholder={t(`meetup.form.titleExamples.${category}`)}
        maxLength={TEXT_LENGTH.title.max}
        errorValues={TEXT_LENGTH.title}
        enterKeyHint="done"
      />
    </>
  );
}
