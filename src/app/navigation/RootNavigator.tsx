import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AboutScreen } from '../../features/legal/screens/AboutScreen';
import { DisclaimerScreen } from '../../features/legal/screens/DisclaimerScreen';
import { OpenSourceScreen } from '../../features/legal/screens/OpenSourceScreen';
import { FlightDetailScreen } from '../../features/logbook/screens/FlightDetailScreen';
import { FlightEditScreen } from '../../features/logbook/screens/FlightEditScreen';
import { OfflineMapsScreen } from '../../features/offline/screens/OfflineMapsScreen';
import { OnboardingScreen } from '../../features/onboarding/screens/OnboardingScreen';
import { ReceiverStatusScreen } from '../../features/preflight/screens/ReceiverStatusScreen';
import { AircraftScreen } from '../../features/settings/screens/AircraftScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import { WeatherStationScreen } from '../../features/weather/screens/WeatherStationScreen';
import { WindowInsetsContext } from '../../shared/hooks/useWindowInsets';
import type { RootStackParamList } from '../../shared/routes';
import { buildNavigationTheme } from '../../shared/theme/libraryThemes';
import { useTheme } from '../../shared/theme/theme';
import { isOnboardingComplete } from '../../store/settingsSchema';
import { useSettingsStore } from '../../store/settingsStore';
import { renderWithBanner } from './BannerLayout';
import { TabNavigator } from './TabNavigator';
import { useKeepAwakeOnRoute } from './useKeepAwakeOnRoute';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * `getComponent` with Metro's inline requires defers a screen's modules until it
 * opens. Modal screens slide up inside the stack, since a native modal would
 * cover the portal that dialogs render in.
 */
export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const insets = useSafeAreaInsets();
  const isOnboarded = useSettingsStore(state =>
    isOnboardingComplete(state.settings),
  );
  const container = useNavigationContainerRef();
  const [routeName, setRouteName] = useState<string>();
  useKeepAwakeOnRoute(routeName);

  function updateRouteName() {
    setRouteName(container.getCurrentRoute()?.name);
  }

  return (
    <NavigationContainer
      ref={container}
      theme={navigationTheme}
      onReady={updateRouteName}
      onStateChange={updateRouteName}
    >
      <WindowInsetsContext value={insets}>
        <Portal.Host>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            {isOnboarded ? (
              <Stack.Screen name="Tabs" component={TabNavigator} />
            ) : (
              <Stack.Screen
                name="Onboarding"
                getComponent={() => OnboardingScreen}
              />
            )}
            <Stack.Group screenLayout={renderWithBanner}>
              <Stack.Screen
                name="Settings"
                getComponent={() => SettingsScreen}
              />
              <Stack.Screen
                name="Aircraft"
                getComponent={() => AircraftScreen}
              />
              <Stack.Screen
                name="ReceiverStatus"
                getComponent={() => ReceiverStatusScreen}
              />
              <Stack.Screen
                name="WeatherStation"
                getComponent={() => WeatherStationScreen}
              />
              <Stack.Screen
                name="FlightDetail"
                getComponent={() => FlightDetailScreen}
              />
              <Stack.Screen name="About" getComponent={() => AboutScreen} />
            </Stack.Group>
            <Stack.Group
              screenLayout={renderWithBanner}
              screenOptions={{ animation: 'slide_from_bottom' }}
            >
              <Stack.Screen
                name="OfflineMaps"
                getComponent={() => OfflineMapsScreen}
              />
              <Stack.Screen
                name="FlightEdit"
                getComponent={() => FlightEditScreen}
              />
              <Stack.Screen
                name="Disclaimer"
                getComponent={() => DisclaimerScreen}
              />
              <Stack.Screen
                name="Licences"
                getComponent={() => OpenSourceScreen}
              />
            </Stack.Group>
          </Stack.Navigator>
        </Portal.Host>
      </WindowInsetsContext>
    </NavigationContainer>
  );
}
