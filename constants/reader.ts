import type { PageStyle } from '@/domain/reader/reader-protocol';

import { SIZES, SPACING } from './layout';
import { type Palette, PALETTES } from './palettes';

export interface ReaderTheme {
  label: string;
  colors: PageStyle['colors'];
  /** Two hexadecimal digits, appended to a highlight's colour. */
  highlightAlpha: string;
  /** For the controls and sheets above the page. */
  palette: Palette;
}

const LIGHT_PAGE_COLORS = { link: PALETTES.light.accent, mark: 'rgba(27, 99, 64, 0.18)', image: 'transparent' };

export const READER_THEMES = {
  light: {
    label: 'Light',
    colors: { ...LIGHT_PAGE_COLORS, page: '#FFFDF8', text: '#1C1B1A' },
    highlightAlpha: 'B3',
    palette: PALETTES.light,
  },
  sepia: {
    label: 'Sepia',
    colors: { ...LIGHT_PAGE_COLORS, page: '#F4ECD8', text: '#3B2F20' },
    highlightAlpha: 'B3',
    palette: { ...PALETTES.light, primaryText: '#3B2F20' },
  },
  dark: {
    label: 'Dark',
    // Line drawings are often black on a transparent ground, so images get a light one.
    colors: {
      page: '#111412',
      text: '#D9DDD8',
      link: PALETTES.dark.accent,
      mark: 'rgba(88, 204, 137, 0.26)',
      image: '#D9DDD8',
    },
    highlightAlpha: '57',
    palette: PALETTES.dark,
  },
} satisfies Record<string, ReaderTheme>;

export const READER_FONT_FAMILIES = {
  Literata: { body: 'Literata, Georgia, serif', heading: 'Fraunces, Georgia, serif' },
  Inter: { body: 'Inter, sans-serif', heading: 'Inter, sans-serif' },
  Atkinson: { body: 'Atkinson, sans-serif', heading: 'Atkinson, sans-serif' },
  Original: null,
} satisfies Record<string, PageStyle['fontFamilies']>;

/** The bars keep their height while their controls are hidden, so the text is never covered and never reflows. */
export const READER_BAR_HEIGHTS = { header: SIZES.control, footer: 2 * SIZES.touchTarget + SPACING.sm } as const;
