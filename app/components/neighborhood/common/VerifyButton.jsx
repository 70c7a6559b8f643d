import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NEIGHBORHOODS } from '../../../../rules/limits.js';
import { useNow } from '../../../stores/clock';
import { useVerify } from '../../../stores/nearby/neighborhoods';
import { useMe } from '../../../stores/session/session';
import { showToast } from '../../../stores/toast';
import { errorText } from '../../../utils/errors';
import { dongName, nameWithDistrict, validityLabel } from '../../../stores/nearby/nearbyLabels';
import ActionSheet from '../../common/ActionSheet';
import Button from '../../common/Button';
import Notice from '../../common/Notice';

/** Verifies or renews `dong`. For a third neighborhood it first asks which one to give up. */
export default function VerifyButton({ dong, locating, onVerified }) {
  const { t } = useTranslation();
  const { neighborhoods } = useMe();
  const now = useNow();
  const verify = useVerify();
  const [replacing, setReplacing] = useState(false);
  const held = neighborhoods.some(({ code }) => code === dong.code);
  const needsRoom = !held && neighborhoods.length >= MAX_NEIGHBORHOODS;

  function onSuccess(verified) {
    if (!verified) return;
    showToast(t('nearby.verify.done', { name: dong.name }));
    onVerified();
  }
  const submit = (replace) => verify.mutate({ code: dong.code, replace }, { onSuccess });
  const trouble = verify.error
    ? errorText(verify.error)
    : verify.data === false && t('nearby.verify.moved');

  return (
    <>
      {trouble && <Notice role="alert" tone="danger" icon="alert-circle-outline" text={trouble} />}
      <Button
        label={t(held && !verify.isPending ? 'nearby.verify.renew' : 'nearby.verify.verify')}
        loading={verify.isPending}
        disabled={locating}
        onPress={() => (needsRoom ? setReplacing(true) : submit())}
      />
      <ActionSheet
        visible={replacing}
        title={t('nearby.verify.replaceTitle', { name: dongName(dong, neighborhoods) })}
        actions={neighborhoods.map((one) => ({
          icon: 'swap-horizontal',
          label: t('nearby.verify.replace', { name: nameWithDistrict(one) }),
          subtitle: `${validityLabel(one, now)} · ${t('nearby.verify.replaceHint')}`,
          onPress: () => submit(one.code),
        }))}
        onClose={() => setReplacing(false)}
      />
    </>
  );
}
