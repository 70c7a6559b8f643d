import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES, TEXT_LENGTH } from '../../../../rules/limits.js';
import { minAgeAfterCategory } from '../../../utils/meetupForm';
import Chip from '../../common/Chip';
import Field from '../../common/Field';
import FormTextField from '../../common/FormTextField';
import ChipRow from '../common/ChipRow';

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
        <ChipRow>
          {CATEGORIES.map((one) => (
            <Chip
              key={one}
              label={t(`common.categories.${one}`)}
              selected={one === category}
              onPress={() => choose(one)}
            />
          ))}
        </ChipRow>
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
