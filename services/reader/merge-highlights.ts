import type { Highlight } from '@/domain/sync/records';

import type { RecordService } from '../sync/record-service';

export type HighlightFields = Pick<
  Highlight,
  'kind' | 'titleId' | 'contentVersion' | 'cfiRange' | 'text' | 'chapterName' | 'color' | 'note'
>;
export type HighlightChanges = Partial<Pick<Highlight, 'color' | 'note'>>;

/** Every device gets the same order, so two that merge the same highlights keep the same one. */
function sortByAge(highlights: readonly Highlight[]): Highlight[] {
  return [...highlights].sort((left, right) => left.createdAt - right.createdAt || (left.id < right.id ? -1 : 1));
}

/** Returns the distinct notes, oldest first and separated by blank lines. */
export function joinNotes(highlights: readonly Highlight[]): string | null {
  const notes = new Set(sortByAge(highlights).flatMap(({ note }) => note ?? []));
  return notes.size > 0 ? [...notes].join('\n\n') : null;
}

/**
 * Saves `fields` and `changes` as one highlight that replaces `overlapping` and keeps their notes. The oldest is
 * edited in place, and only in the fields that differ, so that another device's edit of it survives. Returns its ID.
 */
export function saveMergedHighlight(
  records: RecordService,
  overlapping: readonly Highlight[],
  fields: HighlightFields,
  changes: HighlightChanges,
): string {
  const [oldest, ...duplicates] = sortByAge(overlapping);
  if (!oldest) return records.addRecord({ ...fields, ...changes });

  const { cfiRange, contentVersion, text } = fields;
  const { color, note } = { color: oldest.color, note: joinNotes(overlapping), ...changes };
  if (cfiRange !== oldest.cfiRange) records.updateRecord(oldest, { cfiRange, contentVersion, text });
  if (note !== oldest.note) records.updateRecord(oldest, { note });
  if (color !== oldest.color) records.updateRecord(oldest, { color });
  // A deletion is final, so it would discard a note that another device has not synced yet.
  for (const duplicate of duplicates) records.updateRecord(duplicate, { mergedNote: duplicate.note });
  return oldest.id;
}
