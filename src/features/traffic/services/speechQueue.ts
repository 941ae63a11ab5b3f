import type { SpeechSynthesizer } from '../../../platform/audio';
import type { Clock } from '../../../platform/clock';
import type { Unsubscribe } from '../../../shared/types';

/** A call-out that has waited this long describes a position that has passed. */
const MAX_WAIT_MS = 3000;

export interface Utterance {
  /** An utterance replaces the waiting one with the same key. */
  key: string;
  /** The highest is spoken first. */
  priority: number;
  /** Waits without a limit, because its text describes a state that holds until it is replaced. */
  isPersistent?: boolean;
  /** Called as speech starts, so that the text is current. Null skips the utterance. */
  buildText(): string | null;
}

/** Speaks one utterance at a time. */
export class SpeechQueue {
  private readonly waiting = new Map<
    string,
    Utterance & { queuedAtMs: number }
  >();
  private current: Utterance | null = null;
  private heldUntilMs = -Infinity;
  private cancelHoldTimer: Unsubscribe | null = null;

  constructor(
    private readonly speech: SpeechSynthesizer,
    private readonly clock: Clock,
  ) {}

  /** Interrupts an utterance of lower priority, which could outlast `MAX_WAIT_MS`. */
  enqueueUtterance(utterance: Utterance) {
    const queuedAtMs = this.clock.getMonotonicMs();
    this.waiting.set(utterance.key, { ...utterance, queuedAtMs });
    if (this.current && this.current.priority < utterance.priority) {
      this.interruptUtterance();
    }
  }

  /** Starts no utterance for `durationMs`. */
  holdQueue(durationMs: number) {
    this.heldUntilMs = this.clock.getMonotonicMs() + durationMs;
    this.cancelHoldTimer?.();
    this.cancelHoldTimer = this.clock.scheduleTimeout(() => {
      // A timer can fire a fraction of a millisecond before the clock reaches its time.
      this.heldUntilMs = -Infinity;
      this.speakNextUtterance();
    }, durationMs);
  }

  /** Call after enqueueing, and on each tick: Android stops timers in the background. */
  speakNextUtterance() {
    const nowMs = this.clock.getMonotonicMs();
    this.waiting.forEach(({ queuedAtMs, isPersistent }, key) => {
      if (!isPersistent && nowMs - queuedAtMs >= MAX_WAIT_MS) {
        this.waiting.delete(key);
      }
    });
    if (this.current || nowMs < this.heldUntilMs) {
      return;
    }
    const ordered = Array.from(this.waiting.values()).sort(
      (first, second) => second.priority - first.priority,
    );
    for (const utterance of ordered) {
      this.waiting.delete(utterance.key);
      const text = utterance.buildText();
      if (text !== null) {
        void this.speakUtterance(utterance, text);
        return;
      }
    }
  }

  /** Ends the current utterance and drops the waiting ones. */
  clearQueue() {
    this.waiting.clear();
    this.cancelHoldTimer?.();
    if (this.current) {
      this.interruptUtterance();
    }
  }

  private interruptUtterance() {
    this.current = null;
    this.speech.stopSpeech();
  }

  private async speakUtterance(utterance: Utterance, text: string) {
    this.current = utterance;
    await this.speech.speakText(text);
    if (this.current === utterance) {
      this.current = null;
      this.speakNextUtterance();
    }
  }
}
