import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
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

/**
 * The unread count is read here, below the navigator. Each draw of a navigator leaves React an
 * update to make, and 50 in a row, as a burst of messages gives, count as an endless loop.
 */
function TabBar({ descriptors, ...bar }) {
  const { t } = useTranslation();
  const count = useUnreadTotal();
  const { key } = bar.state.routes.find(({ name }) => name === 'Chats');
  const chats = descriptors[key];
  const spoken = `${chats.options.title}, ${t('chat.list.unread', { count })}`;
  const options = {
    ...chats.options,
    tabBarAccessibilityLabel: count ? spoken : undefined,
    tabBarIcon: (icon) => <TabIcon tab="Chats" count={count} {...icon} />,
  };
  return <BottomTabBar {...bar} descriptors={{ ...descriptors, [key]: { ...chats, options } }} />;
}

function lendHeaderToToasts() {
  useToastCoversHeader.setState(true);
  return () => useToastCoversHeader.setState(false);
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(lendHeaderToToasts);

  return (
    <Tab.Navigator
      tabBar={(bar) => <TabBar {...bar} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: (icon) => <TabIcon tab={route.name} {...icon} />,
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
