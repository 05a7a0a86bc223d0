import type { PageHighlight } from '@/domain/reader/reader-protocol';

import type { Section } from './section';

const NOTE_INDICATOR_PX = 7;

/** Each kind is replaced as a whole, without redrawing the others. */
type MarkKind = 'highlight' | 'passage' | 'sentence';

interface DrawnMark {
  mark: PageHighlight;
  rects: DOMRect[];
  element: HTMLElement;
}

function createBox({ x, y, width, height }: DOMRect, background: string, borderRadius: string): HTMLElement {
  const box = document.createElement('div');
  const frame = { left: `${x}px`, top: `${y}px`, width: `${width}px`, height: `${height}px` };
  Object.assign(box.style, { position: 'absolute', ...frame, background, borderRadius });
  return box;
}

function createNoteIndicator({ right, top }: DOMRect): HTMLElement {
  const radius = NOTE_INDICATOR_PX / 2;
  return createBox(new DOMRect(right - radius, top - radius, 2 * radius, 2 * radius), 'var(--link-color)', '50%');
}

/** Coloured boxes behind the text of one section. The book's own DOM is never changed, so CFIs stay valid. */
export class MarkLayer {
  readonly element = document.createElement('div');
  private readonly drawnMarksByKind = new Map<MarkKind, DrawnMark[]>();

  constructor(private readonly section: Section) {
    Object.assign(this.element.style, { position: 'absolute', zIndex: -1, pointerEvents: 'none' });
  }

  setMarks(kind: MarkKind, marks: readonly PageHighlight[]): void {
    // Every mark is measured before the layer changes, so that layout runs once.
    const drawnMarks = marks.map((mark) => this.createDrawnMark(kind, mark));
    for (const { element } of this.drawnMarksByKind.get(kind) ?? []) element.remove();
    this.element.append(...drawnMarks.map(({ element }) => element));
    this.drawnMarksByKind.set(kind, drawnMarks);
  }

  /** Marks one range in the theme's own colour. Null removes the mark. */
  setMarkedRange(kind: MarkKind, cfiRange: string | null): void {
    this.setMarks(kind, cfiRange === null ? [] : [{ id: kind, cfiRange, fill: 'var(--mark-color)', hasNote: false }]);
  }

  /** Measures every mark again, after the text has reflowed. */
  drawMarks(): void {
    for (const [kind, drawnMarks] of this.drawnMarksByKind) {
      const marks = drawnMarks.map(({ mark }) => mark);
      this.setMarks(kind, marks);
    }
  }

  findHighlightAtPoint(x: number, y: number): DrawnMark | undefined {
    return this.drawnMarksByKind
      .get('highlight')
      ?.findLast(({ rects }) =>
        rects.some((rect) => x >= rect.left && x <= rect.right && y >= rect.top && y <= rect.bottom),
      );
  }

  private createDrawnMark(kind: MarkKind, mark: PageHighlight): DrawnMark {
    const range = this.section.resolveCfi(mark.cfiRange);
    // The rectangles of a whole range would include the boxes of the paragraphs inside it.
    const textRanges = range ? [...this.section.iterateTextRanges(this.section.getOffsets(range))] : [];
    const rects = textRanges.flatMap((textRange) => [...textRange.getClientRects()]).filter(({ width }) => width > 0);

    const element = document.createElement('div');
    element.dataset.mark = kind;
    element.append(...rects.map((rect) => createBox(rect, mark.fill, '2px')));
    const lastRect = rects.at(-1);
    if (mark.hasNote && lastRect) element.append(createNoteIndicator(lastRect));
    return { mark, rects, element };
  }
}
