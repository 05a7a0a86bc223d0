import type { BookView } from './book-view';
import { isImageViewerOpen } from './image-viewer';
import { hasSelection, MAX_PRESS_DISTANCE_PX } from './selection';

/** How far the member scrolls past the edge of a section to enter the adjacent one. */
const OVERSCROLL_DISTANCE_PX = 48;
/** Wheel events closer together than this belong to one gesture. */
const WHEEL_GESTURE_GAP_MS = 150;

const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');

/** The renderer scrolls within one section. A gesture that starts at an edge and pulls past it enters the next one. */
class OverscrollGesture {
  private readonly startedAtEdge: { start: boolean; end: boolean };
  private distancePx = 0;
  private isFinished = false;

  constructor(private readonly view: BookView) {
    const { renderer } = view;
    this.startedAtEdge = { start: renderer.isAtSectionEdge(false), end: renderer.isAtSectionEdge(true) };
  }

  addScrollDistance(deltaX: number, deltaY: number): void {
    // Vertical text advances to the left.
    this.distancePx += this.view.renderer.isAxisHorizontal ? -deltaX : deltaY;
    const isForward = this.distancePx > 0;
    const isPastEdge = isForward ? this.startedAtEdge.end : this.startedAtEdge.start;
    if (this.isFinished || !isPastEdge || Math.abs(this.distancePx) < OVERSCROLL_DISTANCE_PX) return;
    this.isFinished = true;
    void this.view.turnPage(isForward);
  }
}

function listenForWheel(view: BookView, target: Document): void {
  let gesture: OverscrollGesture | null = null;
  let lastEventMs = -Infinity;
  target.addEventListener('wheel', ({ deltaX, deltaY, timeStamp }) => {
    if (!view.renderer.isScrolled || isImageViewerOpen()) return;
    if (timeStamp - lastEventMs > WHEEL_GESTURE_GAP_MS) gesture = new OverscrollGesture(view);
    lastEventMs = timeStamp;
    gesture?.addScrollDistance(deltaX, deltaY);
  });
}

/** The renderer moves pages under the finger. This adds what happens at the edges, and keeps taps away from it. */
export function listenForSwipes(view: BookView, target: Document): void {
  const { renderer } = view;
  let swipe: { start: Touch; overscroll: OverscrollGesture; isAtBookEnd: boolean; hasMoved: boolean } | undefined;

  function handleTouchStart({ changedTouches: [start] }: TouchEvent): void {
    const overscroll = new OverscrollGesture(view);
    const isOnBook = start && !isImageViewerOpen();
    swipe = isOnBook ? { start, overscroll, isAtBookEnd: renderer.isAtBookEnd(), hasMoved: false } : undefined;
  }

  function getScrollDelta({ changedTouches: [touch] }: TouchEvent): [deltaX: number, deltaY: number] {
    return swipe && touch ? [swipe.start.screenX - touch.screenX, swipe.start.screenY - touch.screenY] : [0, 0];
  }

  function handleTouchMove(event: TouchEvent): void {
    if (swipe && Math.hypot(...getScrollDelta(event)) > MAX_PRESS_DISTANCE_PX) swipe.hasMoved = true;
    // The renderer cancels every move that it sees, which would cancel the click of a slightly unsteady tap.
    if (!swipe?.hasMoved) event.stopPropagation();
  }

  function handleTouchEnd(event: TouchEvent): void {
    // The renderer snaps to a page after every touch. After a tap on a section's last page it would advance twice.
    if (!swipe?.hasMoved || hasSelection(target)) return event.stopPropagation();

    const [deltaX, deltaY] = getScrollDelta(event);
    const forwardDistancePx = renderer.isRightToLeft ? -deltaX : deltaX;
    renderer.setAnimated(!reducedMotionQuery.matches);
    if (renderer.isScrolled) swipe.overscroll.addScrollDistance(deltaX, deltaY);
    else if (swipe.isAtBookEnd && forwardDistancePx > OVERSCROLL_DISTANCE_PX) void view.turnPage(true);
  }

  target.addEventListener('touchstart', handleTouchStart, { capture: true });
  target.addEventListener('touchmove', handleTouchMove, { capture: true });
  target.addEventListener('touchend', handleTouchEnd, { capture: true });
  listenForWheel(view, target);
}
