import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { errorText } from '../../../utils/errors';
import StartTimePicker from '../StartTimePicker';
import VenuePicker from '../VenuePicker';
import { useFormField } from './useFormField';

export function StartField({ current }) {
  const [anchor, field] = useFormField('startAt');
  return (
    <View ref={anchor} collapsable={false}>
      <StartTimePicker {...field} current={current} />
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
