import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo, type ReactElement } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { AhrsScreen } from '../../features/ahrs/screens/AhrsScreen';
import { CalculatorScreen } from '../../features/calculator/screens/CalculatorScreen';
import { LogbookScreen } from '../../features/logbook/screens/LogbookScreen';
import { MovingMapScreen } from '../../features/map/screens/MovingMapScreen';
import { RadarScreen } from '../../features/radar/screens/RadarScreen';
import { WeatherScreen } from '../../features/weather/screens/WeatherScreen';
import { useLayout } from '../../shared/hooks/useLayout';
import type { TabParamList } from '../../shared/routes';
import { renderWithBanner } from './BannerLayout';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

/** Removes the inset that the tab bar covers. */
function TabInsets({ children }: { children: ReactElement }) {
  const { isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const remainingInsets = useMemo(
    () => (isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isLandscape],
  );
  return (
    <SafeAreaInsetsContext value={remainingInsets}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator() {
  const { isLandscape } = useLayout();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
      }}
    >
      {/* Flight screens place the banner themselves. */}
      <Tabs.Group
        screenLayout={({ children }) => <TabInsets>{children}</TabInsets>}
      >
        <Tabs.Screen name="Radar" component={RadarScreen} />
        <Tabs.Screen name="Map" getComponent={() => MovingMapScreen} />
        <Tabs.Screen name="Ahrs" getComponent={() => AhrsScreen} />
      </Tabs.Group>
      <Tabs.Group
        screenLayout={props => <TabInsets>{renderWithBanner(props)}</TabInsets>}
      >
        <Tabs.Screen name="Weather" getComponent={() => WeatherScreen} />
        <Tabs.Screen name="Calculator" getComponent={() => CalculatorScreen} />
        <Tabs.Screen name="Logbook" getComponent={() => LogbookScreen} />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
