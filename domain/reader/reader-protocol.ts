// The page in the WebView bundles this module and parses it at every open, so it uses zod's tree-shakable build.
import * as z from 'zod/mini';

/** The page reads the EPUB in blocks of this size. */
export const BLOCK_BYTES = 32 * 1024;
export const MAX_SEARCH_MATCH_COUNT = 300;

const pageStyleSchema = z.object({
  /** CSS `font-family` values. Null keeps the publisher's fonts. */
  fontFamilies: z.nullable(z.object({ body: z.string(), heading: z.string() })),
  fontSizePt: z.number(),
  lineSpacing: z.number(),
  isScrolled: z.boolean(),
  colors: z.object({ page: z.string(), text: z.string(), link: z.string(), mark: z.string(), image: z.string() }),
});
export type PageStyle = z.infer<typeof pageStyleSchema>;

const fontFileSchema = z.object({
  family: z.string(),
  descriptors: z.object({ weight: z.string(), style: z.string(), unicodeRange: z.string() }),
  /** True for a face that most chapters use, which is decoded before the first layout. */
  isPreloaded: z.boolean(),
  base64: z.string(),
});
export type FontFile = z.infer<typeof fontFileSchema>;

const readerTargetSchema = z.object({
  cfi: z.optional(z.string()),
  /** A whole-book character offset, used when `cfi` is absent or does not resolve. */
  offset: z.optional(z.number()),
  /** Marks the range of `cfi` until the next target. */
  isMarked: z.optional(z.boolean()),
  /** A point on the page to show. Without it, a range that spans pages is shown on the page with most of it. */
  pageCfi: z.optional(z.string()),
});
export type ReaderTarget = z.infer<typeof readerTargetSchema>;

/** `resume`, `visit` and `reflow` leave the member's progress as it is. The others are moves. */
const locationCauseSchema = z.enum(['resume', 'visit', 'reflow', 'jump', 'turn', 'narration']);
export type LocationCause = z.infer<typeof locationCauseSchema>;

const pageNavigationSchema = z.object({ target: readerTargetSchema, cause: locationCauseSchema });
export type PageNavigation = z.infer<typeof pageNavigationSchema>;

/** Offsets count characters from the start of the book. */
const readerLocationSchema = z.object({
  /** The reading position: the last target, or the start of the page after a turn. A reflow does not change it. */
  cfi: z.string(),
  offset: z.number(),
  excerpt: z.string(),
  /** The bounds of the visible text. */
  startCfi: z.string(),
  endCfi: z.string(),
  startOffset: z.number(),
  endOffset: z.number(),
});
export type ReaderLocation = z.infer<typeof readerLocationSchema>;

const passageSchema = z.object({ cfiRange: z.string(), text: z.string() });
export type Passage = z.infer<typeof passageSchema>;

/** Distances from the top of the Reader view. */
const verticalBoundsSchema = z.object({ top: z.number(), bottom: z.number() });
export type VerticalBounds = z.infer<typeof verticalBoundsSchema>;

/** The highlights that share text with a passage, and the range and text that span them and the passage. */
const highlightOverlapSchema = z.object({ ...passageSchema.shape, highlightIds: z.array(z.string()) });
export type HighlightOverlap = z.infer<typeof highlightOverlapSchema>;

const textSelectionSchema = z.object({
  ...passageSchema.shape,
  offset: z.number(),
  bounds: verticalBoundsSchema,
  overlap: z.optional(highlightOverlapSchema),
});
export type TextSelection = z.infer<typeof textSelectionSchema>;

const pageHighlightSchema = z.object({ id: z.string(), cfiRange: z.string(), fill: z.string(), hasNote: z.boolean() });
export type PageHighlight = z.infer<typeof pageHighlightSchema>;

const searchMatchSchema = z.object({
  ...passageSchema.shape,
  offset: z.number(),
  textBefore: z.string(),
  textAfter: z.string(),
});
export type SearchMatch = z.infer<typeof searchMatchSchema>;

const footnoteSchema = z.object({ label: z.string(), text: z.string(), cfi: z.string() });
export type Footnote = z.infer<typeof footnoteSchema>;

const narrationPositionSchema = z.object({
  cfiRange: z.string(),
  /** How much of the sentence has been spoken, so that one that spans two pages turns the page midway. */
  fraction: z.number(),
  /** The location that the app last received. The page ignores the command when its own CFI differs. */
  expectedCfi: z.string(),
});
export type NarrationPosition = z.infer<typeof narrationPositionSchema>;

/** Messages from the app to the page. */
export const readerCommandSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('setFonts'), files: z.array(fontFileSchema) }),
  z.object({ type: z.literal('setStyle'), style: pageStyleSchema }),
  z.object({
    type: z.literal('openBook'),
    fileBytes: z.number(),
    sectionCharacterCounts: z.array(z.number()),
    ...pageNavigationSchema.shape,
  }),
  z.object({ type: z.literal('receiveBlocks'), firstIndex: z.number(), base64: z.string() }),
  z.object({ type: z.literal('goToTarget'), ...pageNavigationSchema.shape }),
  z.object({ type: z.literal('turnPage'), isForward: z.boolean() }),
  z.object({ type: z.literal('setHighlights'), highlights: z.array(pageHighlightSchema) }),
  z.object({ type: z.literal('clearSelection') }),
  z.object({ type: z.literal('searchBook'), query: z.string() }),
  z.object({ type: z.literal('markSpokenSentence'), cfiRange: z.nullable(z.string()), isPaused: z.boolean() }),
  z.object({ type: z.literal('followNarration'), narration: narrationPositionSchema }),
]);
export type ReaderCommand = z.infer<typeof readerCommandSchema>;

/** Messages from the page to the app. */
export const readerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('pageStarted') }),
  z.object({ type: z.literal('pageFailed'), message: z.string() }),
  z.object({ type: z.literal('blocksRequested'), firstIndex: z.number(), blockCount: z.number() }),
  z.object({ type: z.literal('locationChanged'), location: readerLocationSchema, cause: locationCauseSchema }),
  /** A forward page turn on the last page. */
  z.object({ type: z.literal('endReached') }),
  /** `cfi` is null when the tap was not on text. */
  z.object({ type: z.literal('pageTapped'), cfi: z.nullable(z.string()) }),
  z.object({ type: z.literal('selectionChanged'), selection: z.nullable(textSelectionSchema) }),
  z.object({
    type: z.literal('highlightTapped'),
    id: z.string(),
    bounds: verticalBoundsSchema,
    overlap: z.optional(highlightOverlapSchema),
  }),
  z.object({ type: z.literal('footnoteTapped'), footnote: footnoteSchema }),
  z.object({ type: z.literal('internalLinkTapped'), cfi: z.string() }),
  z.object({ type: z.literal('externalLinkTapped'), url: z.string() }),
  z.object({ type: z.literal('searchFinished'), query: z.string(), matches: z.array(searchMatchSchema) }),
]);
export type ReaderEvent = z.infer<typeof readerEventSchema>;
