import { screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { createMediaUrlEndpoint } from '@/domain/media/media';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildProgress, buildSavedTitle } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'visionary' };
  device.server.items = [buildTitle({ isListed: false }), buildCourse({ isListed: false })];
  device.server.getSyncStore().saveRecords([buildSavedTitle(), buildProgress()]);
  device.server.setHandler(createMediaUrlEndpoint, () =>
    Promise.reject(new ApiError(403, 'item_unlisted', 'itemId is unlisted and was not purchased')),
  );
});

test.each([
  ['Home', ''],
  ['Reading', 'library'],
  ['Saved', 'library?section=saved'],
  ['Title Detail', 'titles/test-title'],
  ['Course', 'courses/test-course'],
  ['the Reader', 'titles/test-title/read'],
  ['a lesson', 'courses/test-course/lessons/test-course-lesson-1'],
])('%s says that the item has left, and offers nothing that would fail', async (_screenName, path) => {
  await renderApp(path, device);

  expect(await screen.findByText('No longer in the library')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Retry|Read|Listen|Start course|Continue|Download)\b/ })).toBeNull();
});

test('the Player says that the title has left, without Retry', async () => {
  await renderApp('titles/test-title/listen', device);

  expect(await screen.findByText('This is no longer in the library.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('Saved offers to remove it', async () => {
  await renderApp('library?section=saved', device);

  await pressControl('Remove from Saved');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('a buyer can still open it from Saved', async () => {
  device.server.account = { purchasedTitleIds: ['test-title'] };

  await renderApp('library?section=saved', device);

  expect(await screen.findByRole('button', { name: 'Read: Handing Over' })).toBeOnTheScreen();
});
