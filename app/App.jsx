import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAppFonts } from './assets/useAppFonts';
import CrashBoundary from './components/common/CrashBoundary';
import { KeyboardProvider } from './components/common/keyboard';
import PhoneColumn from './components/common/PhoneColumn';
import TapShield from './components/common/TapShield';
import ToastHost from './components/common/ToastHost';
import './locales';
import RootNavigator from './navigation/RootNavigator';
import { queryClient } from './stores/queryClient';
import { startApp } from './stores/startApp';
import { paperTheme } from './theme';

export default function App() {
  const fontsReady = useAppFonts();
  useEffect(() => startApp(), []);

  return (
    <>
      <PhoneColumn>
        <SafeAreaProvider>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <PaperProvider theme={paperTheme}>
                <CrashBoundary>{fontsReady && <RootNavigator />}</CrashBoundary>
              </PaperProvider>
              <ToastHost />
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
        <StatusBar style="dark" />
      </PhoneColumn>
      <TapShield />
    </>
  );
}
