import type { CSSVariablesResolver } from '@mantine/core';

import { HIGHLIGHT_COLORS } from '@/constants/highlight-colors';
import { type Palette, PALETTES } from '@/constants/palettes';

import { SITE_SIZES } from './sizes';

type CssVariables = Record<`--${string}`, string>;

/** Turns `{ cardBorder }` into `--site-card-border`. A number is in pixels. */
function createSiteVariables(tokens: object): CssVariables {
  const entries = Object.entries(tokens)
    .filter(([, value]) => typeof value !== 'object')
    .map(([name, value]) => [
      `--site-${name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`,
      typeof value === 'number' ? `${value}px` : value,
    ]);
  return Object.fromEntries(entries);
}

/** The variables from which Mantine draws the variants of the theme colour `name`. */
function createColorVariables(name: string, color: string, contrastColor: string, tint: string): CssVariables {
  const prefix = `--mantine-color-${name}` as const;
  const hoverTint = `color-mix(in srgb, ${color} 16%, transparent)`;
  return {
    [`${prefix}-6`]: color,
    [`${prefix}-text`]: color,
    [`${prefix}-contrast`]: contrastColor,
    [`${prefix}-filled`]: color,
    [`${prefix}-filled-hover`]: `color-mix(in srgb, ${color} 88%, var(--site-primary-text))`,
    [`${prefix}-light`]: tint,
    [`${prefix}-light-hover`]: hoverTint,
    [`${prefix}-light-color`]: color,
    [`${prefix}-outline`]: color,
    [`${prefix}-outline-hover`]: tint,
  };
}

function createPaletteVariables(palette: Palette): CssVariables {
  const dangerTint = `color-mix(in srgb, ${palette.danger} 10%, transparent)`;
  return {
    ...createSiteVariables({
      ...palette,
      dangerTint,
      highlightFill: `color-mix(in srgb, ${HIGHLIGHT_COLORS.yellow} ${palette.name === 'light' ? 65 : 30}%, transparent)`,
      phoneFrame: palette.name === 'light' ? palette.primaryText : palette.controlFill,
      pageFill: palette.backgroundGradient[palette.name === 'light' ? 0 : 1],
      sidebarFill: palette.backgroundGradient[2],
      cardFill: `linear-gradient(135deg, ${palette.cardGradient.join(', ')})`,
    }),
    ...createColorVariables('accent', palette.accent, palette.onAccent, palette.accentTint),
    ...createColorVariables('danger', palette.danger, palette.onDanger, dangerTint),
    ...createColorVariables('gold', palette.goldText, palette.surfaceFill, palette.goldTint),
    ...createColorVariables('gray', palette.secondaryText, palette.surfaceFill, palette.controlFill),
    '--mantine-primary-color-contrast': palette.onAccent,
    '--mantine-color-body': palette.surfaceFill,
    '--mantine-color-text': palette.primaryText,
    '--mantine-color-bright': palette.primaryText,
    '--mantine-color-dimmed': palette.secondaryText,
    '--mantine-color-placeholder': palette.tertiaryText,
    '--mantine-color-anchor': palette.accent,
    '--mantine-color-error': palette.danger,
    '--mantine-color-default': palette.controlFill,
    '--mantine-color-default-hover': palette.inputBorder,
    '--mantine-color-default-color': palette.primaryText,
    '--mantine-color-default-border': palette.cardBorder,
    '--mantine-color-disabled': palette.controlFill,
    '--mantine-color-disabled-color': palette.tertiaryText,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: createSiteVariables({ ...SITE_SIZES, bookFont: 'Literata, serif' }),
  light: createPaletteVariables(PALETTES.light),
  dark: createPaletteVariables(PALETTES.dark),
});
