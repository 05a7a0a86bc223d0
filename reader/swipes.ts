import type { BookView } from './book-view';
import { isImageViewerOpen } from './image-viewer';
import { hasSelection, MAX_PRESS_DISTANCE_PX } from './selection';

/** How far a gesture that starts at the end of the book pulls past it to count as a page turn. */
const OVERSCROLL_DISTANCE_PX = 48;
/** Wheel events closer together than this belong to one gesture. */
const WHEEL_GESTURE_GAP_MS = 150;

function listenForWheel(view: BookView, target: Document): void {
  let gesture = { isAtBookEnd: false, distancePx: 0 };
  let lastEventMs = -Infinity;
  target.addEventListener('wheel', ({ deltaY, timeStamp }) => {
    if (!view.renderer.isScrolled || isImageViewerOpen()) return;
    if (timeStamp - lastEventMs > WHEEL_GESTURE_GAP_MS) {
      gesture = { isAtBookEnd: view.renderer.isAtBookEnd(), distancePx: 0 };
    }
    lastEventMs = timeStamp;
    gesture.distancePx += deltaY;
    if (!gesture.isAtBookEnd || gesture.distancePx <= OVERSCROLL_DISTANCE_PX) return;
    gesture.isAtBookEnd = false;
    void view.turnPage(true);
  });
}

/** The renderer moves the text under the finger. This adds a pull past the book's end, and keeps taps away from it. */
export function listenForSwipes(view: BookView, target: Document): void {
  let swipe: { start: Touch; isAtBookEnd: boolean; isDrag: boolean } | undefined;

  function handleTouchStart({ changedTouches: [start] }: TouchEvent): void {
    const isOnBook = start && !isImageViewerOpen();
    swipe = isOnBook ? { start, isAtBookEnd: view.renderer.isAtBookEnd(), isDrag: false } : undefined;
  }

  function getScrollDelta({ changedTouches: [touch] }: TouchEvent): [deltaX: number, deltaY: number] {
    return swipe && touch ? [swipe.start.screenX - touch.screenX, swipe.start.screenY - touch.screenY] : [0, 0];
  }

  function handleTouchMove(event: TouchEvent): void {
    if (swipe && Math.hypot(...getScrollDelta(event)) > MAX_PRESS_DISTANCE_PX) swipe.isDrag = true;
    // The renderer cancels every move that it sees, which would cancel the click of a slightly unsteady tap.
    if (!swipe?.isDrag) event.stopPropagation();
  }

  function handleTouchEnd(event: TouchEvent): void {
    // The renderer snaps to a page after every touch. After a tap on a section's last page it would advance twice.
    if (!swipe?.isDrag || hasSelection(target)) return event.stopPropagation();

    const [deltaX, deltaY] = getScrollDelta(event);
    const pageDistancePx = view.isRightToLeft ? -deltaX : deltaX;
    const forwardDistancePx = view.renderer.isScrolled ? deltaY : pageDistancePx;
    if (swipe.isAtBookEnd && forwardDistancePx > OVERSCROLL_DISTANCE_PX) void view.turnPage(true);
  }

  target.addEventListener('touchstart', handleTouchStart, { capture: true });
  target.addEventListener('touchmove', handleTouchMove, { capture: true });
  target.addEventListener('touchend', handleTouchEnd, { capture: true });
  listenForWheel(view, target);
}
