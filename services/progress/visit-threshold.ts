/** A visit to a citation, highlight, bookmark, search result or link becomes the position at either of these. */
export const VISIT_THRESHOLD = { pageCount: 5, durationSec: 120 } as const;
