import { readFile } from 'node:fs/promises';
import path from 'node:path';

import MarkdownIt, { type Token } from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';

export interface Chapter {
  name: string;
  /** Starts with the chapter's `# ` heading. */
  markdown: string;
}

const parser = new MarkdownIt({ typographer: true, xhtmlOut: true }).use(footnotePlugin);
const { rules } = parser.renderer;
rules.footnote_ref = (tokens, index) => {
  const number = getFootnoteNumber(tokens[index]);
  return `<a epub:type="noteref" role="doc-noteref" href="#note-${number}"><sup>${number}</sup></a>`;
};
rules.footnote_open = (tokens, index) =>
  `<aside epub:type="footnote" role="doc-footnote" id="note-${getFootnoteNumber(tokens[index])}">\n`;
rules.footnote_close = () => '</aside>\n';
rules.footnote_anchor = () => '';
rules.footnote_block_open = () => '';
rules.footnote_block_close = () => '';

export const { escapeHtml } = parser.utils;

export async function readChapters(titleDirectory: string): Promise<Chapter[]> {
  const manuscript = await readFile(path.join(titleDirectory, 'manuscript.md'), 'utf8');
  return manuscript.split(/^(?=# )/m).map((markdown) => {
    const [heading = []] = extractSentences(markdown);
    return { name: heading.join(' '), markdown };
  });
}

/**
 * Returns the sentences of each heading, paragraph and list item as plain text, without footnotes.
 * A narrated manuscript has one sentence on each line, so no sentence segmenter is involved.
 */
export function extractSentences(markdown: string): string[][] {
  return findNarratedBlocks(parser.parse(markdown, {})).map((block) => splitLines(block).map(getPlainText));
}

export function renderXhtml(markdown: string): string {
  return parser.render(markdown);
}

/** Like `renderXhtml`, with each sentence of `extractSentences` in a span that a Media Overlay can reference. */
export function renderNarratedXhtml(markdown: string): string {
  const tokens = parser.parse(markdown, {});
  let sentenceIndex = 0;
  for (const block of findNarratedBlocks(tokens)) {
    const spans = splitLines(block).map((line) => {
      const xhtml = parser.renderer.renderInline(line, parser.options, {});
      return `<span id="${getSentenceId(sentenceIndex++)}">${xhtml}</span>`;
    });
    const htmlToken = new MarkdownIt.Token('html_inline', '', 0);
    htmlToken.content = spans.join(' ');
    block.children = [htmlToken];
  }
  return parser.renderer.render(tokens, parser.options, {});
}

export function getSentenceId(sentenceIndex: number): string {
  return `s${sentenceIndex + 1}`;
}

function findNarratedBlocks(tokens: Token[]): Token[] {
  const footnotesIndex = tokens.findIndex((token) => token.type === 'footnote_block_open');
  const bodyTokens = footnotesIndex === -1 ? tokens : tokens.slice(0, footnotesIndex);
  return bodyTokens.filter((token) => token.type === 'inline');
}

function splitLines(block: Token): Token[][] {
  const lines: Token[][] = [[]];
  for (const token of block.children ?? []) {
    if (token.type === 'softbreak') lines.push([]);
    else lines.at(-1)?.push(token);
  }
  return lines;
}

function getPlainText(tokens: Token[]): string {
  return tokens.map((token) => token.content).join('');
}

function getFootnoteNumber(token: Token | undefined): number {
  return Number(token?.meta?.id) + 1;
}
