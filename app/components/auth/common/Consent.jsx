import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';

/** One box for being 18 or older, and one for the policy, beside the link to it. */
export default function Consent({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const age = useController({ control, name: 'adultConfirmed' });
  const policy = useController({ control, name: 'policyAccepted' });
  const ageError = age.fieldState.error && errorText(age.fieldState.error.message);
  // One line at a time, since this rides on the keyboard.
  const policyError = !ageError && policy.fieldState.error && t('auth.profile.consentRequired');

  return (
    <View>
      <Checkbox
        label={t('auth.profile.adult')}
        checked={age.field.value}
        onChange={age.field.onChange}
        error={ageError}
      />
      <View style={styles.row}>
        <Checkbox
          label={t('auth.profile.consent')}
          checked={policy.field.value}
          onChange={policy.field.onChange}
          error={policyError}
          style={styles.box}
        />
        <Button
          small
          variant="text"
          label={t('auth.profile.readPolicy')}
          onPress={() => navigation.navigate('Policy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  box: { flex: 1 },
});
