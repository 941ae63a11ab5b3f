import type { LatLon } from '../../../shared/types';
import {
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
} from '../../../shared/utils/geodesy';
import { MS_PER_HOUR, MS_PER_SECOND } from '../../../shared/utils/units';
import type { OwnShip } from '../../../store/ownShipStore';
import type { Settings } from '../../../store/settingsSchema';
import type { Target } from '../../../store/trafficStore';
import {
  computeAlertLevel,
  getEffectiveRings,
  getThreatLevel,
  isCollisionCourse,
  type ThreatLevel,
} from '../utils/alertLevel';
import { formatAddressLabel, formatIcaoHex } from '../utils/identity';
import type { Observation } from '../utils/observation';
import {
  computeDifference,
  isAtOwnPosition,
  isBeyondOwnTransponder,
  isBeyondShadowLimits,
  isShadowReport,
} from '../utils/ownEcho';
import {
  computeClosestApproach,
  computeRelativeMotion,
} from '../utils/relativeMotion';

const CONVERGING_CONFIRMATION_MS = 3000;
/** Quantised tracks and positions give a formation partner a range rate of a few knots. */
const MIN_RECEDING_RATE_KT = 5;
/** Over a shorter interval, position noise outweighs the motion. */
const MIN_RANGE_SAMPLE_INTERVAL_MS = 2000;

/** What a target is evaluated against. */
export interface Situation {
  nowMs: number;
  ownShip: OwnShip | null;
  settings: Settings;
}

function projectPosition(observation: Observation, ageMs: number): LatLon {
  const { gsKt, trackDeg } = observation;
  return gsKt && trackDeg !== null && ageMs > 0
    ? computeDestination(observation, trackDeg, (gsKt * ageMs) / MS_PER_HOUR)
    : observation;
}

/** The history of one address, and the `Target` that follows from it. */
export class TargetTrack {
  /** The result of the last evaluation. Each evaluation makes a new object. */
  target: Target;
  threatLevel: ThreatLevel = 'none';
  isMovingAway = false;
  /** Start of the current collision course, which may not be confirmed yet. */
  collisionCourseSinceMs: number | null = null;
  /** Unlike `Target.lastSeen`, this includes reports discarded for being at own position. */
  lastReceivedMs = 0;
  /** A report has shown that this is not the own transponder, however close it comes. */
  isOtherAircraft = false;

  private readonly icaoHex: string;
  private readonly addressLabel: string;
  private callsign: string | null = null;
  private lastSeenMs = 0;
  /** Null until there is an own position to compare with. */
  private isShadow: boolean | null = null;
  /** The last report preceded own position, and would otherwise have been discarded. */
  private isOwnPositionReport = false;
  private alertLevel: Target['alertLevel'] = 'none';
  private reportedDistanceNm: number | null = null;
  private rangeSample: { distanceNm: number; timeMs: number } | null = null;
  private measuredRangeRateKt = 0;

  constructor(private observation: Observation, situation: Situation) {
    this.icaoHex = formatIcaoHex(observation.address);
    this.addressLabel = formatAddressLabel(observation.address);
    this.target = this.applyObservation(observation, situation);
  }

  applyObservation(observation: Observation, situation: Situation): Target {
    const { nowMs, ownShip } = situation;
    this.observation = observation;
    this.callsign = observation.callsign ?? this.callsign;
    this.lastSeenMs = nowMs;
    this.lastReceivedMs = nowMs;
    this.isOwnPositionReport = false;
    this.reportedDistanceNm = null;
    if (ownShip) {
      const distanceNm = computeDistanceNm(ownShip, observation);
      this.reportedDistanceNm = distanceNm;
      this.measureRangeRate(distanceNm, nowMs);
      this.isOtherAircraft ||= isBeyondOwnTransponder(distanceNm, ownShip);
      this.isShadow &&= !isBeyondShadowLimits(observation, ownShip);
    }
    return this.evaluateTarget(situation);
  }

  evaluateTarget(situation: Situation): Target {
    const { nowMs, ownShip, settings } = situation;
    if (ownShip && this.isShadow === null) {
      this.isShadow = isShadowReport(this.observation, ownShip);
      this.isOwnPositionReport = isAtOwnPosition(this.observation, ownShip);
    }
    const target = this.buildProjectedTarget(nowMs, settings.staleSec);
    if (ownShip) {
      this.addGeometry(target, ownShip);
    }
    this.addAlerts(target, situation);
    this.target = target;
    this.alertLevel = target.alertLevel;
    this.threatLevel = getThreatLevel(target);
    return target;
  }

  /** Stands in for the relative velocity where either aircraft reports none. */
  private measureRangeRate(distanceNm: number, nowMs: number) {
    const { rangeSample } = this;
    if (rangeSample) {
      const intervalMs = nowMs - rangeSample.timeMs;
      if (intervalMs < MIN_RANGE_SAMPLE_INTERVAL_MS) {
        return;
      }
      this.measuredRangeRateKt =
        ((distanceNm - rangeSample.distanceNm) * MS_PER_HOUR) / intervalMs;
    }
    this.rangeSample = { distanceNm, timeMs: nowMs };
  }

  private getKind(): Target['kind'] {
    if (this.observation.isRingPoint) {
      return 'bearingless';
    }
    if (this.isShadow) {
      return 'shadow';
    }
    return this.observation.isOnGround ? 'ground' : 'airborne';
  }

  private buildProjectedTarget(nowMs: number, staleSec: number): Target {
    const { observation, callsign } = this;
    const ageMs = nowMs - this.lastSeenMs;
    const staleMs = staleSec * MS_PER_SECOND;
    const position = projectPosition(observation, Math.min(ageMs, staleMs));
    return {
      icaoHex: this.icaoHex,
      callsign,
      label: callsign ?? this.addressLabel,
      lat: position.lat,
      lon: position.lon,
      altFt: observation.altFt,
      gsKt: observation.gsKt,
      trackDeg: observation.trackDeg,
      vsFpm: observation.vsFpm,
      emitterCategory: observation.emitterCategory,
      emergencyCode: observation.emergencyCode,
      lastSeen: this.lastSeenMs,
      distanceNm: null,
      bearingDeg: null,
      relAltFt: null,
      alertLevel: 'none',
      converging: false,
      closestApproach: null,
      stale: ageMs >= staleMs,
      kind: this.getKind(),
    };
  }

  private addGeometry(target: Target, ownShip: OwnShip) {
    let rangeRateKt = this.measuredRangeRateKt;
    target.relAltFt = computeDifference(target.altFt, ownShip.altFt);
    if (target.kind === 'bearingless') {
      // The ring moves with own-ship, so its radius holds until the next report.
      target.distanceNm = this.reportedDistanceNm;
    } else {
      target.distanceNm = computeDistanceNm(ownShip, target);
      target.bearingDeg = computeBearingDeg(ownShip, target);
      const motion = computeRelativeMotion(ownShip, target, target.bearingDeg);
      if (motion && !target.stale) {
        rangeRateKt = motion.rangeRateKt;
        target.closestApproach = computeClosestApproach(
          motion,
          target.distanceNm,
          target.relAltFt,
        );
      }
    }
    this.isMovingAway = rangeRateKt > MIN_RECEDING_RATE_KT;
  }

  private addAlerts(target: Target, { nowMs, ownShip, settings }: Situation) {
    const { kind, distanceNm, relAltFt, closestApproach } = target;
    const isExempt =
      target.stale ||
      this.isOwnPositionReport ||
      kind === 'shadow' ||
      (kind === 'ground' && !settings.alertOnGroundTraffic);
    if (isExempt || ownShip === null || distanceNm === null) {
      this.collisionCourseSinceMs = null;
      return;
    }
    const rings = getEffectiveRings(settings, ownShip);
    target.alertLevel = computeAlertLevel(
      distanceNm,
      relAltFt,
      rings,
      this.alertLevel,
    );
    if (
      settings.earlyWarningOn &&
      closestApproach &&
      isCollisionCourse(closestApproach, ownShip, rings)
    ) {
      this.collisionCourseSinceMs ??= nowMs;
      target.converging =
        nowMs - this.collisionCourseSinceMs >= CONVERGING_CONFIRMATION_MS;
    } else {
      this.collisionCourseSinceMs = null;
    }
  }
}
