import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { centerOf, distanceKm } from '../../../../rules/distance.js';
import { MAX_NEIGHBORHOODS } from '../../../../rules/limits.js';
import { isSamePart } from '../../../../rules/neighborhood.js';
import { useNow } from '../../../stores/clock';
import { useLocation } from '../../../stores/nearby/location';
import { dongName, nameWithDistrict, validityLabel } from '../../../stores/nearby/nearbyLabels';
import { useVerify } from '../../../stores/nearby/neighborhoods';
import { useMe } from '../../../stores/session/session';
import { showToast } from '../../../stores/toast';
import { errorText } from '../../../utils/errors';
import ActionSheet from '../../common/ActionSheet';
import Button from '../../common/Button';
import ConfirmDialog from '../../common/ConfirmDialog';
import Notice from '../../common/Notice';

/** A failure's text, which goes once the phone has read its location again. */
function useTrouble() {
  const fix = useLocation((location) => location.fix);
  const [trouble, setTrouble] = useState(null);
  const show = (text) => setTrouble({ text, fix: useLocation.getState().fix });
  return [trouble?.fix === fix ? trouble.text : null, show];
}

/**
 * Verifies or renews `dong`, which the label names if it is `named`. It first asks which
 * neighborhood to give up for a third, and whether to move the centre of a large one.
 */
export default function VerifyButton({ dong, named, locating, onVerified }) {
  const { t } = useTranslation();
  const { neighborhoods } = useMe();
  const now = useNow();
  const verify = useVerify();
  const [asking, setAsking] = useState(false);
  const [trouble, showTrouble] = useTrouble();
  const name = dongName(dong, neighborhoods);
  const held = neighborhoods.find(({ code }) => code === dong.code);
  const needsRoom = !held && neighborhoods.length >= MAX_NEIGHBORHOODS;
  const moves = Boolean(held) && !isSamePart(held, dong);
  const action = held && !verify.isPending ? 'renew' : 'verify';

  function onSettled(verified, error) {
    setAsking(false);
    showTrouble(error ? errorText(error) : !verified && t('nearby.verify.moved'));
    if (!verified) return;
    showToast(t('nearby.verify.done', { name }));
    onVerified();
  }

  function submit(replace) {
    showTrouble(null);
    verify.mutate({ code: dong.code, part: dong.part, replace }, { onSettled });
  }

  return (
    <>
      {trouble && <Notice role="alert" tone="danger" icon="alert-circle-outline" text={trouble} />}
      <Button
        label={t(named ? `nearby.verify.named.${action}` : `nearby.verify.${action}`, { name })}
        loading={verify.isPending}
        disabled={locating}
        onPress={() => (needsRoom || moves ? setAsking(true) : submit())}
      />
      <ActionSheet
        visible={asking && needsRoom}
        title={t('nearby.verify.replaceTitle', { name })}
        actions={neighborhoods.map((one) => ({
          icon: 'swap-horizontal',
          label: t('nearby.verify.replace', { name: nameWithDistrict(one) }),
          subtitle: `${validityLabel(one, now)} · ${t('nearby.verify.replaceHint')}`,
          onPress: () => submit(one.code),
        }))}
        onClose={() => setAsking(false)}
      />
      {moves && (
        <ConfirmDialog
          visible={asking}
          title={t('nearby.verify.move.title', { name })}
          message={t(`nearby.verify.move.${held.alertCategories ? 'withAlert' : 'message'}`, {
            km: distanceKm(centerOf(held), centerOf(dong)).toFixed(1),
          })}
          confirmLabel={t('nearby.verify.move.confirm')}
          loading={verify.isPending}
          onConfirm={() => submit()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
