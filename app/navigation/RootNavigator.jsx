import { useQuery } from '@tanstack/react-query';
import StartingScreen from '../components/auth/StartingScreen';
import { useSession } from '../stores/session/session';
import GuestNavigator from './GuestNavigator';

// One split point, not one a screen: Expo moves whatever two chunks share into the first download.
// A query rather than React.lazy, because Suspense holds its fallback for at least 300 ms.
const accountCode = {
  queryKey: ['account code'],
  queryFn: async () => (await import('./AccountNavigator')).default,
  staleTime: Infinity,
  throwOnError: true,
};

function SignedIn() {
  const { data: AccountNavigator } = useQuery(accountCode);
  return AccountNavigator ? <AccountNavigator /> : <StartingScreen />;
}

export default function RootNavigator() {
  const phase = useSession((session) => session.phase);
  if (phase === 'starting') return <StartingScreen />;
  return phase === 'signedOut' ? <GuestNavigator /> : <SignedIn />;
}
