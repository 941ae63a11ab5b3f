import type { ColorName } from '../../../shared/theme/colors';
import type { Target } from '../../../store/trafficStore';
import { getThreatLevel } from './alertLevel';
import type { Point } from './screenGeometry';

/** Symbol paths are centred on 0,0, point up, and fit a square of `SYMBOL_SIZE` with their frame. */
export const SYMBOL_SIZE = 36;
export const CHEVRON_PATH = 'M0 -10 L7.5 9 L0 4.5 L-7.5 9Z';
export const DIAMOND_PATH = 'M0 -9 L8 0 L0 9 L-8 0Z';
export const FRAME_PATHS = {
  circle: 'M-16 0 a16 16 0 1 0 32 0 a16 16 0 1 0 -32 0Z',
  square:
    'M-12 -16 h24 q4 0 4 4 v24 q0 4 -4 4 h-24 q-4 0 -4 -4 v-24 q0 -4 4 -4Z',
};
export const OWN_SHIP_PATH =
  'M0 -14 q2.4 0 2.4 4.5 v3.5 l12.6 1.6 v4 l-12.8 1.2 l-0.8 8 l4.6 1.4 v2.8 h-12 v-2.8 l4.6 -1.4 l-0.8 -8 l-12.8 -1.2 v-4 l12.6 -1.6 v-3.5 q0 -4.5 2.4 -4.5Z';

export const DOT_DIAMETER = 4;
const VECTOR_DURATION_HOURS = 1 / 60;

interface SymbolStyle {
  tone: ColorName;
  isOutline: boolean;
  frame: keyof typeof FRAME_PATHS | null;
  scale: number;
}

/** Shape repeats colour, so that no state depends on colour alone. */
export const SYMBOL_STYLES = {
  traffic: { tone: 'accent', isOutline: false, frame: null, scale: 1 },
  converging: { tone: 'caution', isOutline: true, frame: null, scale: 1.2 },
  caution: { tone: 'caution', isOutline: false, frame: 'circle', scale: 1 },
  warning: { tone: 'warning', isOutline: false, frame: 'square', scale: 1 },
  inactive: { tone: 'stale', isOutline: true, frame: null, scale: 1 },
  ground: { tone: 'ground', isOutline: false, frame: null, scale: 0.7 },
} satisfies Record<string, SymbolStyle>;

export type SymbolKind = keyof typeof SYMBOL_STYLES;

/** A target at its position on the radar or the map. */
export interface PlottedTarget extends Point {
  target: Target;
  /** The track, clockwise from up; null when it is unknown. */
  rotationDeg: number | null;
  /** In dp. */
  vectorLength: number;
}

export function isThreat(target: Target): boolean {
  return getThreatLevel(target) !== 'none';
}

export function getSymbolKind(target: Target): SymbolKind {
  if (target.stale || target.kind === 'shadow') {
    return 'inactive';
  }
  const level = getThreatLevel(target);
  if (level !== 'none') {
    return level;
  }
  return target.kind === 'ground' ? 'ground' : 'traffic';
}

export function getTargetTone(target: Target): ColorName {
  return SYMBOL_STYLES[getSymbolKind(target)].tone;
}

/** The distance flown in 60 s, or 0 for a target that is drawn without a vector. */
export function getVectorLengthNm(target: Target): number {
  if (getSymbolKind(target) === 'inactive' || target.trackDeg === null) {
    return 0;
  }
  return (target.gsKt ?? 0) * VECTOR_DURATION_HOURS;
}

/** The vectors of ordinary traffic are faint, so that threats and labels stand out from them. */
export function getVectorOpacity(target: Target): number {
  return isThreat(target) ? 1 : 0.6;
}
