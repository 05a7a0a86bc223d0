import { z } from 'zod';

import { clampNumber } from '@/domain/common/math';

export interface SettingRange {
  minimum: number;
  maximum: number;
  step: number;
}

export const FONT_SIZE_RANGE: SettingRange = { minimum: 12, maximum: 32, step: 1 };
export const LINE_SPACING_RANGE: SettingRange = { minimum: 1, maximum: 2, step: 0.1 };

export const READER_THEME_NAMES = ['light', 'sepia', 'dark'] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

/** `Original` keeps the publisher's fonts. */
export const READER_FONT_NAMES = ['Literata', 'Inter', 'Atkinson', 'Original'] as const;
export type ReaderFontName = (typeof READER_FONT_NAMES)[number];

export const readerSettingsSchema = z.object({
  /** Null follows the app's theme. */
  themeName: z.enum(READER_THEME_NAMES).nullable(),
  fontName: z.enum(READER_FONT_NAMES),
  fontSizePt: z.number().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum),
  lineSpacing: z.number().min(LINE_SPACING_RANGE.minimum).max(LINE_SPACING_RANGE.maximum),
  mode: z.enum(['pages', 'scroll']),
});
export type ReaderSettings = z.infer<typeof readerSettingsSchema>;

export const DEFAULT_READER_SETTINGS: ReaderSettings = {
  themeName: null,
  fontName: 'Literata',
  fontSizePt: 18,
  lineSpacing: 1.6,
  mode: 'pages',
};

/** Returns the step of `range` that is nearest to `value`, without floating-point residue. */
export function snapToRange(value: number, { minimum, maximum, step }: SettingRange): number {
  const stepsPerUnit = 1 / step;
  return clampNumber(Math.round(value * stepsPerUnit) / stepsPerUnit, minimum, maximum);
}
