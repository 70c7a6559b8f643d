import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { spacing } from '../../../theme';
import { errorText } from '../../../utils/errors';
import StartTimePicker from '../StartTimePicker';
import VenuePicker from '../VenuePicker';
import ClashNotice from '../common/ClashNotice';
import { useFormField } from './useFormField';

export function StartField({ meetup, clashIds }) {
  const [anchor, field] = useFormField('startAt');
  const durationMin = useWatch({ name: 'durationMin' });
  return (
    <View ref={anchor} collapsable={false} style={styles.start}>
      <StartTimePicker {...field} current={meetup?.startAt} />
      <ClashNotice plan={{ id: meetup?.id, startAt: field.value, durationMin }} among={clashIds} />
    </View>
  );
}

export function VenueField() {
  const { t } = useTranslation();
  const [anchor, field] = useFormField('venue', (code) =>
    code === 'required' ? t('meetup.venue.required') : errorText(code, TEXT_LENGTH.placeName)
  );
  return (
    <View ref={anchor} collapsable={false}>
      <VenuePicker {...field} />
    </View>
  );
}

const styles = StyleSheet.create({ start: { gap: spacing.sm } });
