export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = {
  badge: 8,
  field: 12,
  button: 16,
  card: 20,
  sheet: 24,
  full: 999,
};

export const BORDER_WIDTHS = { passive: 1, interactive: 1.5 };

/** Minimum width and height of a control, in dp. */
export const TOUCH_SIZES = { standard: 48, flight: 56 };

export const ICON_SIZES = { small: 18, medium: 24, large: 32, hero: 44 };

export const OPACITIES = { pressed: 0.6, disabled: 0.4 };

/** Lists and forms stop growing at this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
