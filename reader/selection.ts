import type { HighlightOverlap, TextSelection, VerticalBounds } from '@/domain/reader/reader-protocol';

import { postEvent } from './bridge';
import { joinParagraphs } from './plain-text';
import type { Section } from './section';

/** The menu opens once the selection has been unchanged for this long. */
const SELECTION_DEBOUNCE_MS = 200;
/** Longer than the system's own long press, which selects a word for a finger but not for a mouse or a trackpad. */
const LONG_PRESS_MS = 550;
export const MAX_PRESS_DISTANCE_PX = 8;

/** Converts a point of a section's document to the page's viewport. */
export function convertToPagePoint({ defaultView }: Document, x: number, y: number): DOMPoint {
  const frame = defaultView?.frameElement?.getBoundingClientRect() ?? new DOMRect();
  return new DOMPoint(frame.x + x, frame.y + y);
}

/** Returns the extent of those of a section's `rects` that are on the visible page. */
export function getVisibleBounds(document: Document, rects: readonly DOMRect[]): VerticalBounds {
  const visibleRects = rects
    .map(({ x, y, width, height }) => {
      const origin = convertToPagePoint(document, x, y);
      return new DOMRect(origin.x, origin.y, width, height);
    })
    .filter(({ left, right, top, bottom }) => right > 0 && left < innerWidth && bottom > 0 && top < innerHeight);
  return {
    top: Math.min(innerHeight, ...visibleRects.map(({ top }) => top)),
    bottom: Math.max(0, ...visibleRects.map(({ bottom }) => bottom)),
  };
}

export function hasSelection(document: Document): boolean {
  return document.getSelection()?.isCollapsed === false;
}

function readSelection(section: Section): TextSelection | null {
  const selection = section.document.getSelection();
  const text = joinParagraphs(selection?.toString().split('\n') ?? []);
  if (!selection || text === '') return null;

  const range = selection.getRangeAt(0);
  const offsets = section.getOffsets(range);
  const startOffset = section.skipWhiteSpace(offsets.startOffset);
  const endOffset = startOffset + section.text.slice(startOffset, offsets.endOffset).trimEnd().length;
  return {
    text,
    cfiRange: section.createRangeCfi({ startOffset, endOffset }),
    offset: section.entry.startOffset + startOffset,
    bounds: getVisibleBounds(section.document, [...range.getClientRects()]),
  };
}

function selectWordAtPoint(section: Section, x: number, y: number): void {
  const { document } = section;
  const caret = document.caretRangeFromPoint(x, y);
  const selection = document.getSelection();
  if (!caret || !selection?.isCollapsed || section.findOffsetAtPoint(x, y) === null) return;
  selection.collapse(caret.startContainer, caret.startOffset);
  selection.modify('move', 'forward', 'word');
  selection.modify('extend', 'backward', 'word');
}

function listenForLongPress(section: Section): void {
  const { document } = section;
  document.addEventListener('pointerdown', (press) => {
    const timer = setTimeout(() => selectWordAtPoint(section, press.clientX, press.clientY), LONG_PRESS_MS);
    const controller = new AbortController();
    const { signal } = controller;
    signal.addEventListener('abort', () => clearTimeout(timer));

    function handlePointerMove({ screenX, screenY }: PointerEvent): void {
      if (Math.hypot(screenX - press.screenX, screenY - press.screenY) > MAX_PRESS_DISTANCE_PX) controller.abort();
    }
    document.addEventListener('pointermove', handlePointerMove, { signal });
    document.addEventListener('pointerup', () => controller.abort(), { signal });
    document.addEventListener('pointercancel', () => controller.abort(), { signal });
  });
}

/** Reports the selected text after `SELECTION_DEBOUNCE_MS`, and reports none while it changes. */
export function listenForSelection(
  section: Section,
  findOverlap: (cfiRange: string) => HighlightOverlap | undefined,
): void {
  let timer: number | undefined;
  let reportedSelection: TextSelection | null = null;

  function reportSelection(selection: TextSelection | null): void {
    if (selection !== reportedSelection) {
      postEvent({
        type: 'selectionChanged',
        selection: selection && { ...selection, overlap: findOverlap(selection.cfiRange) },
      });
    }
    reportedSelection = selection;
  }

  listenForLongPress(section);
  section.document.addEventListener('selectionchange', () => {
    reportSelection(null);
    clearTimeout(timer);
    timer = window.setTimeout(() => reportSelection(readSelection(section)), SELECTION_DEBOUNCE_MS);
  });
}
