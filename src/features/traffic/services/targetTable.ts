import { EARTH_RADIUS_NM } from '../../../shared/utils/geodesy';
import { MS_PER_SECOND } from '../../../shared/utils/units';
import { THREAT_RANKS } from '../utils/alertLevel';
import type { Observation } from '../utils/observation';
import { TargetTrack, type Situation } from './targetTrack';

export const MAX_TARGET_COUNT = 4000;
/** Evicting in batches spreads the cost of one sort over many insertions. */
const RETAINED_TARGET_COUNT = 3200;
const REMOVAL_STALE_FACTOR = 3;
/** One own-ship report moves no target into the caution ring from further outside it. */
const NEARBY_MARGIN_NM = 1;
/** Greater than any distance on Earth. */
const UNKNOWN_DISTANCE_NM = 4 * EARTH_RADIUS_NM;

/** The highest threat level first, and the nearest first within a level. */
export function compareTracks(first: TargetTrack, second: TargetTrack): number {
  return (
    THREAT_RANKS[second.threatLevel] - THREAT_RANKS[first.threatLevel] ||
    (first.target.distanceNm ?? UNKNOWN_DISTANCE_NM) -
      (second.target.distanceNm ?? UNKNOWN_DISTANCE_NM)
  );
}

/** A collision course counts from its start, so that a flood cannot prevent its confirmation. */
function isThreat(track: TargetTrack): boolean {
  return track.threatLevel !== 'none' || track.collisionCourseSinceMs !== null;
}

function isExpired(
  track: TargetTrack,
  { nowMs, settings }: Situation,
): boolean {
  const timeoutMs = REMOVAL_STALE_FACTOR * settings.staleSec * MS_PER_SECOND;
  return nowMs - track.lastReceivedMs >= timeoutMs;
}

/** The tracked targets by address, at most `MAX_TARGET_COUNT` of them. */
export class TargetTable {
  private readonly tracks = new Map<number, TargetTrack>();

  /** Returns the track of the observation, evaluated. */
  applyObservation(
    observation: Observation,
    situation: Situation,
  ): TargetTrack {
    const existing = this.tracks.get(observation.address);
    // After a suspension, a report can precede the tick that would remove its track.
    if (existing && !isExpired(existing, situation)) {
      existing.applyObservation(observation, situation);
      return existing;
    }
    this.removeTrack(observation.address);
    if (this.tracks.size >= MAX_TARGET_COUNT) {
      this.evictFarthestTracks();
    }
    const track = new TargetTrack(observation, situation);
    this.tracks.set(observation.address, track);
    return track;
  }

  findTrack(address: number): TargetTrack | undefined {
    return this.tracks.get(address);
  }

  removeTrack(address: number) {
    const track = this.tracks.get(address);
    if (track) {
      // A call-out that still refers to the track must not be spoken.
      track.threatLevel = 'none';
      this.tracks.delete(address);
    }
  }

  removeMatchingTracks(
    isMatch: (track: TargetTrack, address: number) => boolean,
  ) {
    this.tracks.forEach((track, address) => {
      if (isMatch(track, address)) {
        this.removeTrack(address);
      }
    });
  }

  /** Removes expired tracks and returns the rest, evaluated, in the order of `compareTracks`. */
  evaluateAllTracks(situation: Situation): TargetTrack[] {
    this.removeMatchingTracks(track => isExpired(track, situation));
    const tracks = Array.from(this.tracks.values());
    tracks.forEach(track => track.evaluateTarget(situation));
    return tracks.sort(compareTracks);
  }

  /** Evaluates and returns the tracks whose ring level a new own position can change. */
  evaluateNearbyTracks(situation: Situation): TargetTrack[] {
    const limitNm = situation.settings.cautionNm + NEARBY_MARGIN_NM;
    const tracks = Array.from(this.tracks.values()).filter(
      ({ target }) => (target.distanceNm ?? 0) <= limitNm,
    );
    tracks.forEach(track => track.evaluateTarget(situation));
    return tracks;
  }

  private evictFarthestTracks() {
    const ranked = Array.from(this.tracks.values()).sort(
      (first, second) =>
        Number(isThreat(second)) - Number(isThreat(first)) ||
        compareTracks(first, second),
    );
    const evicted = new Set(ranked.slice(RETAINED_TARGET_COUNT));
    this.removeMatchingTracks(track => evicted.has(track));
  }
}
