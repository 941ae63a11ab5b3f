import type { LatLon } from '../../../shared/types';
import type { Attitude } from '../../../store/attitudeStore';

/** Message 10 (own-ship) or 20 (traffic). */
export interface AircraftReport extends LatLon {
  /** 24-bit participant address. */
  address: number;
  /** 0 ADS-B, 1 self-assigned, 2 TIS-B with ICAO address, 3 TIS-B track number, 4 surface vehicle. */
  addressType: number;
  /** False when latitude, longitude and NIC are all 0, or the latitude is beyond a pole. */
  hasPosition: boolean;
  /** Pressure altitude. */
  altFt: number | null;
  isAirborne: boolean;
  isExtrapolated: boolean;
  nic: number;
  nacp: number;
  gsKt: number | null;
  vsFpm: number | null;
  /** Null when `trackType` is `invalid`. */
  trackDeg: number | null;
  trackType: 'invalid' | 'trueTrack' | 'magneticHeading' | 'trueHeading';
  emitterCategory: number;
  /** Without padding, in the received letter case; null when blank. */
  callsign: string | null;
  emergencyCode: number;
}

/** Message 0x4C, or 0x65 with sub-ID 1. A field that is invalid or absent is null. */
export type AttitudeMessage = Omit<Attitude, 'updatedAt'>;

/** Message 0. */
export interface Heartbeat {
  isGpsValid: boolean;
}

/** Message 0x65 with sub-ID 0. */
export interface DeviceId {
  /** The long name, else the short name; null when both are blank. */
  name: string | null;
  /** The datum of message 11: sea level if true, else the WGS-84 ellipsoid. */
  isGeometricAltitudeMsl: boolean;
}

/** Message 0x53. */
export interface StratuxStatus {
  firmwareMajor: number;
  firmwareMinor: number;
  hasPressureAltitude: boolean;
  hasInertialSensor: boolean;
  satelliteCount: number;
}

/** Receives the messages of a datagram in order. */
export interface MessageHandler {
  onHeartbeat(heartbeat: Heartbeat): void;
  /** The 432 bytes of UAT header and application data, valid only during the call. */
  onUplink(payload: Uint8Array): void;
  onOwnShipReport(report: AircraftReport): void;
  onGeometricAltitude(altFt: number): void;
  onTrafficReport(report: AircraftReport): void;
  onAttitude(message: AttitudeMessage): void;
  onDeviceId(deviceId: DeviceId): void;
  onStratuxStatus(status: StratuxStatus): void;
}
