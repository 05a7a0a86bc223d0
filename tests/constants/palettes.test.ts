import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { getCoverTint } from '@/constants/cover-tint';
import { PALETTES } from '@/constants/palettes';

extend([a11yPlugin]);

const TEXT_TOKENS = ['primaryText', 'secondaryText', 'tertiaryText', 'accent', 'goldText', 'danger'] as const;
const COVER_COLORS = ['#000000', '#FFFFFF', '#FF0000', '#00FF00', '#0000FF', '#FFFF00', '#00FFFF'];

describe.each(Object.values(PALETTES))('the $name theme', (palette) => {
  const surfaces = [
    ...palette.backgroundGradient,
    ...palette.cardGradient,
    palette.elevatedFill,
    ...COVER_COLORS.map((color) => getCoverTint(color, palette)),
  ];

  test.each(TEXT_TOKENS)('%s has a contrast of 4.5 on every surface and cover tint', (token) => {
    expect(surfaces.filter((surface) => colord(palette[token]).contrast(surface) < 4.5)).toEqual([]);
  });
});
