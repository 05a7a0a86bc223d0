import type { TitleOrCourse } from '@/domain/catalog/catalog';
import { convertPercentToOffset } from '@/domain/reader/ebook-position';
import type { Sample } from '@/domain/sample/sample';
import { applyCourseSample, applyTitleSample } from '@/domain/sample/sample-item';
import { getCatalogItemId, type Progress } from '@/domain/sync/records';

/** Covers the rounding of a position that was stored at a sample's `endSec`. */
const END_TOLERANCE_SEC = 1;

/** A title or a course as the Reader, the Player or the Lesson opens it. A sample edition has `wholeItem`. */
export type Edition<Item extends TitleOrCourse = TitleOrCourse> = Item & { wholeItem?: Item };

/** Returns `item` with the files of its sample, or unchanged if it has none. */
export function createSampleEdition<Item extends TitleOrCourse>(item: Item): Edition<Item> {
  if (!item.sample) return item;
  const edition = item.kind === 'title' ? applyTitleSample(item, item.sample) : applyCourseSample(item, item.sample);
  return { ...item, ...edition, wholeItem: item };
}

/** The inverse of `createSampleEdition`. */
export function getWholeItem<Item extends TitleOrCourse>(edition: Edition<Item>): Item {
  return edition.wholeItem ?? edition;
}

/** Returns null unless `edition` is a sample edition. */
export function getOpenSample(edition: Pick<Edition, 'id' | 'wholeItem'>): Sample | null {
  return edition.wholeItem?.sample ?? null;
}

/** False for a whole item, and for progress in another item. */
export function isBeyondSample(edition: Edition, progress: Progress): boolean {
  const sample = getOpenSample(edition);
  if (!sample || getCatalogItemId(progress) !== edition.id) return false;
  if (edition.kind === 'course') return progress.itemId !== sample.course?.lessonId;

  if (progress.itemType === 'audio') {
    return (progress.percent / 100) * edition.durationSec > (sample.audio?.endSec ?? 0) + END_TOLERANCE_SEC;
  }
  return !edition.ebook || convertPercentToOffset(edition.ebook, progress.percent) > (sample.ebook?.endOffset ?? 0);
}

/** A position in either format of a title counts, because the newer of the two is where the member continues. */
export function hasProgressBeyondSample(edition: Edition, progressById: ReadonlyMap<string, Progress>): boolean {
  return (
    getOpenSample(edition) !== null && [...progressById.values()].some((record) => isBeyondSample(edition, record))
  );
}
