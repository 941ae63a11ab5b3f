import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState, useSyncExternalStore } from 'react';

import { Screen } from '../../../shared/components/Screen';
import { usePlatform } from '../../../shared/hooks/usePlatform';
import { createElevationCache } from '../../terrain/services/elevationCache';
import { Instruments } from '../components/Instruments';

/** The instruments are unmounted while hidden: they do no work, and never reappear with an old attitude. */
export function AhrsScreen() {
  const { lifecycle, offlineMaps } = usePlatform();
  const [cache] = useState(() => createElevationCache(offlineMaps));
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    useCallback(listener => lifecycle.watchForeground(listener), [lifecycle]),
    () => lifecycle.isForeground(),
  );
  return (
    <Screen>
      {isFocused && isForeground && <Instruments cache={cache} />}
    </Screen>
  );
}
