import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { inSeoul } from '../../../../rules/seoulTime.js';
import { useNow } from '../../../stores/clock';
import { nearestStart, startGrid } from '../../../stores/meetups/startTimes';
import { formatDay, formatDayAndTime } from '../../../utils/time';
import Button from '../../common/Button';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';
import TimeCells from './TimeCells';

// Our own grid, because the time dialogs of Android and of browsers cannot rule out any hours.
export default function StartTimeSheet({ initial, onChoose, onClose }) {
  const { t, i18n } = useTranslation();
  const now = useNow();
  const [wanted, setWanted] = useState(initial);
  const at = nearestStart(wanted, now);
  const { days, halves, hours, minutes } = startGrid(at, now);

  const shownAs = (format) => (time) => inSeoul(time).locale(i18n.language).format(format);
  const dayName = (time) => formatDay(time, now, 'shortDay');
  const rows = [
    { name: 'day', cells: days, columns: 4, wording: dayName },
    { name: 'half', cells: halves, columns: 2, wording: shownAs('A'), unlabelled: true },
    { name: 'hour', cells: hours, columns: 6, wording: shownAs('h') },
    { name: 'minute', cells: minutes, columns: 6, wording: shownAs('mm') },
  ];

  function confirm() {
    onChoose(at);
    onClose();
  }

  return (
    <Sheet
      visible
      title={formatDayAndTime(at, now)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirm} />}>
      {rows.map(({ name, ...row }) => (
        <TimeCells key={name} label={t(`meetup.time.${name}`)} onPick={setWanted} {...row} />
      ))}
      <Text variant="caption" color="muted">
        {t('meetup.time.window')}
      </Text>
    </Sheet>
  );
}
