/**
 * A form field for a venue: place search or a map pin, then a name that can be edited.
 *
 * - `value`: `{ placeName, placeAddress, placeLat, placeLng }`, or null. Check it with
 *   `venueFields` of rules/schemas/meetup.js, since the name can be emptied.
 * - `onChange(venue)`
 * - `ranged`: true by default. It marks what lies beyond the signed-in member's neighborhoods,
 *   which can still be picked. Turn it off for a guest's proposal: the host's neighborhoods count.
 * - `label`: defaults to "Where".
 * - `error`: a worded error.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { venueOf } from '../../../rules/distance.js';
import { venueRefusal } from '../../../rules/neighborhood.js';
import { useNow } from '../../stores/clock';
import { useMe } from '../../stores/session/session';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import Field from '../common/Field';
import TextField from '../common/TextField';
import PickerButton from './common/PickerButton';
import VenueSheet from './common/VenueSheet';

export default function VenuePicker({ value, onChange, ranged = true, label, error }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const [moved, setMoved] = useState(false);

  const title = label ?? t('meetup.venue.label');
  const refusalAt = (point) => (ranged ? venueRefusal(me.neighborhoods, point, now) : null);
  // A venue that the meetup already has stays valid, whatever became of the neighborhoods.
  const refusal = value && moved && refusalAt(venueOf(value));
  const open = () => setPicking(true);

  function pick(venue) {
    setPicking(false);
    setMoved(true);
    onChange(venue);
  }

  return (
    <View>
      {value ? (
        <TextField
          label={title}
          icon="map-marker-outline"
          value={value.placeName}
          onChangeText={(placeName) => onChange({ ...value, placeName })}
          hint={[value.placeAddress, t('meetup.venue.renameHint')].filter(Boolean).join('\n')}
          error={error || (refusal && errorText(refusal))}
          right={<Button small variant="text" label={t('meetup.venue.change')} onPress={open} />}
        />
      ) : (
        <Field label={title} error={error}>
          <PickerButton
            icon="map-marker-outline"
            title={t('meetup.venue.choose')}
            invalid={Boolean(error)}
            onPress={open}
          />
        </Field>
      )}
      <VenueSheet
        visible={picking}
        neighborhoods={me.neighborhoods}
        ranged={ranged}
        refusalAt={refusalAt}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}
