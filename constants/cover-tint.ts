import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';

import type { Palette } from './palettes';

extend([lchPlugin]);

/** Keeps the hue of `coverColor` at the theme's lightness, so text has the same contrast on every cover's tint. */
export function getCoverTint(coverColor: string, { coverTint }: Palette): string {
  const { c: chroma, h: hue } = colord(coverColor).toLch();
  return colord({ l: coverTint.lightness, c: Math.min(chroma, coverTint.maxChroma), h: hue }).toHex();
}
