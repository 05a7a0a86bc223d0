import { act, screen } from '@testing-library/react-native';

import { listIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';
import { buildCourse } from '@/tests/support/catalog-builders';
import { buildProgress } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { buildGuide, buildIdea, createReviewDevice, GUIDED_TITLE } from '@/tests/support/review-device';
import type { TestDevice } from '@/tests/support/test-device';

let device: TestDevice;

function readStoredText() {
  return [...device.storage.values.values()].join();
}

beforeEach(async () => {
  device = await renderApp('', createReviewDevice(4));
  await screen.findByText('4 ideas to revisit');
});

afterEach(() => jest.restoreAllMocks());

test('the review opens offline after Home has shown it', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await act(() => device.updateStatus({ isOnline: false }));

  await restartApp('review', device);

  expect(screen.getByText('Question 1')).toBeOnTheScreen();
});

test('a later launch does not fetch unchanged ideas', async () => {
  await restartApp('', device);

  expect(device.server.getRequests(listIdeasEndpoint)).toHaveLength(1);
});

test('a new study guide replaces the stored ideas with its key ideas', async () => {
  device.server.items = [{ ...GUIDED_TITLE, indexVersion: 'index-2' }];
  device.server.guideByItemId[GUIDED_TITLE.id] = buildGuide([buildIdea(8, { isKey: false }), buildIdea(9)]);

  await restartApp('review', device);

  expect(await screen.findByText('Question 9')).toBeOnTheScreen();
});

test('a finished course adds its ideas', async () => {
  const course = buildCourse({ indexVersion: 'index-1' });
  device.server.account = { plan: 'visionary' };
  device.server.items.push(course);
  device.server.guideByItemId[course.id] = buildGuide([buildIdea(9)]);
  const lessonProgress = course.lessons.map(({ id }) =>
    buildProgress({ itemId: id, itemType: 'lesson', courseId: course.id, completed: true, completedAt: 2000 }),
  );
  device.server.getSyncStore().saveRecords(lessonProgress);

  await restartApp('review', device);

  expect(await screen.findByText('Question 9')).toBeOnTheScreen();
});

test('a lapsed plan leaves only the free sample’s ideas on the device', async () => {
  device.server.account = { plan: 'none' };

  await restartApp('', device);
  await screen.findByText('2 ideas to revisit');

  expect(readStoredText()).not.toMatch(/Explanation [34]/);
});

test('a renewed plan brings the ideas back without a restart', async () => {
  device.server.account = { plan: 'none' };
  await act(() => device.services.account.refreshWithRetry());
  await screen.findByText('2 ideas to revisit');

  device.server.account = { plan: 'strategist' };
  await act(() => device.services.account.refreshWithRetry());

  expect(await screen.findByText('4 ideas to revisit')).toBeOnTheScreen();
});

test('the next launch deletes the ideas of a title that was marked as unfinished', async () => {
  await act(async () => device.services.records.setCompleted({ itemId: 'test-title', itemType: 'audio' }, false));

  await restartApp('', device);

  expect(readStoredText()).not.toContain('Explanation');
});

test('the next account sees none of the cards', async () => {
  await act(() => device.switchAccount('member-2'));

  expect(screen.queryByText(/to revisit$/)).toBeNull();
});

test('an answer syncs without the text of the guide', async () => {
  await pressControl('Start review');
  await pressControl('Show the idea');

  await pressControl('Got it');

  const sentText = JSON.stringify(device.server.getRequests(syncEndpoint));
  expect(sentText).toContain('test-title:idea-1');
  expect(sentText).not.toMatch(/Question|Headline|Explanation|Quotation/);
});
