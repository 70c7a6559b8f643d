import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import CountBadge from '../components/common/CountBadge';
import Icon from '../components/common/Icon';
import { useUnreadTotal } from '../stores/chat/chat';
import { useToastCoversHeader } from '../stores/toast';
import { colors, sizes, spacing, typography } from '../theme';
import { tabScreens } from './screens';

const Tab = createBottomTabNavigator();

const ICONS = {
  Home: { idle: 'home-outline', active: 'home' },
  Map: { idle: 'map-outline', active: 'map' },
  Chats: { idle: 'chat-outline', active: 'chat' },
  MyPage: { idle: 'account-outline', active: 'account' },
};

function TabIcon({ tab, count, focused, color }) {
  return (
    <View>
      <Icon name={ICONS[tab][focused ? 'active' : 'idle']} size={28} color={color} />
      <CountBadge aria-hidden count={count} style={styles.badge} />
    </View>
  );
}

function lendHeaderToToasts() {
  useToastCoversHeader.setState(true);
  return () => useToastCoversHeader.setState(false);
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const counts = { Chats: useUnreadTotal() };
  useFocusEffect(lendHeaderToToasts);

  const titleOf = (tab) => t(`common.tabs.${tab}`);
  const spokenOf = (tab) =>
    counts[tab] ? `${titleOf(tab)}, ${t('chat.list.unread', { count: counts[tab] })}` : undefined;

  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: titleOf(route.name),
        tabBarAccessibilityLabel: spokenOf(route.name),
        tabBarIcon: (icon) => <TabIcon tab={route.name} count={counts[route.name]} {...icon} />,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.tabIdle,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: sizes.tabBar + bottom }],
      })}>
      {Object.entries(tabScreens).map(([name, getComponent]) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, borderTopWidth: 0, elevation: 0 },
  label: { ...typography.tiny, marginTop: 2 },
  badge: { position: 'absolute', top: -4, left: 18 },
});
