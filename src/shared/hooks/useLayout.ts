import { useSafeAreaFrame } from 'react-native-safe-area-context';

const WIDE_BREAKPOINT = 768;

export interface Layout {
  width: number;
  height: number;
  /** The tabs are a rail on the left. */
  isLandscape: boolean;
  /** Sheets are side panels. */
  isWide: boolean;
}

/** Follows rotation and split-screen resizing. */
export function useLayout(): Layout {
  const { width, height } = useSafeAreaFrame();
  return {
    width,
    height,
    isLandscape: width > height,
    isWide: width >= WIDE_BREAKPOINT,
  };
}
