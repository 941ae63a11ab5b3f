import { THREAT_RANKS, type ThreatLevel } from '../utils/alertLevel';

const REPEAT_INTERVAL_MS = 10_000;

/** What the pilot has been told about one target, and so what is due. */
export class AlertHistory {
  isAcknowledged = false;

  private level: ThreatLevel = 'none';
  private soundedRank = 0;
  private lastToneMs = -Infinity;
  private lastVibrationMs = -Infinity;
  private isVibrationDue = false;
  private isCallOutDue = false;
  private readonly spokenLevels = new Set<ThreatLevel>();

  /** Returns true if `level` is above the previous one. */
  recordLevel(level: ThreatLevel, nowMs: number): boolean {
    const previousRank = THREAT_RANKS[this.level];
    const hasRisen = THREAT_RANKS[level] > previousRank;
    // After the repeat interval, a return to a level that has ended is a new entry.
    if (this.isRepeatDue(nowMs)) {
      this.soundedRank = Math.min(this.soundedRank, previousRank);
    }
    if (level !== this.level) {
      this.isCallOutDue = hasRisen && !this.spokenLevels.has(level);
      // A warning that flickers at the edge of the ring is not a new one.
      this.isVibrationDue =
        level === 'warning' &&
        nowMs - this.lastVibrationMs >= REPEAT_INTERVAL_MS;
    }
    if (hasRisen) {
      this.isAcknowledged = false;
    }
    this.level = level;
    return hasRisen;
  }

  isAboveSoundedLevel(): boolean {
    return THREAT_RANKS[this.level] > this.soundedRank;
  }

  isRepeatDue(nowMs: number): boolean {
    return nowMs - this.lastToneMs >= REPEAT_INTERVAL_MS;
  }

  recordTone(nowMs: number) {
    this.soundedRank = THREAT_RANKS[this.level];
    this.lastToneMs = nowMs;
  }

  /** True once for a new warning. */
  claimVibration(nowMs: number): boolean {
    if (!this.isVibrationDue) {
      return false;
    }
    this.isVibrationDue = false;
    this.lastVibrationMs = nowMs;
    return true;
  }

  /** True once after a rise to a level that has not been spoken. */
  claimCallOut(): boolean {
    const isDue = this.isCallOutDue;
    this.isCallOutDue = false;
    return isDue;
  }

  recordCallOut(level: ThreatLevel) {
    this.spokenLevels.add(level);
  }
}
