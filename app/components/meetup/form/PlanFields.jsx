import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TEXT_LENGTH } from '../../../../rules/limits.js';
import { errorText } from '../../../utils/errors';
import StartTimePicker from '../StartTimePicker';
import VenuePicker from '../VenuePicker';
import ClashNotice from '../common/ClashNotice';
import { useFormField } from './useFormField';

export function StartField({ meetup }) {
  const [anchor, field] = useFormField('startAt');
  const durationMin = useWatch({ name: 'durationMin' });
  return (
    <View ref={anchor} collapsable={false}>
      <StartTimePicker {...field} current={meetup?.startAt} />
      <ClashNotice plan={{ id: meetup?.id, startAt: field.value, durationMin }} />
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
