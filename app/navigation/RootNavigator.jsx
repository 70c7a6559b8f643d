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

export default function RootNavigator() {
  const phase = useSession((session) => session.phase);
  // The code downloads while the account is fetched.
  const enabled = useSession((session) => session.accountId !== null);
  const { data: AccountNavigator } = useQuery({ ...accountCode, enabled });
  if (phase === 'signedOut') return <GuestNavigator />;
  return phase !== 'starting' && AccountNavigator ? <AccountNavigator /> : <StartingScreen />;
}
