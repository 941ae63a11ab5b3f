import type { ServicePlatform } from '../../../platform/platform';
import type { Settings } from '../../../store/settingsSchema';
import { getSettings } from '../../../store/settingsStore';
import type { TrafficAlert } from '../../../store/trafficStore';
import type { OwnShipService } from '../../ownship/services/ownShipService';
import type { AircraftReport } from '../../receiver/utils/messages';
import { listDisplayedTargets } from '../utils/displayFilter';
import { AlertAnnouncer } from './alertAnnouncer';
import { AvailabilityMonitor } from './availabilityMonitor';
import { ReportIntake } from './reportIntake';
import { TargetTable } from './targetTable';
import type { Situation, TargetTrack } from './targetTrack';
import { publishTraffic, RisePublicationLimiter } from './trafficPublisher';

function listThreats(tracks: TargetTrack[]): TargetTrack[] {
  return tracks.filter(track => track.threatLevel !== 'none');
}

/** Runs reports and ticks through the target table to the announcer and the store. */
export class TrafficMonitor {
  readonly intake: ReportIntake;
  readonly announcer: AlertAnnouncer;

  private readonly table = new TargetTable();
  private readonly limiter = new RisePublicationLimiter();
  private readonly availabilityMonitor = new AvailabilityMonitor(
    availability => {
      if (availability === 'lost' || availability === 'restored') {
        this.announcer.announceAvailability(availability);
      }
    },
  );
  /** Tracks whose level has risen in the datagram that is being decoded. */
  private readonly risenTracks = new Set<TargetTrack>();
  private hasOwnShipChanged = false;
  private publishedThreats: TargetTrack[] = [];

  constructor(
    platform: ServicePlatform,
    private readonly ownShip: OwnShipService,
  ) {
    const { clock } = platform;
    this.intake = new ReportIntake(this.table, clock, getSettings());
    this.announcer = new AlertAnnouncer(
      platform,
      () => ownShip.getOwnShip(clock.getMonotonicMs())?.trackDeg ?? null,
    );
  }

  processTrafficReport(report: AircraftReport, nowMs: number) {
    const track = this.intake.processReport(report, this.getSituation(nowMs));
    if (track) {
      this.recordLevel(track, nowMs);
    }
  }

  recordOwnShipReport() {
    this.hasOwnShipChanged = true;
  }

  /** Sounds and shows the rises of a datagram together. */
  completeDatagram(nowMs: number) {
    this.availabilityMonitor.recordFrame(nowMs);
    if (this.hasOwnShipChanged) {
      this.hasOwnShipChanged = false;
      this.table
        .evaluateNearbyTracks(this.getSituation(nowMs))
        .forEach(track => this.recordLevel(track, nowMs));
    }
    if (this.risenTracks.size === 0) {
      return;
    }
    const risenTracks = listThreats(Array.from(this.risenTracks));
    this.risenTracks.clear();
    // The tone comes first, since a publication evaluates every target.
    this.announcer.announceThreats(risenTracks, nowMs);
    if (this.limiter.claimPublication(nowMs)) {
      this.updateTraffic(nowMs);
    }
  }

  /** Evaluates every target at `nowMs`, sounds what is due and publishes the result. */
  updateTraffic(nowMs: number) {
    const tracks = this.evaluateTracks(nowMs);
    tracks.forEach(track => this.announcer.recordLevel(track, nowMs));
    const threats = listThreats(tracks);
    this.announcer.announceThreats(threats, nowMs);

    const targets = tracks.map(track => track.target);
    this.publishedThreats = threats;
    publishTraffic(
      {
        targets,
        displayedTargets: listDisplayedTargets(
          targets,
          getSettings().trafficFilter,
        ),
        alert: this.buildAlert(threats),
        availability: this.availabilityMonitor.availability,
        muteRemainingMs: this.announcer.getMuteRemainingMs(),
        isAircraftMismatch: this.intake.identity.isMismatch,
        discardedCounts: this.intake.discards.computeCounts(nowMs),
      },
      nowMs,
    );
  }

  acknowledgeTarget(icaoHex: string) {
    const track = this.publishedThreats.find(
      ({ target }) => target.icaoHex === icaoHex,
    );
    if (track) {
      this.announcer.acknowledgeTrack(track);
    }
  }

  applySettings(settings: Settings) {
    this.intake.setOwnAircraft(settings);
    if (!settings.soundOn || !settings.voiceOn) {
      this.announcer.stopSpeech();
    }
  }

  /** An exception counts as a loss of traffic, because a frozen display would look current. */
  private evaluateTracks(nowMs: number): TargetTrack[] {
    try {
      const situation = this.getSituation(nowMs);
      const tracks = this.table.evaluateAllTracks(situation);
      this.availabilityMonitor.updateAvailability(
        situation.ownShip !== null,
        nowMs,
      );
      return tracks;
    } catch (error) {
      console.error(error);
      this.availabilityMonitor.setAvailability('lost', nowMs);
      return [];
    }
  }

  private getSituation(nowMs: number): Situation {
    const ownShip = this.ownShip.getOwnShip(nowMs);
    return { nowMs, ownShip, settings: getSettings() };
  }

  private recordLevel(track: TargetTrack, nowMs: number) {
    if (this.announcer.recordLevel(track, nowMs)) {
      this.risenTracks.add(track);
    }
  }

  private buildAlert(threats: TargetTrack[]): TrafficAlert | null {
    const [track] = threats;
    if (!track || track.threatLevel === 'none') {
      return null;
    }
    return {
      level: track.threatLevel,
      target: track.target,
      otherCount: threats.length - 1,
      isAcknowledged: this.announcer.isAcknowledged(track),
    };
  }
}
