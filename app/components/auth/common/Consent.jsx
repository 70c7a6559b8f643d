import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';
import Field from '../../common/Field';

/** One box for being 18 or older, and one for the policy, beside the link to it. */
export default function Consent({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useController({ control, name: 'adultConfirmed' });
  const policy = useController({ control, name: 'policyAccepted' });
  // One line at a time, since this rides on the keyboard.
  const error = age.fieldState.error
    ? errorText(age.fieldState.error.message)
    : policy.fieldState.error && t('auth.profile.consentRequired');

  return (
    <Field error={error} style={styles.boxes}>
      <Checkbox
        label={t('auth.profile.adult')}
        checked={age.field.value}
        onChange={age.field.onChange}
      />
      <View style={styles.row}>
        <Checkbox
          label={t('auth.profile.consent')}
          checked={policy.field.value}
          onChange={policy.field.onChange}
          style={styles.box}
        />
        <Button
          small
          variant="text"
          label={t('auth.profile.readPolicy')}
          onPress={() => navigation.navigate('Policy')}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  box: { flex: 1 },
});
