import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { centerOf } from '../../../../rules/distance.js';
import { NEARBY_KM, TEXT_LENGTH } from '../../../../rules/limits.js';
import { venueFields } from '../../../../rules/schemas/meetup.js';
import { mapFrame, spacing } from '../../../theme';
import { errorText } from '../../../utils/errors';
import Button from '../../common/Button';
import Checkbox from '../../common/Checkbox';
import Field from '../../common/Field';
import TextField from '../../common/TextField';
import AreaMap from '../../map/AreaMap';

// The whole allowed circle, with a margin.
const SPAN_KM = NEARBY_KM * 2.2;

/**
 * `pin` is `{ point, name, isPublic }`, and has no point until the map is tapped. The map opens on
 * `start`: the present venue or a centre, and never the user's own position, which is often a home.
 */
export default function PinPlacer(props) {
  const { start, area, areaSwitch, allowed, pin, onChange, refusalAt, onPick } = props;
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const { point } = pin;
  const pins = useMemo(() => (point ? [{ id: 'venue', ...point }] : []), [point]);
  const refusal = point && refusalAt(point);
  const name = venueFields.placeName.safeParse(pin.name);

  function confirm() {
    setTried(true);
    if (!point || !name.success || !pin.isPublic) return;
    onPick({ placeName: name.data, placeAddress: '', placeLat: point.lat, placeLng: point.lng });
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Field
        aside={areaSwitch}
        label={t(allowed.length > 0 ? 'meetup.venue.pinHintRanged' : 'meetup.venue.pinHint')}
        error={point ? refusal && errorText(refusal) : tried && t('meetup.venue.pinRequired')}
        style={styles.mapField}>
        <AreaMap
          interactive
          label={t('meetup.venue.pinMap')}
          center={start}
          around={[centerOf(area)]}
          spanKm={SPAN_KM}
          highlightCodes={[area.code]}
          circles={allowed.map((one) => ({ ...centerOf(one), radiusKm: NEARBY_KM }))}
          pins={pins}
          // What was confirmed as public is the point, so another point is asked about again.
          onPress={(tapped) =>
            onChange({ ...pin, point: tapped, isPublic: pin.isPublic && !point })
          }
          style={styles.map}
        />
      </Field>
      <TextField
        label={t('meetup.venue.pinName')}
        placeholder={t('meetup.venue.pinNamePlaceholder')}
        maxLength={TEXT_LENGTH.placeName.max}
        value={pin.name}
        onChangeText={(typed) => onChange({ ...pin, name: typed })}
        error={tried && name.error && errorText(name.error.issues[0].message)}
      />
      <Checkbox
        label={t('meetup.venue.publicPlace')}
        checked={pin.isPublic}
        onChange={(isPublic) => onChange({ ...pin, isPublic })}
        error={tried && !pin.isPublic && t('meetup.venue.publicPlaceRequired')}
      />
      <Button label={t('meetup.venue.confirmPin')} onPress={confirm} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  mapField: { flexGrow: 1 },
  map: { flexGrow: 1, minHeight: 200, ...mapFrame },
});
