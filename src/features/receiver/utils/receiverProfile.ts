import { normalizeDegrees } from '../../../shared/utils/angles';
import type { ReceiverProfile } from '../../../store/receiverStore';
import type {
  AttitudeMessage,
  DeviceId,
  Heartbeat,
  StratuxStatus,
} from './messages';

/** The last of each message in which a receiver describes itself. */
export interface StatusMessages {
  heartbeat?: Heartbeat;
  deviceId?: DeviceId;
  stratuxStatus?: StratuxStatus;
}

/** True for Stratux firmware 1.4 and older. */
function isLegacyStratux(status: StratuxStatus | undefined): boolean {
  return (
    status !== undefined &&
    (status.firmwareMajor === 0 ||
      (status.firmwareMajor === 1 && status.firmwareMinor <= 4))
  );
}

export function buildReceiverProfile({
  heartbeat,
  deviceId,
  stratuxStatus,
}: StatusMessages): ReceiverProfile {
  return {
    name: deviceId?.name ?? (stratuxStatus ? 'Stratux' : null),
    isGpsValid: heartbeat?.isGpsValid ?? null,
    satelliteCount: stratuxStatus?.satelliteCount ?? null,
    hasPressureAltitude: stratuxStatus?.hasPressureAltitude ?? null,
    hasInertialSensor: stratuxStatus?.hasInertialSensor ?? null,
    // Legacy Stratux sends altitude above sea level, and no device ID to declare it.
    isGeometricAltitudeMsl:
      deviceId?.isGeometricAltitudeMsl ?? isLegacyStratux(stratuxStatus),
  };
}

/** Legacy Stratux sends whole degrees in a heading field that is defined in tenths. */
export function correctHeadingScale(
  message: AttitudeMessage,
  status: StratuxStatus | undefined,
): AttitudeMessage {
  if (message.headingDeg === null || !isLegacyStratux(status)) {
    return message;
  }
  const headingDeg = normalizeDegrees(Math.round(message.headingDeg * 10));
  return { ...message, headingDeg };
}
