import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ALERTS_PER_DAY, CATEGORIES } from '../../../../rules/limits.js';
import { useNearbyAlert } from '../../../stores/nearby/nearbyAlerts';
import { showToast } from '../../../stores/toast';
import Button from '../../common/Button';
import Chip from '../../common/Chip';
import ChipRow from '../../common/ChipRow';
import Sheet from '../../common/Sheet';
import Text from '../../common/Text';

export default function NearbyAlertSheet({ neighborhood, name, initial, onClose }) {
  const { t } = useTranslation();
  const save = useNearbyAlert(neighborhood.code);
  const [wasOn] = useState(Boolean(neighborhood.alertCategories));
  const [chosen, setChosen] = useState(initial);

  const toggle = (category) =>
    setChosen(CATEGORIES.filter((one) => chosen.includes(one) !== (one === category)));

  function button(categories, label, variant) {
    function onSuccess() {
      showToast(t(categories ? 'nearby.alert.saved' : 'nearby.alert.stopped', { name }));
      onClose();
    }
    const loading = save.isPending && Boolean(save.variables) === Boolean(categories);
    return (
      <Button
        {...{ label, variant, loading }}
        disabled={save.isPending && !loading}
        onPress={() => save.mutate(categories, { onSuccess })}
      />
    );
  }

  const footer = (
    <>
      {button(chosen, t(wasOn ? 'common.save' : 'nearby.alert.start'))}
      {wasOn && button(null, t('nearby.alert.stop'), 'text')}
    </>
  );

  return (
    <Sheet visible title={t('nearby.alert.title', { name })} footer={footer} onClose={onClose}>
      <Text variant="small" color="muted">
        {t('nearby.alert.hint', { most: ALERTS_PER_DAY })}
      </Text>
      <ChipRow>
        <Chip
          label={t('nearby.alert.everything')}
          selected={chosen.length === 0}
          onPress={() => setChosen([])}
        />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.categories.${category}`)}
            selected={chosen.includes(category)}
            onPress={() => toggle(category)}
          />
        ))}
      </ChipRow>
    </Sheet>
  );
}
