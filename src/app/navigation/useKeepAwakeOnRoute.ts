import { useEffect } from 'react';

import { usePlatform } from '../../shared/hooks/usePlatform';
import { useSetting } from '../../store/settingsStore';

const FLIGHT_ROUTE_NAMES = ['Radar', 'Map', 'Ahrs'];

/** Keeps the screen on while a flight screen is focused and the setting is on. */
export function useKeepAwakeOnRoute(routeName: string | undefined): void {
  const { keepAwake, lifecycle } = usePlatform();
  const isEnabled =
    useSetting('keepAwake') && FLIGHT_ROUTE_NAMES.includes(routeName ?? '');

  useEffect(() => {
    keepAwake.setKeepAwake(isEnabled);
    // Android holds the flag on the activity, which it can recreate in the background.
    return lifecycle.watchForeground(isForeground => {
      if (isForeground) {
        keepAwake.setKeepAwake(isEnabled);
      }
    });
  }, [isEnabled, keepAwake, lifecycle]);
}
