/**
 * A form field for a start time: one-tap presets, and a full picker. It works in Seoul time on the
 * server's clock, and says so by itself when the chosen time has become too soon.
 *
 * - `value`: an ISO instant, or null.
 * - `onChange(isoInstant)`
 * - `current`: the meetup's present start, if it has one. Keeping it is never too soon, and the
 *   full picker opens on it while `value` is null.
 * - `label`: defaults to "When".
 * - `error`: a worded error.
 */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { startRefusal } from '../../../rules/planning.js';
import { toMs } from '../../../rules/time.js';
import { serverNow, useNow } from '../../stores/clock';
import { errorText } from '../../utils/errors';
import { startPresets } from '../../stores/meetups/startTimes';
import { formatDayAndTime } from '../../utils/time';
import Chip from '../common/Chip';
import Field from '../common/Field';
import ChipRow from '../common/ChipRow';
import PickerButton from './common/PickerButton';
import StartTimeSheet from './common/StartTimeSheet';

export default function StartTimePicker({ value, onChange, current, label, error }) {
  const { t } = useTranslation();
  const now = useNow();
  const [picking, setPicking] = useState(false);
  // "In 1 h" moves with the clock, so a chip is matched against the presets as of the last tap.
  const [presets, setPresets] = useState(() => startPresets(serverNow()));

  const at = value ? toMs(value) : null;
  const isNew = at !== null && !(current && at === toMs(current));
  const refusal = isNew && startRefusal(at, now);
  const fault = refusal ? errorText(refusal) : error;

  const choose = (time) => onChange(new Date(time).toISOString());
  function choosePreset(name) {
    const fresh = startPresets(serverNow());
    setPresets(fresh);
    choose(fresh[name] ?? fresh.tomorrowEvening);
  }

  return (
    <Field label={label ?? t('meetup.time.label')} error={fault}>
      <PickerButton
        icon="clock-outline"
        title={value ? formatDayAndTime(at, now) : t('meetup.time.choose')}
        invalid={Boolean(fault)}
        onPress={() => setPicking(true)}
      />
      <ChipRow>
        {Object.keys(startPresets(now)).map((name) => (
          <Chip
            key={name}
            label={t(`meetup.time.presets.${name}`)}
            selected={presets[name] === at && !refusal}
            onPress={() => choosePreset(name)}
          />
        ))}
      </ChipRow>
      {picking && (
        <StartTimeSheet
          initial={toMs(value ?? current ?? presets.hour)}
          onChoose={choose}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
