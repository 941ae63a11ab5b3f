import type { LatLon } from '../../../shared/types';
import type { Target } from '../../../store/trafficStore';
import type { FlightAlert } from '../../logbook/utils/flight';
import { getThreatLevel, THREAT_RANKS } from '../../traffic/utils/alertLevel';

/** An alert that returns within this time, as after a few lost reports, is the same encounter. */
const ENCOUNTER_TIMEOUT_MS = 30_000;

/** Far above a day in a busy circuit. It bounds a flight's rows in a flood of addresses. */
export const MAX_ALERT_COUNT = 2000;

/** Reduces the alerting targets of one flight to one `FlightAlert` per encounter. */
export class AlertEncounters {
  private alertCount = 0;
  private readonly changedAlerts = new Map<number, FlightAlert>();
  private readonly latestByAddress = new Map<
    string,
    { index: number; alert: FlightAlert; lastAlertAt: number }
  >();

  recordTargets(targets: Target[], ownShip: LatLon, t: number) {
    for (const target of targets) {
      const level = getThreatLevel(target);
      if (level !== 'none' && target.distanceNm !== null) {
        this.recordAlert(target.icaoHex, {
          t,
          lat: ownShip.lat,
          lon: ownShip.lon,
          level,
          label: target.label,
          closestDistanceNm: target.distanceNm,
          closestRelAltFt: target.relAltFt,
        });
      }
    }
  }

  /** The alerts that are new or changed since the last call, by their index in the flight. */
  takeChangedAlerts(): [index: number, alert: FlightAlert][] {
    const entries = [...this.changedAlerts];
    this.changedAlerts.clear();
    return entries;
  }

  private recordAlert(icaoHex: string, current: FlightAlert) {
    const latest = this.latestByAddress.get(icaoHex);
    const isOngoing =
      latest && current.t - latest.lastAlertAt <= ENCOUNTER_TIMEOUT_MS;
    if (!isOngoing && this.alertCount >= MAX_ALERT_COUNT) {
      return;
    }
    const index = isOngoing ? latest.index : this.alertCount++;
    const alert = isOngoing ? mergeAlerts(latest.alert, current) : current;
    this.latestByAddress.set(icaoHex, { index, alert, lastAlertAt: current.t });
    this.changedAlerts.set(index, alert);
  }
}

function mergeAlerts(first: FlightAlert, current: FlightAlert): FlightAlert {
  const { closestDistanceNm, closestRelAltFt } =
    current.closestDistanceNm < first.closestDistanceNm ? current : first;
  const { level } =
    THREAT_RANKS[current.level] > THREAT_RANKS[first.level] ? current : first;
  // The callsign can arrive after the first position.
  const { label } = current;
  return { ...first, level, label, closestDistanceNm, closestRelAltFt };
}
