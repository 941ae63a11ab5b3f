import type {
  SpeechSynthesizer,
  Tone,
  TonePlayer,
  Vibrator,
} from '../../src/platform/audio';
import type { Clock } from '../../src/platform/clock';

/** About the pace of a phone's voice at its default rate. */
const SPEECH_MS_PER_WORD = 330;

/** `t` is monotonic time. */
export type RecordedSound =
  | { t: number; kind: 'tone'; level: Tone }
  | { t: number; kind: 'speech'; text: string };

/** Lists tones, speech and vibrations in place of playing them. */
export class RecordingAudio implements TonePlayer, SpeechSynthesizer, Vibrator {
  readonly sounds: RecordedSound[] = [];
  vibrationCount = 0;
  isVoiceInstalled = true;
  private endUtterance = () => {};

  constructor(private readonly clock: Clock) {}

  playTone(level: Tone) {
    this.sounds.push({ t: this.clock.getMonotonicMs(), kind: 'tone', level });
  }

  async hasOfflineVoice() {
    return this.isVoiceInstalled;
  }

  async speakText(text: string) {
    if (!this.isVoiceInstalled) {
      return;
    }
    this.sounds.push({ t: this.clock.getMonotonicMs(), kind: 'speech', text });
    await new Promise<void>(resolve => {
      this.endUtterance = resolve;
      this.clock.scheduleTimeout(
        resolve,
        text.split(' ').length * SPEECH_MS_PER_WORD,
      );
    });
  }

  stopSpeech() {
    this.endUtterance();
  }

  vibrateWarning() {
    this.vibrationCount++;
  }
}
