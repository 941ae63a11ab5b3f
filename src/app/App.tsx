import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { i18n } from '../i18n';
import type { Platform } from '../platform/platform';
import { useSettingsStore } from '../store/settingsStore';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { ServiceProviders } from './ServiceProviders';
import type { Services } from './startServices';
import { ThemeProvider } from './ThemeProvider';

interface AppProps {
  platform: Platform;
  services: Services;
}

export function App({ platform, services }: AppProps) {
  // The dark launch background stays until the palette is known, so night never flashes day.
  const isLoaded = useSettingsStore(state => state.isLoaded);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <I18nextProvider i18n={i18n}>
            <ServiceProviders platform={platform} services={services}>
              {isLoaded && (
                <ThemeProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <RootNavigator />
                  </ErrorBoundary>
                </ThemeProvider>
              )}
            </ServiceProviders>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
