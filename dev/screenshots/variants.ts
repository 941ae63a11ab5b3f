import type { Appearance } from './scene';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

/** Sizes and safe-area insets in dp. */
export const DEVICES = {
  phone: {
    width: 390,
    height: 844,
    insets: { ...NO_INSETS, top: 47, bottom: 34 },
  },
  small: { width: 360, height: 640, insets: { ...NO_INSETS, top: 24 } },
  landscape: {
    width: 844,
    height: 390,
    insets: { top: 0, right: 47, bottom: 21, left: 47 },
  },
  tablet: {
    width: 820,
    height: 1180,
    insets: { ...NO_INSETS, top: 24, bottom: 20 },
  },
};

export interface Variant extends Appearance {
  device: keyof typeof DEVICES;
}

export const ALL_VARIANTS: Variant[] = (
  ['phone', 'small', 'landscape', 'tablet'] as const
).flatMap(device =>
  (['day', 'night'] as const).flatMap(palette =>
    ([1.25, 1.5] as const).map(fontScale => ({ device, palette, fontScale })),
  ),
);

/** The variants that most often differ, for a quick look at one screen. */
export const QUICK_VARIANTS: Variant[] = [
  { device: 'phone', palette: 'day', fontScale: 1.25 },
  { device: 'small', palette: 'night', fontScale: 1.5 },
  { device: 'landscape', palette: 'day', fontScale: 1.5 },
  { device: 'tablet', palette: 'night', fontScale: 1.25 },
];

export function formatVariant({ device, palette, fontScale }: Variant): string {
  return `${device}-${palette}-${fontScale}`;
}
