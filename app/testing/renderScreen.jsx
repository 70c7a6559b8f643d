import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import ToastHost from '../components/common/ToastHost';
import SafetySheet from '../components/safety/SafetySheet';
import { routePaths } from '../navigation/routePaths';
import { useConnection } from '../stores/live/connection';
import { navigationRef } from '../stores/navigation';
import { queryClient } from '../stores/queryClient';
import { followMe } from '../stores/session/followMe';
import { useSession } from '../stores/session/session';
import { paperTheme } from '../theme';
import { fakeApi } from './fakeApi';

export const sampleMe = {
  id: 'me',
  nickname: '하늘',
  birthDate: '1995-03-02',
  age: 31,
  gender: 'f',
  bio: '',
  photoUrl: null,
  role: 'member',
  status: 'active',
  suspendedUntil: null,
  sanctions: [],
  mannerScore: 50,
  neighborhoods: [],
  notificationSettings: {},
  activeMeetupIds: [],
  pendingMeetupIds: [],
  barredMeetupIds: [],
  blockedIds: [],
};

const Stack = createNativeStackNavigator();
const Blank = () => null;
const tabs = Object.keys(routePaths.Tabs.screens);
const otherRoutes = [...Object.keys(routePaths), ...tabs];

// Without this, the cache's clean-up timers keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

// A query that failed would otherwise go on retrying after its test.
afterEach(() => queryClient.clear());

/**
 * Renders a screen inside the app's providers, signed in as `sampleMe` plus `me` (null: signed
 * out), with `api` as the routes of `fakeApi`. Every other route is a blank screen.
 */
export async function renderScreen(Screen, { params, me = {}, api, online = true } = {}) {
  const member = me && { ...sampleMe, ...me };
  const requests = fakeApi(api);
  queryClient.clear();
  useConnection.setState({ online });
  useSession.setState({
    phase: member ? 'member' : 'signedOut',
    me: member,
    accountId: member?.id ?? null,
    role: member?.role ?? null,
    expiresAt: Infinity,
  });
  if (member) followMe(member);

  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef}>
        <PaperProvider theme={paperTheme}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="UnderTest" component={Screen} initialParams={params} />
            {otherRoutes.map((name) => (
              <Stack.Screen key={name} name={name} component={Blank} />
            ))}
          </Stack.Navigator>
          <SafetySheet />
        </PaperProvider>
      </NavigationContainer>
      <ToastHost />
    </QueryClientProvider>
  );
  return { requests, currentRoute: () => navigationRef.getCurrentRoute() };
}
