import { useEffect, useLayoutEffect } from 'react';
import SafetySheet, { ReportGuard } from '../components/safety/SafetySheet';
import SanctionDialog from '../components/safety/SanctionDialog';
import { startAccountServices } from '../stores/accountServices';
import { navigationRef } from '../stores/navigation';
import { useSeatExpiry } from '../stores/meetups/seatExpiry';
import { useSession } from '../stores/session/session';
import { finishSignUp } from '../stores/session/signUp';
import { linking } from './linking';
import { preloadScreens } from './preloadScreens';
import { stackScreens } from './screens';
import StackRoot from './StackRoot';
import TabNavigator from './TabNavigator';

const signUpScreens = {
  ProfileSetup: () => require('../components/auth/ProfileSetupScreen').default,
  Policy: stackScreens.Policy,
};
const memberScreens = { Tabs: () => TabNavigator, ...stackScreens };

// Verification opens over Home, or over the meetup whose link was followed, and goes back to it.
async function verifyAfterSignUp() {
  if (!(await finishSignUp())) return;
  // A tick later, once the screen beneath has its own entry in the browser's history.
  setTimeout(() => navigationRef.navigate('VerifyNeighborhood', { onboarding: true }));
}

const withReportGuard = ({ children }) => (
  <>
    {children}
    <ReportGuard />
  </>
);

function MemberNavigator({ accountId }) {
  useLayoutEffect(() => startAccountServices(accountId), [accountId]);
  useEffect(() => preloadScreens(), []);
  useSeatExpiry();
  return (
    <StackRoot
      ref={navigationRef}
      screens={memberScreens}
      screenLayout={withReportGuard}
      linking={linking}
      onReady={verifyAfterSignUp}>
      <SafetySheet />
      <SanctionDialog />
    </StackRoot>
  );
}

export default function AccountNavigator() {
  const accountId = useSession((session) => session.me?.id);
  return accountId ? (
    <MemberNavigator accountId={accountId} />
  ) : (
    <StackRoot screens={signUpScreens} />
  );
}
