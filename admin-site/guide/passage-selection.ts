import type { SectionText } from '@/domain/guide/guide-draft';

export interface PickerSentence {
  /** Its index in the section. */
  index: number;
  paragraphIndex: number;
  /** Includes the white space that follows it. */
  text: string;
}

/** Indexes of sentences. `focusIndex` is the end that the arrow keys move, and can be the smaller one. */
export interface SentenceRange {
  anchorIndex: number;
  focusIndex: number;
}

export function listSentences({ paragraphs }: SectionText): PickerSentence[] {
  return paragraphs
    .flatMap(({ text, sentences }, paragraphIndex) =>
      sentences.map(({ startOffset }, index) => ({
        paragraphIndex,
        text: text.slice(index === 0 ? 0 : startOffset, sentences[index + 1]?.startOffset),
      })),
    )
    .map((sentence, index) => ({ ...sentence, index }));
}

export function isInRange({ anchorIndex, focusIndex }: SentenceRange, index: number): boolean {
  return index >= Math.min(anchorIndex, focusIndex) && index <= Math.max(anchorIndex, focusIndex);
}

export function joinSentences(sentences: readonly PickerSentence[]): string {
  return sentences
    .map(({ text }) => text)
    .join('')
    .trim();
}

/** Returns the sentences that `passage` overlaps, or null when no paragraph holds it. */
export function findSentenceRange(sentences: readonly PickerSentence[], passage: string): SentenceRange | null {
  const startOffset = sentences
    .map(({ text }) => text)
    .join('')
    .indexOf(passage);
  if (passage === '' || startOffset < 0) return null;

  function findIndex(offset: number): number {
    let endOffset = 0;
    return sentences.findIndex(({ text }) => (endOffset += text.length) > offset);
  }
  return { anchorIndex: findIndex(startOffset), focusIndex: findIndex(startOffset + passage.length - 1) };
}

/** Returns the index of the sentence that `key` moves to from `index`, or undefined for any other key. */
export function findKeyTarget(sentences: readonly PickerSentence[], index: number, key: string): number | undefined {
  const paragraphIndex = sentences[index]?.paragraphIndex ?? -1;
  const previousParagraphIndex = sentences.findLast((other) => other.paragraphIndex < paragraphIndex)?.paragraphIndex;
  const indexByKey: Record<string, number | undefined> = {
    ArrowLeft: Math.max(index - 1, 0),
    ArrowUp: Math.max(index - 1, 0),
    ArrowRight: Math.min(index + 1, sentences.length - 1),
    ArrowDown: Math.min(index + 1, sentences.length - 1),
    PageUp: sentences.find((other) => other.paragraphIndex === previousParagraphIndex)?.index,
    PageDown: sentences.find((other) => other.paragraphIndex > paragraphIndex)?.index,
    Home: 0,
    End: sentences.length - 1,
  };
  return indexByKey[key];
}

/** Returns the text that is selected inside `container`, extended to whole words, or an empty string. */
export function readSelectedText(container: Element | null): string {
  const selection = document.getSelection();
  const range = selection && !selection.isCollapsed ? selection.getRangeAt(0) : null;
  if (!selection || !range || !container?.contains(range.commonAncestorContainer)) return '';

  const { startContainer, startOffset, endContainer, endOffset } = range;
  const before = startContainer.nodeValue?.slice(0, startOffset).match(/[\p{L}\p{N}]+$/u)?.[0] ?? '';
  const after = endContainer.nodeValue?.slice(endOffset).match(/^[\p{L}\p{N}]+/u)?.[0] ?? '';
  const text = selection.toString();
  const startsInWord = /^[\p{L}\p{N}]/u.test(text);
  const endsInWord = /[\p{L}\p{N}]$/u.test(text);
  return `${startsInWord ? before : ''}${text}${endsInWord ? after : ''}`.trim();
}
