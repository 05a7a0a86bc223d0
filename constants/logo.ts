export const LOGO_VIEW_BOX_SIZE = 100;

/** The three stacked stones, from the bottom up. The app icon and the splash image are drawn from the same values. */
export const LOGO_STONES = [
  { color: 'accent', cx: 48, cy: 79, rx: 42, ry: 16, rotationDeg: 0 },
  { color: 'primaryText', cx: 55, cy: 46.5, rx: 31, ry: 13, rotationDeg: 7 },
  { color: 'goldFill', cx: 45, cy: 18.5, rx: 20, ry: 11, rotationDeg: -10 },
] as const;
