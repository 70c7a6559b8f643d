import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AGE_CONDITION, GENDER_LIMITS } from '../../../../rules/limits.js';
import { spacing } from '../../../theme';
import Card from '../../common/Card';
import Checkbox from '../../common/Checkbox';
import Chip from '../../common/Chip';
import Field from '../../common/Field';
import FormTextField from '../../common/FormTextField';
import Text from '../../common/Text';
import ChipRow from '../../common/ChipRow';
import { useFormField } from './useFormField';

function GenderField() {
  const { t } = useTranslation();
  const [anchor, { value, onChange, error }] = useFormField('genderLimit');

  return (
    <View ref={anchor} collapsable={false}>
      <Field label={t('meetup.conditions.gender')} error={error}>
        <ChipRow>
          {GENDER_LIMITS.map((limit) => (
            <Chip
              key={limit}
              label={t(`meetup.conditions.genders.${limit}`)}
              selected={limit === value}
              onPress={() => onChange(limit)}
            />
          ))}
        </ChipRow>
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
