import type { LocationPermission } from '../../../platform/permissions';
import type { ConnectionState } from '../../../store/receiverStore';

export type RadarNoticeKind =
  | 'settingsReset'
  | 'aircraftMismatch'
  | 'logNotSaved'
  | 'portUnavailable'
  | 'noNetwork'
  | 'waiting'
  | 'receiverSilent'
  | 'locationOff'
  | 'noFix'
  | 'noneReceived'
  | 'noneInRange'
  | 'allHidden';

export interface RadarSituation {
  hasThreat: boolean;
  hasResetSettings: boolean;
  isAircraftMismatch: boolean;
  hasWriteError: boolean;
  isPortUnavailable: boolean;
  connection: ConnectionState;
  hasPosition: boolean;
  locationPermission: LocationPermission | null;
  receivedCount: number;
  /** Including those that the altitude filter hides. */
  inRangeCount: number;
  drawnCount: number;
}

const CONNECTION_NOTICES = {
  disconnected: 'noNetwork',
  listening: 'waiting',
  stale: 'receiverSilent',
} as const;

function explainEmptyDisplay(situation: RadarSituation): RadarNoticeKind {
  if (situation.isPortUnavailable) {
    return 'portUnavailable';
  }
  // Some receivers send traffic but no heartbeat, and so are always stale.
  if (situation.connection !== 'connected' && situation.receivedCount === 0) {
    return CONNECTION_NOTICES[situation.connection];
  }
  if (!situation.hasPosition) {
    return situation.locationPermission === 'granted' ? 'noFix' : 'locationOff';
  }
  if (situation.receivedCount === 0) {
    return 'noneReceived';
  }
  return situation.inRangeCount === 0 ? 'noneInRange' : 'allHidden';
}

/** The one notice under the display. A threat leaves no room for any. */
export function selectRadarNotice(
  situation: RadarSituation,
): RadarNoticeKind | null {
  if (situation.hasThreat) {
    return null;
  }
  if (situation.hasResetSettings) {
    return 'settingsReset';
  }
  if (situation.isAircraftMismatch) {
    return 'aircraftMismatch';
  }
  if (situation.hasWriteError) {
    return 'logNotSaved';
  }
  return situation.drawnCount === 0 ? explainEmptyDisplay(situation) : null;
}
