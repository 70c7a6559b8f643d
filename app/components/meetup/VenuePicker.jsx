import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { venueOf } from '../../../rules/distance.js';
import { TEXT_LENGTH } from '../../../rules/limits.js';
import { venueRefusal } from '../../../rules/neighborhood.js';
import { useNow } from '../../stores/clock';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import { errorText } from '../../utils/errors';
import Button from '../common/Button';
import Field from '../common/Field';
import TextField from '../common/TextField';
import PickerButton from './common/PickerButton';
import VenueSheet from './common/VenueSheet';

/**
 * A form field for a venue, by place search or a map pin. Renaming is a step of its own, so that
 * typing another place's name is not taken for moving there.
 *
 * value   `{ placeName, placeAddress, placeLat, placeLng }`, or null. Its name can be emptied.
 * meetup  The meetup that a place is proposed for. Then its host's range counts, not the user's.
 * error   Already worded.
 */
export default function VenuePicker({ value, onChange, meetup, error }) {
  const { t } = useTranslation();
  const me = useMe();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  const [moved, setMoved] = useState(false);
  const [renaming, setRenaming] = useState(false);

  const asGuestOf = meetup && meetup.hostId !== me.id ? meetup : null;
  const refusalAt = (point) => (asGuestOf ? null : venueRefusal(me.neighborhoods, point, now));
  // A venue that the meetup already has stays valid, whatever became of the neighborhoods.
  const refusal = value && moved && refusalAt(venueOf(value));
  const fault = error || (refusal && errorText(refusal));
  const open = () => setPicking(true);

  function pick(venue) {
    setPicking(false);
    setMoved(true);
    setRenaming(false);
    onChange(venue);
  }

  const action = (label, onPress) => <Button small variant="text" {...{ label, onPress }} />;
  const choice = value
    ? {
        title: value.placeName,
        subtitle: value.placeAddress,
        right: action(t('meetup.venue.change'), open),
      }
    : { title: t('meetup.venue.choose'), onPress: open };

  return (
    <View>
      <Field label={t('meetup.venue.label')} error={fault}>
        <PickerButton icon="map-marker-outline" invalid={Boolean(fault)} {...choice} />
      </Field>
      {value && !renaming && (
        <View style={styles.rename}>
          {action(t('meetup.venue.rename'), () => setRenaming(true))}
        </View>
      )}
      {value && renaming && (
        <TextField
          autoFocus
          label={t('meetup.venue.renameLabel')}
          hint={t('meetup.venue.renameHint')}
          maxLength={TEXT_LENGTH.placeName.max}
          value={value.placeName}
          onChangeText={(placeName) => onChange({ ...value, placeName })}
          style={styles.newName}
        />
      )}
      <VenueSheet
        visible={picking}
        present={value ?? meetup}
        asGuestOf={asGuestOf}
        refusalAt={refusalAt}
        onPick={pick}
        onClose={() => setPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rename: { alignItems: 'flex-start', marginLeft: -spacing.md, marginBottom: -spacing.md },
  newName: { marginTop: spacing.md },
});
