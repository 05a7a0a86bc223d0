import {
  colorsTuple,
  createTheme,
  defaultVariantColorsResolver,
  type MantineColorsTuple,
  rem,
  type VariantColorsResolver,
} from '@mantine/core';

import { RADII, SPACING } from '@/constants/layout';
import { PALETTES } from '@/constants/palettes';
import { TEXT_VARIANTS } from '@/constants/typography';

import classes from './components.module.css';

const { light, dark } = PALETTES;

/** Mantine takes surfaces, borders and text from fixed indexes of `gray` in the light theme and of `dark` in the dark. */
const GRAY_SHADES: MantineColorsTuple = [
  light.backgroundGradient[0],
  light.backgroundGradient[1],
  light.controlFill,
  light.cardBorder,
  light.inputBorder,
  light.tertiaryText,
  light.secondaryText,
  light.secondaryText,
  light.primaryText,
  light.primaryText,
];
const DARK_SHADES: MantineColorsTuple = [
  dark.primaryText,
  dark.secondaryText,
  dark.secondaryText,
  dark.tertiaryText,
  dark.controlFill,
  dark.elevatedFill,
  dark.surfaceFill,
  dark.cardGradient[1],
  dark.backgroundGradient[1],
  dark.backgroundGradient[2],
];

const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  if (input.variant === 'default') return { ...colors, border: 'none' };
  if (input.variant !== 'filled') return colors;
  return { ...colors, color: `var(--mantine-color-${input.color ?? 'accent'}-contrast)` };
};

function createHeadingSize(variant: { fontSize: number; lineHeight: number }): Record<string, string> {
  return { fontSize: rem(variant.fontSize), lineHeight: rem(variant.lineHeight) };
}

/** A component's `color` is "accent", "danger", "gold" or "gray". */
export const theme = createTheme({
  primaryColor: 'accent',
  colors: {
    accent: colorsTuple(light.accent),
    danger: colorsTuple(light.danger),
    gold: colorsTuple(light.goldText),
    gray: GRAY_SHADES,
    dark: DARK_SHADES,
  },
  black: light.primaryText,
  variantColorResolver: resolveVariantColors,
  respectReducedMotion: true,
  cursorType: 'pointer',
  fontFamily: 'Inter, sans-serif',
  fontSizes: { xs: rem(12), sm: rem(13), md: rem(14), lg: rem(16), xl: rem(19) },
  headings: {
    fontFamily: 'Fraunces, serif',
    fontWeight: '600',
    sizes: {
      h1: createHeadingSize(TEXT_VARIANTS.largeTitle),
      h2: createHeadingSize(TEXT_VARIANTS.title),
      h3: createHeadingSize(TEXT_VARIANTS.smallTitle),
      h4: createHeadingSize(TEXT_VARIANTS.coverTitle),
    },
  },
  spacing: { xs: rem(SPACING.sm), sm: rem(SPACING.md), md: rem(SPACING.lg), lg: rem(SPACING.xl), xl: rem(SPACING.xxl) },
  radius: { sm: rem(RADII.badge), md: rem(RADII.small), lg: rem(RADII.card), xl: rem(RADII.round) },
  defaultRadius: 'md',
  components: {
    Alert: { classNames: { message: classes.alertMessage } },
    Badge: { defaultProps: { variant: 'light', radius: 'sm' }, classNames: { root: classes.badge } },
    Card: { defaultProps: { radius: 'lg', padding: 'lg' }, classNames: { root: classes.card } },
    Checkbox: { defaultProps: { radius: 6 }, classNames: { input: classes.checkbox, icon: classes.checkboxIcon } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
      classNames: { label: classes.inputLabel },
    },
    Input: { classNames: { input: classes.input } },
    Menu: { defaultProps: { shadow: 'md', withInitialFocusPlaceholder: false } },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 'xl', closeButtonProps: { 'aria-label': 'Close' } },
      classNames: { title: classes.dialogTitle, overlay: classes.backdrop },
    },
    Notification: { defaultProps: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } } },
    Pill: { classNames: { root: classes.pill } },
    SegmentedControl: { defaultProps: { color: 'accent' }, classNames: { label: classes.segmentLabel } },
    Radio: { classNames: { radio: classes.checkbox } },
    Table: { classNames: { th: classes.label } },
    Tabs: { classNames: { tab: classes.tab } },
  },
});
