import { useFocusedStore } from '../../../store/hooks/useFocusedStore';
import { useLoggerStore } from '../../../store/loggerStore';
import { useOwnShipStore } from '../../../store/ownShipStore';
import { useReceiverStore } from '../../../store/receiverStore';
import { useSettingsStore } from '../../../store/settingsStore';
import { useTrafficStore } from '../../../store/trafficStore';
import { isWithinRange } from '../utils/radarGeometry';
import {
  selectRadarNotice,
  type RadarNoticeKind,
} from '../utils/selectRadarNotice';

export function useRadarNotice(
  rangeNm: number,
  drawnCount: number,
): RadarNoticeKind | null {
  const { targets, alert, isAircraftMismatch } = useFocusedStore(
    useTrafficStore,
    state => state,
  );
  const { ownShip, locationPermission } = useFocusedStore(
    useOwnShipStore,
    state => state,
  );
  return selectRadarNotice({
    hasThreat: alert !== null,
    hasResetSettings: useSettingsStore(state => state.resetFields.length > 0),
    isAircraftMismatch,
    hasWriteError: useFocusedStore(
      useLoggerStore,
      state => state.hasWriteError,
    ),
    isPortUnavailable: useFocusedStore(
      useReceiverStore,
      state => state.isPortUnavailable,
    ),
    connection: useFocusedStore(useReceiverStore, state => state.connection),
    hasPosition: ownShip !== null,
    locationPermission,
    receivedCount: targets.length,
    inRangeCount: targets.filter(target => isWithinRange(target, rangeNm))
      .length,
    drawnCount,
  });
}
