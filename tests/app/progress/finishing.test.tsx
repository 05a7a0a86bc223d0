import { act, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { getItemEndpoint } from '@/domain/catalog/catalog-endpoints';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { addPathwayRoutes } from '../../support/fake-pathway-routes';
import { buildPathway } from '../../support/pathway-builders';
import { buildProgress } from '../../support/record-builders';
import { doubleTapButton, pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const TITLE_PATH = 'titles/test-title';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  addPathwayRoutes(device.server, [buildPathway()]);
});

function listStoredCompletions() {
  return device.server
    .getSyncStore()
    .getRecords('progress')
    .map(({ completedAt }) => completedAt);
}

function findTextOrLabel(text: string) {
  return waitFor(() => screen.queryByText(text) ?? screen.getByLabelText(text));
}

describe('an unopened title', () => {
  beforeEach(() => renderApp(TITLE_PATH, device));

  test('shows no progress after Mark as finished and Undo', async () => {
    await pressControl('Mark as finished');

    await pressControl('Undo');

    expect(screen.queryByText(/^Finished$|% ·/)).toBeNull();
  });

  test('stays finished after a double tap on Mark as finished', async () => {
    await doubleTapButton('Mark as finished', 'Undo');

    expect(listStoredCompletions()).toEqual([device.server.clock.nowMs]);
  });
});

describe('a title finished in both formats', () => {
  beforeEach(async () => {
    const formats = ['ebook', 'audio'] as const;
    device.server.getSyncStore().saveRecords(formats.map((itemType) => buildProgress({ itemType, completed: true })));
    await renderApp(TITLE_PATH, device);
    await pressControl('Mark as unfinished');
  });

  test('is unfinished on the server after Mark as unfinished', () => {
    expect(listStoredCompletions()).toEqual([null, null]);
  });

  test('gets its completion time back with Undo', async () => {
    await pressControl('Undo');

    expect(listStoredCompletions()).toEqual([1000, 1000]);
  });

  test('shows as finished when another device finishes it again', async () => {
    device.server.clock.advanceTime(1000);
    await act(async () => {
      const otherDevice = await new TestDevice(device.server).launchApp();
      otherDevice.services.records.setCompleted({ itemId: 'test-title', itemType: 'ebook' }, true);
      await otherDevice.services.sync.syncRecords();
      await device.services.sync.syncRecords();
    });

    expect(screen.getByText('Finished')).toBeOnTheScreen();
  });
});

describe('after a look back in a finished title', () => {
  beforeEach(() => {
    device.server.getSyncStore().saveRecords([buildProgress({ position: '70', completed: true, updatedAt: 2000 })]);
  });

  test.each([
    ['Title Detail', TITLE_PATH],
    ['Home', ''],
  ])('%s still says Finished', async (_screenName, path) => {
    await renderApp(path, device);

    expect(await screen.findByText('Finished')).toBeOnTheScreen();
  });

  test('Listen again plays from the start and keeps it finished', async () => {
    await renderApp(TITLE_PATH, device);

    await pressControl('Listen again');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 0 });
    expect(listStoredCompletions()).toEqual([1000]);
  });
});

describe('a course', () => {
  function completeLessons(...lessonNumbers: number[]) {
    const location = { itemType: 'lesson', courseId: 'test-course', completed: true } as const;
    device.server
      .getSyncStore()
      .saveRecords(
        lessonNumbers.map((number) => buildProgress({ ...location, itemId: `test-course-lesson-${number}` })),
      );
  }

  test.each([
    ['Course', 'courses/test-course', 'Course complete'],
    ['Progress', 'progress', 'Courses completed: 1'],
    ['Home', '', 'Finished'],
    ['Pathway', 'pathway', 'Your pathway · 1 of 2 done'],
  ])('stays complete on %s after a lesson is added', async (_screenName, path, expectedText) => {
    const lessons = buildCourse().lessons.map((lesson, index) => ({ ...lesson, addedAt: index === 3 ? 2000 : 0 }));
    device.server.items = [buildTitle(), buildCourse({ lessons })];
    completeLessons(1, 2, 3);

    await renderApp(path, device);

    expect(await findTextOrLabel(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['Course', 'courses/test-course', '3 of 4 lessons complete'],
    ['Progress', 'progress', 'Courses completed: 0'],
    ['Home', '', 'Lesson 4 of 4'],
    ['Pathway', 'pathway', 'Your pathway · 0 of 2 done'],
  ])('is not completed by a removed lesson on %s', async (_screenName, path, expectedText) => {
    completeLessons(1, 2, 3, 5);

    await renderApp(path, device);

    expect(await findTextOrLabel(expectedText)).toBeOnTheScreen();
  });

  test('that fails to load is not counted as 0 on Progress', async () => {
    completeLessons(1, 2, 3, 4);
    device.server.setHandler(getItemEndpoint, () => Promise.reject(new ApiError(503, 'unavailable', 'unavailable')));

    await renderApp('progress', device);

    expect(await screen.findByText('Your courses didn’t load')).toBeOnTheScreen();
    expect(screen.getByLabelText('Courses completed: –')).toBeOnTheScreen();
  });
});
