import { i18n } from '../../../i18n';
import type { Tone } from '../../../platform/audio';
import type { ServicePlatform } from '../../../platform/platform';
import { runIsolated } from '../../../shared/utils/isolation';
import { MS_PER_MINUTE } from '../../../shared/utils/units';
import { getSettings } from '../../../store/settingsStore';
import { THREAT_RANKS } from '../utils/alertLevel';
import { formatCallOut } from '../utils/callOut';
import { AlertHistory } from './alertHistory';
import { SpeechQueue } from './speechQueue';
import { compareTracks } from './targetTable';
import type { TargetTrack } from './targetTrack';

const MUTE_DURATION_MS = 2 * MS_PER_MINUTE;
const TONE_DURATION_MS = 600;
/** Some receivers send each report in its own datagram; rises this close share a tone. */
const RISE_MERGE_WINDOW_MS = 100;
const NOTICE_PRIORITY = THREAT_RANKS.converging;
const TEST_PRIORITY = THREAT_RANKS.none;
const TEST_GEOMETRY = { bearingDeg: 60, distanceNm: 1, relAltFt: 400 };

/** Turns threat levels into tones, speech and vibration. */
export class AlertAnnouncer {
  private readonly histories = new WeakMap<TargetTrack, AlertHistory>();
  private readonly speechQueue: SpeechQueue;
  /** When a tone of this level or a higher one last started. */
  private readonly lastToneMs = { caution: -Infinity, warning: -Infinity };
  private mutedUntilMs = -Infinity;

  constructor(
    private readonly platform: ServicePlatform,
    private readonly getOwnTrackDeg: () => number | null,
  ) {
    this.speechQueue = new SpeechQueue(platform.speech, platform.clock);
  }

  /** Call after each evaluation of `track`. Returns true if its level has risen. */
  recordLevel(track: TargetTrack, nowMs: number): boolean {
    if (track.threatLevel === 'none' && !this.histories.has(track)) {
      return false;
    }
    return this.getHistory(track).recordLevel(track.threatLevel, nowMs);
  }

  /** Gives `threats` one vibration and one tone, the highest that is due, and their call-outs. */
  announceThreats(threats: TargetTrack[], nowMs: number) {
    if (this.isAudible()) {
      const unacknowledged = threats.filter(
        track => !this.isAcknowledged(track),
      );
      this.playDueTone(unacknowledged, nowMs);
      this.enqueueCallOuts(unacknowledged);
    }
    const newWarnings = threats.filter(track =>
      this.getHistory(track).claimVibration(nowMs),
    );
    if (newWarnings.length > 0) {
      runIsolated(() => this.platform.vibrator.vibrateWarning());
    }
    this.speechQueue.speakNextUtterance();
  }

  announceAvailability(availability: 'lost' | 'restored') {
    if (this.isVoiceAudible()) {
      this.speechQueue.enqueueUtterance({
        key: 'availability',
        priority: NOTICE_PRIORITY,
        isPersistent: true,
        buildText: () => i18n.t(`speech.${availability}`),
      });
    }
  }

  playTestSound() {
    this.playTone('caution');
    this.speechQueue.enqueueUtterance({
      key: 'test',
      priority: TEST_PRIORITY,
      buildText: () =>
        i18n.t('speech.test', { callOut: formatCallOut(TEST_GEOMETRY, 0) }),
    });
  }

  acknowledgeTrack(track: TargetTrack) {
    this.getHistory(track).isAcknowledged = true;
  }

  isAcknowledged(track: TargetTrack): boolean {
    return this.getHistory(track).isAcknowledged;
  }

  toggleMute() {
    if (this.getMuteRemainingMs() > 0) {
      this.mutedUntilMs = -Infinity;
    } else {
      this.mutedUntilMs =
        this.platform.clock.getMonotonicMs() + MUTE_DURATION_MS;
      this.stopSpeech();
    }
  }

  getMuteRemainingMs(): number {
    return Math.max(
      0,
      this.mutedUntilMs - this.platform.clock.getMonotonicMs(),
    );
  }

  stopSpeech() {
    this.speechQueue.clearQueue();
  }

  private getHistory(track: TargetTrack): AlertHistory {
    const history = this.histories.get(track) ?? new AlertHistory();
    this.histories.set(track, history);
    return history;
  }

  private isAudible(): boolean {
    return getSettings().soundOn && this.getMuteRemainingMs() === 0;
  }

  private isVoiceAudible(): boolean {
    return getSettings().voiceOn && this.isAudible();
  }

  private isToneDue(track: TargetTrack, nowMs: number): boolean {
    const history = this.getHistory(track);
    return (
      track.target.alertLevel !== 'none' &&
      (history.isAboveSoundedLevel() ||
        (history.isRepeatDue(nowMs) && !track.isMovingAway))
    );
  }

  private playDueTone(threats: TargetTrack[], nowMs: number) {
    const due = threats.filter(track => this.isToneDue(track, nowMs));
    if (due.length === 0) {
      return;
    }
    const hasWarning = due.some(track => track.threatLevel === 'warning');
    const hasRise = due.some(track =>
      this.getHistory(track).isAboveSoundedLevel(),
    );
    // A repeat shares a tone that is still playing, which leaves gaps for speech.
    this.playMergedTone(
      hasWarning ? 'warning' : 'caution',
      hasRise ? RISE_MERGE_WINDOW_MS : TONE_DURATION_MS,
    );
    due.forEach(track => this.getHistory(track).recordTone(nowMs));
  }

  /** Plays nothing if `tone` or a higher one has started within `mergeWindowMs`. */
  private playMergedTone(tone: Tone, mergeWindowMs: number) {
    const nowMs = this.platform.clock.getMonotonicMs();
    if (nowMs - this.lastToneMs[tone] >= mergeWindowMs) {
      this.playTone(tone);
      this.lastToneMs[tone] = nowMs;
      this.lastToneMs.caution = nowMs;
    }
  }

  private playTone(tone: Tone) {
    runIsolated(() => this.platform.tones.playTone(tone));
    this.speechQueue.holdQueue(TONE_DURATION_MS);
  }

  /** Converging has no tone of its own, so without a voice it would go unheard. */
  private async playToneUnlessSpoken(convergingTracks: TargetTrack[]) {
    const isSpoken =
      getSettings().voiceOn && (await this.platform.speech.hasOfflineVoice());
    if (!isSpoken && this.isAudible()) {
      this.playMergedTone('caution', TONE_DURATION_MS);
      convergingTracks.forEach(track =>
        this.getHistory(track).recordCallOut('converging'),
      );
    }
  }

  private enqueueCallOuts(threats: TargetTrack[]) {
    const due = threats.filter(track => this.getHistory(track).claimCallOut());
    const converging = due.filter(track => track.threatLevel === 'converging');
    if (converging.length > 0) {
      void this.playToneUnlessSpoken(converging);
    }
    if (!getSettings().voiceOn) {
      return;
    }
    for (const track of due.sort(compareTracks)) {
      this.speechQueue.enqueueUtterance({
        key: track.target.icaoHex,
        priority: THREAT_RANKS[track.threatLevel],
        buildText: () => this.buildCallOut(track),
      });
    }
  }

  private buildCallOut(track: TargetTrack): string | null {
    if (track.threatLevel === 'none' || this.isAcknowledged(track)) {
      return null;
    }
    this.getHistory(track).recordCallOut(track.threatLevel);
    return formatCallOut(track.target, this.getOwnTrackDeg());
  }
}
