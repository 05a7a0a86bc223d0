export type ThemeName = 'light' | 'dark';

export interface Palette {
  name: ThemeName;
  backgroundGradient: readonly [string, string, string];
  backgroundCircle: string;
  /** The CIE LCh lightness and greatest chroma with which a cover's colour tints the top of a screen. */
  coverTint: { lightness: number; maxChroma: number };
  cardGradient: readonly [string, string];
  cardBorder: string;
  /** The lighter top and left edges of a card. */
  cardHighlightBorder: string;
  cardShadow: string;
  /** Inputs, sheets and dialogs. */
  surfaceFill: string;
  /** Stronger than `cardBorder`, because an input on a sheet has the sheet's own fill. */
  inputBorder: string;
  /** Chips, tracks and secondary buttons. Use only `primaryText` and `secondaryText` on it. */
  controlFill: string;
  /** The mini player, toasts and floating menus. */
  elevatedFill: string;
  elevatedShadow: string;
  backdrop: string;
  primaryText: string;
  secondaryText: string;
  tertiaryText: string;
  accent: string;
  accentTint: string;
  onAccent: string;
  goldText: string;
  goldFill: string;
  goldTint: string;
  onGold: string;
  /** A stone that a habit's cairn has gained, which must differ from `accent` in lightness. */
  gainedStone: string;
  danger: string;
  onDanger: string;
}

/** The tokens that text and icons may use. */
export type ForegroundColor =
  | 'primaryText'
  | 'secondaryText'
  | 'tertiaryText'
  | 'accent'
  | 'onAccent'
  | 'goldText'
  | 'onGold'
  | 'danger'
  | 'onDanger';

export const PALETTES: Record<ThemeName, Palette> = {
  dark: {
    name: 'dark',
    backgroundGradient: ['#16301F', '#0D1D14', '#07100A'],
    backgroundCircle: 'rgba(71, 200, 112, 0.05)',
    coverTint: { lightness: 22, maxChroma: 30 },
    cardGradient: ['#1D2C22', '#131E17'],
    cardBorder: 'rgba(255, 255, 255, 0.08)',
    cardHighlightBorder: 'rgba(88, 204, 137, 0.18)',
    cardShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
    surfaceFill: '#1D2C22',
    inputBorder: 'rgba(220, 255, 235, 0.22)',
    controlFill: 'rgba(220, 255, 235, 0.11)',
    elevatedFill: '#26392E',
    elevatedShadow: '0 8px 24px rgba(0, 0, 0, 0.45)',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    primaryText: '#F0F7F2',
    secondaryText: '#A9C6B4',
    tertiaryText: '#8AA796',
    accent: '#58CC89',
    accentTint: 'rgba(88, 204, 137, 0.14)',
    onAccent: '#042010',
    goldText: '#E9B949',
    goldFill: '#E9B949',
    goldTint: 'rgba(233, 185, 73, 0.14)',
    onGold: '#1A1408',
    gainedStone: '#F0F7F2',
    danger: '#F58080',
    onDanger: '#2A0808',
  },
  light: {
    name: 'light',
    backgroundGradient: ['#F8F4EA', '#F3EDDF', '#EFE7D6'],
    backgroundCircle: 'rgba(184, 173, 150, 0.09)',
    coverTint: { lightness: 89.5, maxChroma: 18 },
    cardGradient: ['#FFFDF8', '#FAF6EC'],
    cardBorder: 'rgba(40, 37, 32, 0.12)',
    cardHighlightBorder: 'rgba(255, 255, 255, 0.9)',
    cardShadow: '0 3px 10px rgba(70, 52, 20, 0.09)',
    surfaceFill: '#FFFDF8',
    inputBorder: 'rgba(40, 37, 32, 0.26)',
    controlFill: 'rgba(70, 52, 20, 0.1)',
    elevatedFill: '#FFFFFF',
    elevatedShadow: '0 8px 24px rgba(70, 52, 20, 0.2)',
    backdrop: 'rgba(28, 27, 26, 0.4)',
    primaryText: '#1C1B1A',
    secondaryText: '#55534D',
    tertiaryText: '#66625A',
    accent: '#1B6340',
    accentTint: 'rgba(27, 99, 64, 0.1)',
    onAccent: '#FFFFFF',
    goldText: '#7A5710',
    goldFill: '#E9B949',
    goldTint: 'rgba(233, 185, 73, 0.22)',
    onGold: '#1A1408',
    gainedStone: '#3FA56E',
    danger: '#A83232',
    onDanger: '#FFFFFF',
  },
};

/** Colours of a book cover, which are the same in both themes. */
export const COVER_COLORS = {
  spine: 'rgba(0, 0, 0, 0.2)',
  shadow: '0 4px 10px rgba(0, 0, 0, 0.25)',
  /** For an item whose own colour the device does not know. */
  fallbackFill: '#1B6340',
  labelFill: '#FFFDF8',
  labelText: '#1C1B1A',
} as const;

/** Surfaces with their matching foreground: green for action, gold for streaks and anything paid. */
export const TONE_COLORS = {
  accent: { background: 'accentTint', foreground: 'accent' },
  gold: { background: 'goldTint', foreground: 'goldText' },
  neutral: { background: 'controlFill', foreground: 'secondaryText' },
  solid: { background: 'accent', foreground: 'onAccent' },
} as const;
export type Tone = keyof typeof TONE_COLORS;
