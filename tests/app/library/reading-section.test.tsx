import { screen } from '@testing-library/react-native';

import type { Progress } from '@/domain/sync/records';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const LESSON_PROGRESS = buildProgress({ itemType: 'lesson', itemId: 'test-course-lesson-2', courseId: 'test-course' });

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [buildTitle(), buildCourse()];
});

async function renderReading(records: Progress[]) {
  device.server.getSyncStore().saveRecords(records);
  await renderApp('library', device);
}

/** Adds titles that were used more recently than `LESSON_PROGRESS`, and returns their progress. */
function addTitles(titleCount: number, overrides: Partial<Progress> = {}) {
  const titles = Array.from({ length: titleCount }, (_value, index) =>
    buildTitle({ id: `title-${index}`, name: `Title ${index}` }),
  );
  device.server.items.push(...titles);
  return titles.map(({ id }, index) => buildProgress({ itemId: id, updatedAt: 5000 - index, ...overrides }));
}

test('a title in progress resumes at its position', async () => {
  await renderReading([buildProgress()]);

  await pressControl('Continue Handing Over, 3 min left');

  expect(device.services.playback.store.getState()).toMatchObject({ source: { itemId: 'test-title' } });
});

test('a course in progress opens its next lesson', async () => {
  await renderReading([LESSON_PROGRESS]);

  await pressControl('Continue Giving Feedback, Lesson 2 of 4');

  expect(await screen.findByRole('heading', { name: 'Step 2' })).toBeOnTheScreen();
});

test('a title that the plan no longer includes opens Plans', async () => {
  device.server.account = { plan: 'explorer' };
  await renderReading([buildProgress()]);

  await pressControl(/^Continue Handing Over/);

  expect(await screen.findByText('Listen to Handing Over')).toBeOnTheScreen();
});

test('a finished title opens Title Detail', async () => {
  await renderReading([buildProgress({ completed: true, percent: 100 })]);

  await pressControl(/^Open Handing Over, finished/);

  expect(await screen.findByRole('button', { name: 'Mark as unfinished' })).toBeOnTheScreen();
});

test('See all shows the covers beyond two rows', async () => {
  await renderReading(addTitles(5));
  await screen.findByRole('heading', { name: 'In progress' });
  expect(screen.getAllByRole('button', { name: /^Continue Title/ })).toHaveLength(4);

  await pressControl('See all 5: In progress');

  expect(screen.getAllByRole('button', { name: /^Continue Title/ })).toHaveLength(5);
});

test('a course that Home does not list shows after a cold start offline', async () => {
  await renderReading([...addTitles(5, { completed: true, completedAt: 1000 }), LESSON_PROGRESS]);
  await screen.findByText('Lesson 2 of 4');
  await device.updateStatus({ isOnline: false });

  await restartApp('library', device);

  expect(screen.getByText('Lesson 2 of 4')).toBeOnTheScreen();
});
