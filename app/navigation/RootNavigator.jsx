import { lazy, Suspense } from 'react';
import StartingScreen from '../components/auth/StartingScreen';
import { useSession } from '../stores/session';
import GuestNavigator from './GuestNavigator';

// One split point, not one a screen: Expo moves whatever two chunks share into the first download.
const AccountNavigator = lazy(() => import('./AccountNavigator'));

export default function RootNavigator() {
  const phase = useSession((session) => session.phase);

  if (phase === 'starting') return <StartingScreen />;
  if (phase === 'signedOut') return <GuestNavigator />;
  return (
    <Suspense fallback={<StartingScreen />}>
      <AccountNavigator />
    </Suspense>
  );
}
