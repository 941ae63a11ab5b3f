import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '../../../platform/clock';
import type { Unsubscribe } from '../../../shared/types';
import { clampNumber } from '../../../shared/utils/math';
import type { DebriefTrack } from '../utils/debriefTrack';

/** Multiples of real time, in the order of selection. */
const PLAYBACK_RATES = [20, 60, 200, 5];
const FRAME_INTERVAL_MS = 50;

interface PlaybackState {
  /** Epoch milliseconds within the track. */
  cursorAt: number;
  isPlaying: boolean;
  rate: number;
}

export interface Playback {
  track: DebriefTrack;
  store: StoreApi<PlaybackState>;
  /** Starts over if the cursor is at the end. */
  startPlayback(): void;
  pausePlayback(): void;
  /** Pauses too. `epochMs` is clamped to the track. */
  moveCursor(epochMs: number): void;
  /** The start and the end of the track count as events. */
  moveToAdjacentEvent(direction: 'previous' | 'next'): void;
  selectNextRate(): void;
}

export function createPlaybackStore(cursorAt: number): Playback['store'] {
  return createStore<PlaybackState>(() => ({
    cursorAt,
    isPlaying: false,
    rate: PLAYBACK_RATES[0],
  }));
}

export function createPlayback(
  track: DebriefTrack,
  store: Playback['store'],
  clock: Clock,
): Playback {
  const { startAt, endAt, events } = track;
  let stopTimer: Unsubscribe | undefined;

  function pausePlayback() {
    stopTimer?.();
    store.setState({ isPlaying: false });
  }

  function moveCursor(epochMs: number) {
    pausePlayback();
    store.setState({ cursorAt: clampNumber(epochMs, startAt, endAt) });
  }

  function advanceCursor(elapsedMs: number) {
    const { cursorAt, rate } = store.getState();
    const nextAt = cursorAt + elapsedMs * rate;
    if (nextAt < endAt) {
      store.setState({ cursorAt: nextAt });
    } else {
      moveCursor(endAt);
    }
  }

  return {
    track,
    store,
    pausePlayback,
    moveCursor,
    startPlayback() {
      const { cursorAt } = store.getState();
      moveCursor(cursorAt < endAt ? cursorAt : startAt);
      let lastFrameMs = clock.getMonotonicMs();
      stopTimer = clock.scheduleInterval(() => {
        const nowMs = clock.getMonotonicMs();
        advanceCursor(nowMs - lastFrameMs);
        lastFrameMs = nowMs;
      }, FRAME_INTERVAL_MS);
      store.setState({ isPlaying: true });
    },
    moveToAdjacentEvent(direction) {
      const { cursorAt } = store.getState();
      moveCursor(
        direction === 'next'
          ? events.find(({ t }) => t > cursorAt)?.t ?? endAt
          : events.filter(({ t }) => t < cursorAt).at(-1)?.t ?? startAt,
      );
    },
    selectNextRate() {
      const nextIndex = PLAYBACK_RATES.indexOf(store.getState().rate) + 1;
      store.setState({
        rate: PLAYBACK_RATES[nextIndex % PLAYBACK_RATES.length],
      });
    },
  };
}
