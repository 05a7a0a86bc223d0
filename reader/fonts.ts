import type { FontFile } from '@/domain/reader/reader-protocol';

import { decodeBase64 } from './bridge';

/** A face made from bytes is ready for the first layout. One made from a URL loads only if some text needs it. */
export function createFontFace({ family, descriptors, isPreloaded, base64 }: FontFile): FontFace {
  const source = isPreloaded ? decodeBase64(base64) : `url(data:font/woff2;base64,${base64})`;
  return new FontFace(family, source, descriptors);
}
