import { mergeRecords } from '@/domain/sync/merge-records';

import { buildBookmark, buildProgress, buildSavedTitle } from '../../support/record-builders';

test('the greater deviceId wins a tie in either order', () => {
  const first = buildProgress({ deviceId: 'device-a', percent: 90 });
  const second = buildProgress({ deviceId: 'device-b', percent: 10 });

  expect([mergeRecords(first, second), mergeRecords(second, first)]).toEqual([second, second]);
});

test('rereading moves the position and keeps the completion', () => {
  const finished = buildProgress({ percent: 100, completed: true, completedAt: 1000 });

  expect(mergeRecords(finished, buildProgress({ percent: 5, updatedAt: 2000 }))).toMatchObject({
    percent: 5,
    completed: true,
    completedAt: 1000,
  });
});

describe('a cleared completion and progress from release 1.0', () => {
  const version = { updatedAt: 2000, deviceId: 'device-b' };
  const cleared = buildProgress({ fieldVersions: { completed: version, completedAt: version } });

  test('stays cleared when that release repeats the earlier completion with a new position', () => {
    const reread = buildProgress({ percent: 5, updatedAt: 3000, completed: true, completedAt: 1000 });

    expect(mergeRecords(cleared, reread)).toMatchObject({ percent: 5, completed: false, completedAt: null });
  });

  test('is set again when that release finishes the item later', () => {
    const finished = buildProgress({ updatedAt: 3000, completed: true, completedAt: 3000 });

    expect(mergeRecords(cleared, finished)).toMatchObject({ completed: true, completedAt: 3000 });
  });
});

test('a later edit does not restore a deleted bookmark', () => {
  expect(mergeRecords(buildBookmark({ deletedAt: 1000 }), buildBookmark({ updatedAt: 2000 }))).toMatchObject({
    deletedAt: 1000,
  });
});

test('a later save restores a removed saved title', () => {
  expect(mergeRecords(buildSavedTitle({ deletedAt: 1000 }), buildSavedTitle({ updatedAt: 2000 }))).toMatchObject({
    deletedAt: null,
  });
});

test("a device's second write of one millisecond replaces its first", () => {
  expect(mergeRecords(buildSavedTitle(), buildSavedTitle({ deletedAt: 1000 }))).toMatchObject({ deletedAt: 1000 });
});
