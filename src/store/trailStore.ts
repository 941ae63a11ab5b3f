import { create } from 'zustand';

import type { LatLon } from '../shared/types';

/** The path of the current flight. Both parts have a bounded length. */
export interface Trail {
  /** Simplified, and replaced only every few minutes. */
  history: LatLon[];
  /** Starts at the last point of `history`. */
  recent: LatLon[];
}

export const EMPTY_TRAIL: Trail = { history: [], recent: [] };

export const useTrailStore = create<Trail>(() => EMPTY_TRAIL);
