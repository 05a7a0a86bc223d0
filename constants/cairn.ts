export const CAIRN_VIEW_BOX = { width: 84, height: 96 } as const;

/** One stone for each rating of a habit, from the bottom up. */
export const CAIRN_STONES = [
  { cx: 42, cy: 84, rx: 41, ry: 10.5, rotationDeg: 0 },
  { cx: 45, cy: 63, rx: 34, ry: 9.5, rotationDeg: 4 },
  { cx: 40, cy: 43.5, rx: 27, ry: 8.5, rotationDeg: -4 },
  { cx: 44, cy: 25.5, rx: 20, ry: 7.5, rotationDeg: 6 },
  { cx: 41, cy: 9.5, rx: 12.5, ry: 6.5, rotationDeg: -8 },
] as const;

export const CAIRN_WIDTHS = { legend: 16, small: 36, compact: 60, large: 84 } as const;
