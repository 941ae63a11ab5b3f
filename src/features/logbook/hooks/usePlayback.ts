import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { usePlatform } from '../../../shared/hooks/usePlatform';
import {
  createPlayback,
  createPlaybackStore,
  type Playback,
} from '../services/playback';
import type { DebriefTrack } from '../utils/debriefTrack';
import { interpolateTrack } from '../utils/interpolateTrack';

/** The caller does not render again when the cursor moves. The cursor outlives a change of `track`. */
export function usePlayback(track: DebriefTrack): Playback {
  const { clock, lifecycle } = usePlatform();
  const [store] = useState(() => createPlaybackStore(track.startAt));
  const playback = useMemo(
    () => createPlayback(track, store, clock),
    [track, store, clock],
  );
  useFocusEffect(
    useCallback(() => {
      const stopWatching = lifecycle.watchForeground(playback.pausePlayback);
      return () => {
        stopWatching();
        playback.pausePlayback();
      };
    }, [lifecycle, playback]),
  );
  return playback;
}

/** The aircraft at the cursor. The caller renders again at each move, so keep it small. */
export function useCursorSample({ store, track }: Playback) {
  const cursorAt = useStore(store, state => state.cursorAt);
  return useMemo(
    () => interpolateTrack(track.points, cursorAt),
    [track, cursorAt],
  );
}
