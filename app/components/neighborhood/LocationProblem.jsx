import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { probeServer } from '../../stores/live/connection';
import { locate, openLocationSettings, useLocation } from '../../stores/nearby/location';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import EmptyState from '../common/EmptyState';
import DemoSpotButton from './DemoSpotButton';

/** `ways` are the buttons, the likeliest remedy first. `why` adds what location is needed for. */
const PROBLEMS = {
  denied: { icon: 'map-marker-question-outline', why: true, ways: ['allow', 'settings'] },
  blocked: { icon: 'map-marker-off-outline', why: true, ways: ['settings', 'retry'] },
  services_off: { icon: 'crosshairs-off', ways: ['retry', 'settings'] },
  approximate: { icon: 'map-marker-radius-outline', ways: ['settings', 'retry'] },
  inaccurate: { icon: 'signal-cellular-1', ways: ['retry'] },
  mocked: { icon: 'map-marker-alert-outline', ways: ['retry'] },
  stale: { icon: 'history', ways: ['retry'] },
  timeout: { icon: 'timer-sand', ways: ['retry'] },
  offline: { icon: 'cloud-off-outline', ways: ['retry'] },
  server: { icon: 'alert-circle-outline', ways: ['retry'] },
  outside: { icon: 'earth', ways: ['retry'] },
};

/** Says why there is no usable location, and offers the ways out. */
export default function LocationProblem({ problem, onRetried }) {
  const { t } = useTranslation();
  const locating = useLocation((location) => location.locating);
  const [explaining, setExplaining] = useState(false);
  const { icon, why, ways } = PROBLEMS[problem];

  function retry() {
    setExplaining(false);
    if (problem === 'offline') probeServer();
    locate({ ask: true }).then(onRetried);
  }

  const buttons = {
    allow: { label: t('nearby.verify.allow'), loading: locating, onPress: retry },
    retry: { label: t('common.retry'), loading: locating, onPress: retry },
    settings: {
      label: t('nearby.verify.openSettings'),
      onPress: openLocationSettings ?? (() => setExplaining(true)),
    },
  };
  const remedy = t(`nearby.problems.${problem}.remedy`);

  return (
    <EmptyState
      icon={icon}
      title={t(`nearby.problems.${problem}.title`)}
      message={why ? `${t('nearby.verify.why')} ${remedy}` : remedy}
      style={styles.state}>
      <View style={styles.ways}>
        {ways.map((way, index) => (
          <Button
            key={way}
            submits={false}
            variant={index === 0 ? 'primary' : 'outline'}
            {...buttons[way]}
          />
        ))}
        <DemoSpotButton variant="secondary" onMoved={onRetried} />
      </View>
      <ConfirmDialog
        visible={explaining}
        title={t('nearby.verify.browserTitle')}
        message={t('nearby.verify.browserSteps')}
        confirmLabel={t('common.retry')}
        cancelLabel={t('common.close')}
        onConfirm={retry}
        onClose={() => setExplaining(false)}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: 0 },
  ways: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
