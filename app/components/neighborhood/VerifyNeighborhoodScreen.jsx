import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { locate, useLocation } from '../../stores/nearby/location';
import { dongName } from '../../stores/nearby/nearbyLabels';
import { useVerificationProblem } from '../../stores/nearby/neighborhoods';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import FormScreen from '../common/FormScreen';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import ScreenHeader from '../common/ScreenHeader';
import DemoSpotButton from './DemoSpotButton';
import FoundDong from './common/FoundDong';
import LocationProblem from './LocationProblem';
import VerifyButton from './common/VerifyButton';

/** Params: `onboarding` offers "Not now"; `renew` is the code that the user came to renew. */
export default function VerifyNeighborhoodScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { onboarding, renew } = route.params ?? {};
  const { dong, locating } = useLocation();
  const problem = useVerificationProblem();
  const elsewhere = useMe().neighborhoods.find(({ code }) => code === renew && code !== dong?.code);
  const found = dong && !problem;
  const close = () => navigation.goBack();

  useEffect(() => {
    locate({ ask: true });
  }, []);

  const footer = found ? (
    <VerifyButton dong={dong} named={Boolean(elsewhere)} locating={locating} onVerified={close} />
  ) : (
    onboarding && <Button variant="text" label={t('nearby.verify.later')} onPress={close} />
  );

  function body() {
    if (found) {
      return (
        <>
          {elsewhere && (
            <Notice
              tone="warning"
              icon="information-outline"
              text={t('nearby.verify.elsewhere', { name: dongName(elsewhere, [dong]) })}
              style={styles.elsewhere}
            />
          )}
          <FoundDong />
          <DemoSpotButton />
        </>
      );
    }
    if (problem && !locating) return <LocationProblem problem={problem} />;
    return (
      <EmptyState
        icon="crosshairs-gps"
        title={t('nearby.verify.locating')}
        message={t('nearby.verify.why')}>
        <LoadingState style={styles.spinner} />
        <DemoSpotButton />
      </EmptyState>
    );
  }

  return (
    <FormScreen
      contentStyle={styles.content}
      header={<ScreenHeader title={t('nearby.verify.title')} />}
      footer={footer}>
      {body()}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  elsewhere: { marginBottom: spacing.md },
  spinner: { flexGrow: 0, padding: spacing.lg },
});
