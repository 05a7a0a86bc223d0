import path from 'node:path';

import sharp from 'sharp';

import { LOGO_STONES, LOGO_VIEW_BOX_SIZE } from '@/constants/logo';
import { type Palette, PALETTES } from '@/constants/palettes';

import { REPOSITORY_ROOT } from '../stack/paths';
import { runScript } from '../stack/processes';

interface IconDesign {
  fileName: string;
  sizePx: number;
  /** The logo's share of the image width. */
  logoScale: number;
  palette: Palette;
  hasBackground?: boolean;
}

const MONOCHROME_PALETTE: Palette = { ...PALETTES.dark, accent: 'white', primaryText: 'white', goldFill: 'white' };

const ICON_DESIGNS: IconDesign[] = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.62, palette: PALETTES.dark, hasBackground: true },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.46, palette: PALETTES.dark },
  { fileName: 'monochrome-icon.png', sizePx: 1024, logoScale: 0.46, palette: MONOCHROME_PALETTE },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 0.9, palette: MONOCHROME_PALETTE },
  { fileName: 'splash-light.png', sizePx: 1024, logoScale: 0.62, palette: PALETTES.light },
  { fileName: 'splash-dark.png', sizePx: 1024, logoScale: 0.62, palette: PALETTES.dark },
];

function drawIcon({ sizePx, logoScale, palette, hasBackground }: IconDesign): string {
  const size = LOGO_VIEW_BOX_SIZE;
  const margin = (size * (1 - logoScale)) / 2;
  const stops = palette.backgroundGradient.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  const background = `<linearGradient id="background" x2="0" y2="1">${stops.join('')}</linearGradient>
    <rect width="${size}" height="${size}" fill="url(#background)"/>`;
  const stones = LOGO_STONES.map(
    ({ color, cx, cy, rx, ry, rotationDeg }) =>
      `<ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}" fill="${palette[color]}" transform="rotate(${rotationDeg} ${cx} ${cy})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">
    ${hasBackground ? background : ''}<g transform="translate(${margin} ${margin}) scale(${logoScale})">${stones.join('')}</g></svg>`;
}

runScript(async () => {
  for (const design of ICON_DESIGNS) {
    // The App Store refuses an icon with an alpha channel.
    const image = sharp(Buffer.from(drawIcon(design))).flatten(design.hasBackground ?? false);
    await image.toFile(path.join(REPOSITORY_ROOT, 'assets', design.fileName));
  }
});
