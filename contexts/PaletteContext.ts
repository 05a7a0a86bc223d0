import { createContext, use } from 'react';

import { type Palette, PALETTES } from '@/constants/palettes';

/** A subtree with a theme of its own, such as the Reader, provides it again. */
export const PaletteContext = createContext<Palette>(PALETTES.light);

export function usePalette(): Palette {
  return use(PaletteContext);
}
