import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';

/** The 18+ and policy box, beside the link to what it accepts. */
export default function Consent({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { field, fieldState } = useController({ control, name: 'adultConfirmed' });

  return (
    <View style={styles.row}>
      <Checkbox
        label={t('auth.profile.confirm')}
        checked={field.value}
        onChange={field.onChange}
        error={fieldState.error && errorText(fieldState.error.message)}
        style={styles.box}
      />
      <Button
        small
        variant="text"
        label={t('auth.profile.readPolicy')}
        onPress={() => navigation.navigate('Policy')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  box: { flex: 1 },
});
