import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { locate, useLocation } from '../../stores/nearby/location';
import { dongName } from '../../stores/nearby/nearbyLabels';
import { useVerificationProblem } from '../../stores/nearby/neighborhoods';
import { useMe } from '../../stores/session/session';
import { spacing } from '../../theme';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import LoadingState from '../common/LoadingState';
import Notice from '../common/Notice';
import Screen from '../common/Screen';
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
    <VerifyButton dong={dong} locating={locating} onVerified={close} />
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
    <Screen header={<ScreenHeader title={t('nearby.verify.title')} />} footer={footer}>
      <ScrollView contentContainerStyle={styles.content}>{body()}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.page, paddingTop: spacing.xs },
  elsewhere: { marginBottom: spacing.md },
  spinner: { flexGrow: 0, padding: spacing.lg },
});
