import type { Clock } from '../../../platform/clock';
import { computeDistanceNm } from '../../../shared/utils/geodesy';
import type { Aircraft } from '../../../store/settingsSchema';
import type { AircraftReport } from '../../receiver/utils/messages';
import { buildObservation } from '../utils/observation';
import { isAtOwnPosition } from '../utils/ownEcho';
import { DiscardCounter } from './discardCounter';
import { OwnIdentity } from './ownIdentity';
import type { TargetTable } from './targetTable';
import type { Situation, TargetTrack } from './targetTrack';

/** Decides which traffic reports enter the table. */
export class ReportIntake {
  readonly discards = new DiscardCounter();
  identity: OwnIdentity;

  constructor(
    private readonly table: TargetTable,
    private readonly clock: Clock,
    aircraft: Aircraft,
  ) {
    this.identity = new OwnIdentity(aircraft);
  }

  /** Removes the targets that turn out to be the new own aircraft. */
  setOwnAircraft(aircraft: Aircraft) {
    const { tailNumber, icaoHex } = this.identity.aircraft;
    if (aircraft.tailNumber !== tailNumber || aircraft.icaoHex !== icaoHex) {
      this.identity = new OwnIdentity(aircraft, this.identity);
      this.table.removeMatchingTracks(({ target }, address) =>
        this.identity.recognizeAircraft(address, target.callsign),
      );
    }
  }

  /** Returns the evaluated track, or null if the report is discarded. */
  processReport(
    report: AircraftReport,
    situation: Situation,
  ): TargetTrack | null {
    const { nowMs, ownShip } = situation;
    const observation = buildObservation(report, this.clock.getEpochMs());
    const { address, callsign } = observation;

    if (this.identity.recognizeAircraft(address, callsign)) {
      this.discards.countReport('ownIdentity', nowMs);
      this.table.removeTrack(address);
      if (ownShip && report.hasPosition) {
        this.identity.recordDistance(computeDistanceNm(ownShip, report), nowMs);
      }
      return null;
    }
    if (!report.hasPosition) {
      this.discards.countReport('noPosition', nowMs);
      return null;
    }
    const track = this.table.findTrack(address);
    // A formation partner or a near collision must not turn stale, and so silent.
    if (
      ownShip &&
      !track?.isOtherAircraft &&
      isAtOwnPosition(observation, ownShip)
    ) {
      this.discards.countReport('ownPosition', nowMs);
      if (track) {
        track.lastReceivedMs = nowMs;
      }
      return null;
    }
    return this.table.applyObservation(observation, situation);
  }
}
