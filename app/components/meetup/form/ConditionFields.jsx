import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGE_CONDITION, GENDER_LIMITS } from '../../../../rules/limits.js';
import { spacing } from '../../../theme';
import Card from '../../common/Card';
import Checkbox from '../../common/Checkbox';
import Field from '../../common/Field';
import FormTextField from '../../common/FormTextField';
import Segmented from '../../common/Segmented';
import Text from '../../common/Text';
import { useFormField } from './useFormField';

function GenderField() {
  const { t } = useTranslation();
  const [anchor, { error, ...choice }] = useFormField('genderLimit');
  const label = t('meetup.conditions.gender');
  const options = GENDER_LIMITS.map((value) => ({
    value,
    label: t(`meetup.conditions.genders.${value}`),
  }));

  return (
    <View ref={anchor} collapsable={false}>
      <Field label={label} error={error}>
        <Segmented label={label} options={options} {...choice} />
      </Field>
    </View>
  );
}

export default function ConditionFields() {
  const { t } = useTranslation();
  const [, approval] = useFormField('approvalRequired');

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="subheading">
        {t('meetup.conditions.label')}
      </Text>
      <View style={styles.ages}>
        {['minAge', 'maxAge'].map((name) => (
          <FormTextField
            key={name}
            name={name}
            label={t(`meetup.conditions.${name}`)}
            placeholder={t('meetup.conditions.noLimit')}
            inputMode="numeric"
            errorValues={AGE_CONDITION}
            style={styles.age}
          />
        ))}
      </View>
      <GenderField />
      <Checkbox
        label={t('meetup.conditions.approval')}
        checked={approval.value}
        onChange={approval.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  ages: { flexDirection: 'row', gap: spacing.md },
  age: { flex: 1 },
});
