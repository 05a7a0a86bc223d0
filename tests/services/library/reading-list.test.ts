import type { CatalogItem } from '@/domain/catalog/catalog';
import { NO_POSITION_TIME, type Progress } from '@/domain/sync/records';
import { buildReadingList } from '@/services/library/reading-list';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';

const TITLES = ['test-title', 'other'].map((id) => buildTitle({ id, durationSec: 3600, readingSec: 1200 }));

function buildList(records: Progress[], titles: CatalogItem[] = TITLES, playbackRate = 1) {
  return buildReadingList(new Map(records.map((record) => [record.id, record])), {
    itemById: new Map(titles.map((title) => [title.id, title])),
    courses: [buildCourse()],
    playbackRateById: new Map([['test-title', playbackRate]]),
  });
}

function buildCompletedLesson(lessonNumber: number) {
  const itemId = `test-course-lesson-${lessonNumber}`;
  return buildProgress({ itemType: 'lesson', itemId, courseId: 'test-course', completed: true });
}

test('orders items in progress by their last use', () => {
  const { inProgress } = buildList([buildProgress(), buildProgress({ itemId: 'other', updatedAt: 2000 })]);

  expect(inProgress.map(({ item }) => item.id)).toEqual(['other', 'test-title']);
});

test('orders finished items by their completion, not their last use', () => {
  const { finished } = buildList([
    buildProgress({ completed: true, completedAt: 1000, updatedAt: 9000 }),
    buildProgress({ itemId: 'other', completed: true, completedAt: 2000 }),
  ]);

  expect(finished.map(({ item }) => item.id)).toEqual(['other', 'test-title']);
});

test('lists a title once, in the format that was used last', () => {
  const { inProgress } = buildList([
    buildProgress(),
    buildProgress({ itemType: 'ebook', percent: 75, updatedAt: 2000 }),
  ]);

  expect(inProgress).toMatchObject([{ itemType: 'ebook', statusText: '5 min left' }]);
});

test('divides the listening time left by the playback rate', () => {
  expect(buildList([buildProgress({ percent: 50 })], TITLES, 2).inProgress).toMatchObject([
    { statusText: '15 min left' },
  ]);
});

test('gives the percent for an entry that has no reading time', () => {
  const { inProgress } = buildList(
    [buildProgress({ itemType: 'ebook', percent: 46.8 })],
    [buildTitle({ readingSec: 0 })],
  );

  expect(inProgress).toMatchObject([{ statusText: '46%' }]);
});

test('keeps a title finished while its other format is in progress', () => {
  const list = buildList([buildProgress({ completed: true }), buildProgress({ itemType: 'ebook', updatedAt: 2000 })]);

  expect(list).toMatchObject({ inProgress: [], finished: [{ completedAt: 1000 }] });
});

test('omits a title that was marked as unfinished without being opened', () => {
  expect(buildList([buildProgress({ updatedAt: NO_POSITION_TIME })])).toEqual({ inProgress: [], finished: [] });
});

test('names the next lesson of a course', () => {
  expect(buildList([1, 2].map(buildCompletedLesson)).inProgress).toMatchObject([{ statusText: 'Lesson 3 of 4' }]);
});

test('lists a course as finished when every lesson is complete', () => {
  expect(buildList([1, 2, 3, 4].map(buildCompletedLesson)).finished).toMatchObject([{ item: { id: 'test-course' } }]);
});
