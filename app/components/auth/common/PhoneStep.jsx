import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import FormScreen from '../../common/FormScreen';
import TextField from '../../common/TextField';
import SampleAccounts from './SampleAccounts';
import Welcome from './Welcome';

export default function PhoneStep({ phone, sending, onChange, onSubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { error, isPending } = sending;
  const ready = phone.trim() !== '';

  return (
    <FormScreen
      footer={
        <Button
          label={t('auth.sendCode')}
          disabled={!ready}
          loading={isPending}
          onPress={onSubmit}
        />
      }>
      <Welcome />
      <TextField
        label={t('auth.phone')}
        placeholder="010-1234-5678"
        hint={t('auth.phoneHint')}
        error={error && errorText(error.fields?.phone ?? error)}
        value={phone}
        onChangeText={onChange}
        onSubmitEditing={ready && !isPending ? onSubmit : undefined}
        inputMode="tel"
        autoComplete="tel"
      />
      <SampleAccounts />
      <View style={styles.policy}>
        <Button
          small
          variant="text"
          label={t('auth.policy.title')}
          onPress={() => navigation.navigate('Policy')}
        />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  policy: { flexGrow: 1, justifyContent: 'flex-end', marginVertical: -spacing.lg },
});
