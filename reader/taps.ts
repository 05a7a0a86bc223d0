import type { BookView } from './book-view';
import { postEvent, postFailure } from './bridge';
import { canEnlargeImage, openImageViewer } from './image-viewer';
import { createLinkEvent } from './links';
import type { DisplayedSection } from './renderer';
import { convertToPagePoint, getVisibleBounds, hasSelection } from './selection';

/** The share of the width, at each side, in which a tap turns the page. In read-along the text itself is the control. */
const TURN_ZONE_RATIOS = { reading: 0.27, readAlong: 0.1 };

function turnPageToSide(view: BookView, isRightSide: boolean): void {
  void view.turnPage(isRightSide !== view.isRightToLeft);
}

/** Returns whether the tap at `pageX` turned the page. */
function handleTurnZoneTap(view: BookView, pageX: number): boolean {
  const zoneWidth = innerWidth * (view.isNarrating ? TURN_ZONE_RATIOS.readAlong : TURN_ZONE_RATIOS.reading);
  const isInTurnZone = !view.renderer.isScrolled && (pageX < zoneWidth || pageX > innerWidth - zoneWidth);
  if (isInTurnZone) turnPageToSide(view, pageX > zoneWidth);
  return isInTurnZone;
}

function handleContentTap(view: BookView, { section, marks }: DisplayedSection, event: MouseEvent): void {
  const { clientX, clientY } = event;
  const highlight = marks.findHighlightAtPoint(clientX, clientY);
  if (highlight) {
    const bounds = getVisibleBounds(section.document, highlight.rects);
    const { id, cfiRange } = highlight.mark;
    return postEvent({ type: 'highlightTapped', id, bounds, overlap: view.sections.findHighlightOverlap(cfiRange) });
  }
  if (handleTurnZoneTap(view, convertToPagePoint(section.document, clientX, clientY).x)) return;

  const image = (event.target as Element).closest('img');
  if (image && canEnlargeImage(image)) return openImageViewer(image);

  const offset = section.findOffsetAtPoint(clientX, clientY);
  postEvent({ type: 'pageTapped', cfi: offset === null ? null : section.createPointCfi(offset) });
}

export function listenForMarginTaps(view: BookView): void {
  document.addEventListener('click', ({ clientX }) => {
    if (!handleTurnZoneTap(view, clientX)) postEvent({ type: 'pageTapped', cfi: null });
  });
}

export function listenForSectionTaps(view: BookView, displayed: DisplayedSection): void {
  const { section } = displayed;
  let hadSelection = false;

  section.document.addEventListener('pointerdown', () => {
    hadSelection = view.sections.hasSelection();
    // Each section is a document with a selection of its own.
    view.sections.clearSelection(section);
  });
  section.document.addEventListener('click', (event) => {
    const link = (event.target as Element).closest('a[*|href], area[href]');
    if (link) event.preventDefault();
    // A tap that makes or dismisses a selection does nothing else.
    if (hadSelection || hasSelection(section.document)) return;
    if (!link) return handleContentTap(view, displayed, event);
    createLinkEvent(view.book, section, link).then((linkEvent) => linkEvent && postEvent(linkEvent), postFailure);
  });
}

/** For keyboards and page-turning remotes. */
export function listenForKeys(view: BookView, target: Document): void {
  target.addEventListener('keydown', (event) => {
    const { key, shiftKey } = event;
    if (shiftKey || !['ArrowLeft', 'ArrowRight', 'PageUp', 'PageDown'].includes(key)) return;
    event.preventDefault();
    if (key.startsWith('Arrow')) turnPageToSide(view, key === 'ArrowRight');
    else void view.turnPage(key === 'PageDown');
  });
}
