import type { TextStyle } from 'react-native';

/**
 * One family for each weight, named like its file, because Android finds a
 * bundled font by file name and iOS by PostScript name. Never set `fontWeight`.
 */
export const FONT_FAMILIES = {
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Medium',
};

export type FontWeight = keyof typeof FONT_FAMILIES;

export function buildTypography(fontScale: number) {
  function buildStyle(baseSize: number, weight: FontWeight, leading: number) {
    const fontSize = baseSize * fontScale;
    return {
      fontFamily: FONT_FAMILIES[weight],
      fontSize,
      lineHeight: Math.round(fontSize * leading),
    };
  }

  return {
    label: {
      ...buildStyle(11, 'bold', 1.25),
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
    caption: buildStyle(12, 'semibold', 1.3),
    body: buildStyle(14, 'semibold', 1.3),
    title: buildStyle(18, 'heavy', 1.2),
    value: { ...buildStyle(24, 'heavy', 1.15), letterSpacing: -0.5 },
    heading: { ...buildStyle(26, 'heavy', 1.2), letterSpacing: -0.5 },
    display: { ...buildStyle(36, 'heavy', 1.15), letterSpacing: -1 },
    mono: buildStyle(11.5, 'mono', 1.4),
    /** For the chips of the top bar, which share one row at both font scales. */
    chip: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
    /** For tab labels and instrument marks, which have no room to grow. */
    fixed: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 16 },
  } satisfies Record<string, TextStyle>;
}

export type Typography = ReturnType<typeof buildTypography>;
export type TextVariant = keyof Typography;
