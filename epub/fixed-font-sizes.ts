import { type Element, NAMESPACE } from '@xmldom/xmldom';

import { findElements } from './xml';

const FIXED_LENGTH = String.raw`[\d.]+\s*(?:px|pt|pc|in|cm|mm)`;
const FIXED_DECLARATION_PATTERN = new RegExp(
  String.raw`(?<![\w-])(?:font-size|line-height)\s*:\s*(?:${FIXED_LENGTH}|medium)\b[^;}]*;?`,
  'gi',
);
const SHORTHAND_SIZE_PATTERN = new RegExp(
  String.raw`(?<![\w-])(font\s*:[^;}]{0,60}?)${FIXED_LENGTH}(?:\s*/\s*[\w.%]+)?`,
  'gi',
);
/** `small` and `large` are fixed sizes, unlike `smaller` and `larger`. */
const SIZE_KEYWORD_PATTERN = /(?<![\w-])font-size\s*:\s*(?:x+-)?(small|larg)e?\b/gi;

/** Removes the sizes in `css` that do not follow the Reader's text size. Relative sizes, such as a drop cap's, stay. */
export function removeFixedCssSizes(css: string): string {
  return css
    .replace(FIXED_DECLARATION_PATTERN, '')
    .replace(SHORTHAND_SIZE_PATTERN, (_match, prefix: string) => `${prefix}1em`)
    .replace(SIZE_KEYWORD_PATTERN, 'font-size: $1er');
}

/** Changes only attributes and style sheets, so every CFI stays the same. Text in an SVG scales with its image. */
export function removeFixedFontSizes(root: Element): void {
  for (const element of findElements(root, '*').filter(({ namespaceURI }) => namespaceURI === NAMESPACE.HTML)) {
    const inlineStyle = element.getAttribute('style');
    if (inlineStyle) element.setAttribute('style', removeFixedCssSizes(inlineStyle));
    if (element.localName === 'font') element.removeAttribute('size');
    if (element.localName === 'style' && element.parentNode?.localName === 'head') {
      element.textContent = removeFixedCssSizes(element.textContent ?? '');
    }
  }
}
