export type Tone = 'caution' | 'warning';

export interface TonePlayer {
  /** Starts a preloaded tone without waiting for it to end. */
  playTone(tone: Tone): void;
}

export interface SpeechSynthesizer {
  /** False when the phone has no English voice that works offline. */
  hasOfflineVoice(): Promise<boolean>;
  /** Resolves when the utterance ends, is stopped or cannot be spoken. Never rejects. */
  speakText(text: string): Promise<void>;
  stopSpeech(): void;
}

export interface Vibrator {
  vibrateWarning(): void;
}
