import { useAttitudeStore } from '../../../store/attitudeStore';
import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import type { ReceiverState } from '../../../store/receiverStore';
import { useSetting } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { useWeatherStore } from '../../../store/weatherStore';
import { checkLocation, checkSound } from '../utils/phoneChecks';
import {
  checkAltitude,
  checkAttitude,
  checkPosition,
  checkTraffic,
  checkWeather,
} from '../utils/receiverChecks';
import { useHasOfflineVoice } from './useHasOfflineVoice';

export function usePreflightChecks({ profile, isReceiving }: ReceiverState) {
  const { ownShip, locationPermission } = useFocusedStore(
    useOwnShipStore,
    state => state,
  );
  const traffic = useFocusedStore(useTrafficStore, state => state);
  const attitude = useFocusedStore(useAttitudeStore, state => state.attitude);
  const stationCount = useFocusedStore(
    useWeatherStore,
    state => state.stationCount,
  );
  const sound = {
    soundOn: useSetting('soundOn'),
    voiceOn: useSetting('voiceOn'),
    hasOfflineVoice: useHasOfflineVoice(),
    muteRemainingMs: traffic.muteRemainingMs,
  };

  return {
    position: checkPosition(ownShip, profile),
    altitude: checkAltitude(ownShip),
    traffic: checkTraffic(traffic, isReceiving),
    sound: checkSound(sound),
    location: checkLocation(locationPermission),
    ahrs: checkAttitude(attitude, profile, isReceiving),
    weather: checkWeather(stationCount, isReceiving),
  };
}
