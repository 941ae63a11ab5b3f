import { create } from 'zustand';

import type { LatLon } from '../shared/types';

export type AlertLevel = 'none' | 'caution' | 'warning';
export type BannerLevel = 'converging' | 'caution' | 'warning';

export interface ClosestApproach {
  timeSec: number;
  distanceNm: number;
  relAltFt: number | null;
}

/** A tracked aircraft. Its position is projected to the time of publication. */
export interface Target extends LatLon {
  /** Upper case. */
  icaoHex: string;
  callsign: string | null;
  /** The callsign, else the N-number of a US address, else `icaoHex`. */
  label: string;
  /** Pressure altitude. */
  altFt: number | null;
  gsKt: number | null;
  /** True track. */
  trackDeg: number | null;
  vsFpm: number | null;
  emitterCategory: number;
  /** GDL90 emergency code; 0 is none. */
  emergencyCode: number;
  /** Monotonic time of the last kept report. */
  lastSeen: number;
  /** Null with no own position. */
  distanceNm: number | null;
  /** True bearing. Null with no own position, and for a `bearingless` target. */
  bearingDeg: number | null;
  relAltFt: number | null;
  alertLevel: AlertLevel;
  converging: boolean;
  /** Null unless the target is closing and both velocities are known. */
  closestApproach: ClosestApproach | null;
  stale: boolean;
  /**
   * `shadow` is ground radar's rebroadcast of own-ship. `bearingless` is a
   * Mode S target whose distance is estimated from signal strength.
   */
  kind: 'airborne' | 'ground' | 'shadow' | 'bearingless';
}

export interface TrafficAlert {
  level: BannerLevel;
  /** The nearest target of the highest level. */
  target: Target;
  /** Further targets that are alerting or converging. */
  otherCount: number;
  isAcknowledged: boolean;
}

/** `lost` and `restored` occur only after both frames and own position have been present. */
export type TrafficAvailability = 'waiting' | 'available' | 'lost' | 'restored';

/** Reports discarded in the last minute, by reason. */
export interface DiscardedReportCounts {
  ownIdentity: number;
  ownPosition: number;
  noPosition: number;
}

export interface TrafficState {
  /** Every tracked target: alerting ones first by level, then nearest first. */
  targets: Target[];
  /** `targets` without those that the altitude filter hides, in the same order. */
  displayedTargets: Target[];
  alert: TrafficAlert | null;
  /** `restored` lasts a few seconds and then becomes `available`. */
  availability: TrafficAvailability;
  /** Zero when not muted. */
  muteRemainingMs: number;
  /** True when the saved identity has been received more than 1 NM away for 10 s. */
  isAircraftMismatch: boolean;
  discardedCounts: DiscardedReportCounts;
  /** Monotonic time of this publication. */
  publishedAt: number;
}

export const useTrafficStore = create<TrafficState>(() => ({
  targets: [],
  displayedTargets: [],
  alert: null,
  availability: 'waiting',
  muteRemainingMs: 0,
  isAircraftMismatch: false,
  discardedCounts: { ownIdentity: 0, ownPosition: 0, noPosition: 0 },
  publishedAt: 0,
}));
