import type { PageStyle } from '@/domain/reader/reader-protocol';

import { NOTE_REFERENCE_SELECTOR } from './links';

const HEADINGS = 'h1, h2, h3, h4, h5, h6';
const TEXT_BLOCKS = 'p, li, dd, dt, blockquote, div';
/** A page cannot scroll sideways, so a table of four or more columns is shrunk to fit. */
const WIDE_TABLE_CELLS = 'table:has(tr > :nth-child(4)) :is(td, th)';
/** Elements whose meaning depends on their own font. */
const FIXED_FONT_ELEMENTS = 'pre, pre *, code, code *, kbd, samp, math, math *, svg *';

/**
 * Every section continues one column, so vertical Japanese and Chinese become horizontal and lose the side margins that
 * separated their blocks. `SectionFrame` sets `--view-height`.
 */
const SCROLL_CSS = `
    html, body, body * { writing-mode: horizontal-tb !important; }
    html, body { width: auto !important; height: auto !important; }
    html, body { min-height: 0 !important; max-height: none !important; }
    html { max-width: none !important; margin: 0 !important; padding: 12px 6.8% !important; }
    body { max-width: 700px !important; margin: auto !important; }
    body :is(:lang(ja), :lang(zh)) { margin-inline: 0 !important; }
    body::after { content: "· · ·"; display: block; padding-block: 2em; text-align: center; }
    img, svg, video { max-width: 100%; max-height: var(--view-height) !important; object-fit: contain !important; }`;

function buildFontCss({ body, heading }: NonNullable<PageStyle['fontFamilies']>): string {
  return `
    body, body :where(:not(${FIXED_FONT_ELEMENTS})) {
      font-family: ${body} !important;
      -webkit-hyphens: manual !important;
      hyphens: manual !important;
    }
    body :is(${HEADINGS}), body :is(${HEADINGS}) * { font-family: ${heading} !important; }`;
}

/** Builds the style sheet that is appended to each section. */
export function buildBookCss({ fontFamilies, fontSizePt, lineSpacing, isScrolled, colors }: PageStyle): string {
  // An important declaration in a layer beats the publisher's important declarations, whatever their specificity.
  return `@layer reader {
    html {
      color: ${colors.text} !important;
      font-size: ${fontSizePt}px !important;
      -webkit-text-size-adjust: none;
      -webkit-tap-highlight-color: transparent;
      touch-action: manipulation;
      overflow-wrap: break-word;
    }
    html, body { background: none !important; color-scheme: normal !important; }
    body, body :where(:not(svg, svg *)) { color: inherit !important; background-color: transparent !important; }
    body, ${TEXT_BLOCKS} { font-size: 1em !important; line-height: ${lineSpacing} !important; }
    ${HEADINGS} { line-height: 1.25 !important; }
    sup, sub, ${NOTE_REFERENCE_SELECTOR} { line-height: 0 !important; }
    a[href] { color: ${colors.link} !important; -webkit-touch-callout: none; }
    ${NOTE_REFERENCE_SELECTOR} {
      position: relative;
      margin: -14px -10px;
      padding: 14px 10px;
      text-decoration: none;
      -webkit-user-select: none;
      user-select: none;
    }
    body :is(img, svg) { background-color: ${colors.image} !important; filter: none !important; }
    pre { white-space: pre-wrap !important; }
    table { max-width: 100% !important; }
    ${WIDE_TABLE_CELLS} { padding-inline: 0.2em !important; font-size: 0.65rem !important; overflow-wrap: anywhere; }
    ::selection { background-color: ${colors.mark}; }
    ${fontFamilies ? buildFontCss(fontFamilies) : ''}
    ${isScrolled ? SCROLL_CSS : ''}
  }`;
}
