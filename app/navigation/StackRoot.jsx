import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useBeneathOverlays } from '../components/common/overlayStack';
import { pageTitle } from '../stores/pageTitle';
import { navigationTheme } from '../theme';

const Stack = createNativeStackNavigator();
const documentTitle = { formatter: pageTitle };

function Beneath({ children }) {
  return (
    <View collapsable={false} style={styles.fill} {...useBeneathOverlays()}>
      {children}
    </View>
  );
}

/** A headerless stack of `screens`, which maps a route's name to a function giving its component. */
export default function StackRoot({ screens, screenLayout, children, ...container }) {
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={documentTitle} {...container}>
      {/* Inside the container, so that sheets and dialogs can navigate. */}
      <Portal.Host>
        <Beneath>
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={screenLayout}>
            {Object.entries(screens).map(([name, getComponent]) => (
              <Stack.Screen key={name} name={name} getComponent={getComponent} />
            ))}
          </Stack.Navigator>
        </Beneath>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
