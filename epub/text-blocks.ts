import { Element, type Node } from '@xmldom/xmldom';

import { isTextNode } from './dom-node';
import { findIndexAtOffset } from './offset-search';
import type { TextIndex } from './text-index';
import { findChildren, getAttributeTokens, getElementText, getSemanticTypes } from './xml';

const BLOCK_TAG_PATTERN =
  /^(address|article|aside|blockquote|body|caption|center|d[dlt]|div|figcaption|figure|footer|h[1-6r]|header|hgroup|li|main|nav|[ou]l|p|pre|section|table|tr)$/;
const WORD_SEPARATOR_TAG_PATTERN = /^(br|td|th)$/;
const NON_PROSE_TAG_PATTERN = /^(annotation|annotation-xml|rp|rt|script|style|svg|template)$/;
const HEADING_TAG_PATTERN = /^(h[1-6]|hgroup)$/;
const NON_PROSE_TYPES = ['noteref', 'backlink', 'pagebreak'];
const NOTE_TYPE_PATTERN = /^(foot|end|rear)notes?$/;
const BRACKETED_NOTE_LABEL_PATTERN = /^(\[\w{1,4}\]|[*†‡]+)$/;

interface BlockRole {
  isHeading: boolean;
  isNote: boolean;
}

/** The prose between two block boundaries, with its whitespace unchanged. */
export interface TextBlock extends BlockRole {
  text: string;
  /** Where each text node starts in `text` and in the section. */
  runs: { startOffset: number; sectionOffset: number }[];
}

/** EPUB 2 has no semantics for note references; they are links in superscript or in brackets. */
export function isUntypedNoteReference(element: Element): boolean {
  if (element.localName !== 'a' || !element.getAttribute('href')?.includes('#')) return false;
  const label = getElementText(element);
  return (
    element.parentNode?.localName === 'sup' ||
    label === getElementText(findChildren(element, 'sup')[0]) ||
    BRACKETED_NOTE_LABEL_PATTERN.test(label)
  );
}

export function isBlockElement(element: Element): boolean {
  return BLOCK_TAG_PATTERN.test(element.localName ?? '');
}

/** True for a note, and for a list of notes. */
export function isNoteElement(element: Element): boolean {
  return getSemanticTypes(element).some((type) => NOTE_TYPE_PATTERN.test(type));
}

function isProse(element: Element): boolean {
  return !(
    NON_PROSE_TAG_PATTERN.test(element.localName ?? '') ||
    element.hasAttribute('hidden') ||
    getSemanticTypes(element).some((type) => NON_PROSE_TYPES.includes(type)) ||
    getAttributeTokens(element, 'class').includes('pagenum') ||
    isUntypedNoteReference(element)
  );
}

function getBlockRole(element: Element, parentRole: BlockRole): BlockRole {
  return {
    isHeading: parentRole.isHeading || HEADING_TAG_PATTERN.test(element.localName ?? ''),
    isNote: parentRole.isNote || isNoteElement(element),
  };
}

/** Lists the non-blank blocks under `root`, without note references, page numbers, ruby annotations or scripts. */
export function extractTextBlocks(root: Element, textIndex: TextIndex<Node>): TextBlock[] {
  let block: TextBlock = { isHeading: false, isNote: false, text: '', runs: [] };
  const blocks = [block];

  function startBlock({ isHeading, isNote }: BlockRole): void {
    block = { isHeading, isNote, text: '', runs: [] };
    blocks.push(block);
  }

  function visitElement(element: Element): void {
    const parentRole: BlockRole = block;
    const isBlock = isBlockElement(element);
    if (isBlock) startBlock(getBlockRole(element, parentRole));
    if (WORD_SEPARATOR_TAG_PATTERN.test(element.localName ?? '')) block.text += ' ';

    for (const child of element.childNodes) {
      if (isTextNode(child)) {
        block.runs.push({ startOffset: block.text.length, sectionOffset: textIndex.getNodeRange(child).startOffset });
        block.text += child.nodeValue;
      } else if (child instanceof Element && isProse(child)) {
        visitElement(child);
      }
    }
    if (isBlock) startBlock(parentRole);
  }

  visitElement(root);
  return blocks.filter(({ text }) => text.trim() !== '');
}

/** Converts the index of a non-whitespace character of `block.text` to a character offset in the section. */
export function getSectionOffset({ runs }: TextBlock, textOffset: number): number {
  const run = runs[findIndexAtOffset(runs, textOffset)];
  if (!run) throw new Error('block has no text runs');
  return run.sectionOffset + textOffset - run.startOffset;
}
