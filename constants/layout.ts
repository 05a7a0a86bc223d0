export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { badge: 8, small: 12, control: 16, card: 20, sheet: 24, round: 999 } as const;

export const SIZES = {
  screenMargin: SPACING.xl,
  touchTarget: 44,
  control: 52,
  maxContentWidth: 640,
  maxFormHeight: 860,
  maxDialogWidth: 360,
  /** Windows narrower than this use tighter layouts. */
  narrowWindowWidth: 360,
} as const;

export const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const COVER_WIDTHS = { xs: 30, sm: 44, md: 58, lg: 84, xl: 104, hero: 148 } as const;
export const COVER_ASPECT_RATIO = 2 / 3;

export const DISABLED_OPACITY = 0.45;
