import { act, fireEvent, screen } from '@testing-library/react-native';

import { calculateSum } from '@/domain/common/math';

import { buildCourse } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';
import { doubleTapButton, pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const COURSE_PATH = 'courses/test-course';
const FIRST_LESSON_PATH = `${COURSE_PATH}/lessons/test-course-lesson-1`;
const TRANSCRIPT = [
  { text: 'Name the moment.', startSec: 0, endSec: 10 },
  { text: 'Then describe the effect.', startSec: 10, endSec: 60 },
];

let device: TestDevice;

beforeEach(() => {
  const course = buildCourse();
  device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.items = [course];
  for (const fileKey of Object.keys(course.bytesByFileKey)) {
    device.fileStore.remoteFiles.set(fileKey, JSON.stringify(TRANSCRIPT));
  }
});

function completeLessons(...lessonNumbers: number[]) {
  device.server.getSyncStore().saveRecords(
    lessonNumbers.map((number) =>
      buildProgress({
        itemType: 'lesson',
        itemId: `test-course-lesson-${number}`,
        courseId: 'test-course',
        completed: true,
      }),
    ),
  );
}

describe('Course', () => {
  test('shows progress by module', async () => {
    completeLessons(1, 2, 3);

    await renderApp(COURSE_PATH, device);

    expect(await screen.findAllByText(/^Module (1 · Complete|2 · 1 of 2)$/)).toHaveLength(2);
  });

  test('Continue opens the first incomplete lesson', async () => {
    completeLessons(1, 2);
    await renderApp(COURSE_PATH, device);

    await pressControl('Continue lesson 3');

    expect(await screen.findByText(/^Lesson 3 of 4/)).toBeOnTheScreen();
  });

  test('a plan without courses opens Plans', async () => {
    device.server.account = { plan: 'explorer' };
    await renderApp(COURSE_PATH, device);

    await pressControl('Start course');

    expect(await screen.findByText('Take Giving Feedback')).toBeOnTheScreen();
  });

  test('a study guide opens in the share sheet for a Visionary', async () => {
    device.server.account = { plan: 'visionary' };
    await renderApp(COURSE_PATH, device);

    await pressControl(/Study guide/);

    expect(device.shareSheet.sharedFiles).toMatchObject([{ fileName: 'Study guide.pdf' }]);
  });

  test('a study guide opens Plans below Visionary', async () => {
    await renderApp(COURSE_PATH, device);

    await pressControl(/Study guide/);

    expect(await screen.findByText('Get the worksheets for Giving Feedback')).toBeOnTheScreen();
  });
});

describe('Course, while its narration plays', () => {
  beforeEach(async () => {
    await renderApp(COURSE_PATH, device);
    await pressControl('Start course');
    await pressControl('Play');
    await pressControl('Back');
  });

  test('marks the lesson that is playing', () => {
    expect(screen.getByRole('button', { name: 'Step 1, 1 min, playing' })).toBeOnTheScreen();
  });

  test('Pause removes the mark', async () => {
    await pressControl('Pause');

    expect(screen.queryByText('Playing')).toBeNull();
  });

  test('the mini player returns to the lesson', async () => {
    await pressControl('Now playing: Giving Feedback');

    expect(await screen.findByRole('heading', { name: 'Step 1' })).toBeOnTheScreen();
  });
});

describe('Lesson', () => {
  test('names the lesson and its course', async () => {
    await renderApp(FIRST_LESSON_PATH, device);

    expect(await screen.findByRole('heading', { name: 'Step 1' })).toBeOnTheScreen();
    expect(screen.getByText('Lesson 1 of 4 · Giving Feedback')).toBeOnTheScreen();
  });

  test('the transcript marks the spoken sentence', async () => {
    await renderApp(FIRST_LESSON_PATH, device);
    await pressControl('Play');

    await act(() => device.audioEngine.advanceTime(12));

    expect(screen.getByHintText('Current sentence')).toHaveTextContent('Then describe the effect.');
  });

  test('tapping a sentence plays from it', async () => {
    await renderApp(FIRST_LESSON_PATH, device);

    await pressControl('Then describe the effect.');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 10 });
  });

  test('a manual scroll pauses auto-scrolling', async () => {
    await renderApp(FIRST_LESSON_PATH, device);

    await fireEvent(await screen.findByLabelText('Transcript'), 'scrollBeginDrag');

    expect(screen.getByRole('button', { name: 'Follow narration' })).toBeOnTheScreen();
  });

  test('Mark complete offers the next lesson', async () => {
    await renderApp(FIRST_LESSON_PATH, device);

    await pressControl('Mark complete');
    await pressControl('Next lesson');

    expect(await screen.findByText(/^Lesson 2 of 4/)).toBeOnTheScreen();
  });

  test('Mark as unfinished clears the completion', async () => {
    completeLessons(1);
    await renderApp(FIRST_LESSON_PATH, device);

    await pressControl('Mark as unfinished');

    expect(device.server.getSyncStore().getRecords('progress')).toMatchObject([{ completed: false }]);
  });

  test('Undo reverts the lesson that completed the course', async () => {
    completeLessons(2, 3, 4);
    await renderApp(FIRST_LESSON_PATH, device);
    await pressControl('Mark complete');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
  });

  test('a double tap on Next lesson does not complete the next lesson', async () => {
    completeLessons(1);
    await renderApp(FIRST_LESSON_PATH, device);

    await doubleTapButton('Next lesson', 'Mark complete');

    expect(device.services.records.getProgress('lesson', 'test-course-lesson-2')).toBeUndefined();
  });

  test('Next lesson stays silent for a member who is not listening', async () => {
    completeLessons(1);
    await renderApp(FIRST_LESSON_PATH, device);

    await pressControl('Next lesson');

    expect(device.services.playback.store.getState()).toEqual({ status: 'idle' });
  });

  test('Next lesson resumes the narration at its stored position for a listener', async () => {
    const location = { itemType: 'lesson', itemId: 'test-course-lesson-2', courseId: 'test-course' } as const;
    await renderApp(FIRST_LESSON_PATH, device);
    await pressControl('Play');
    await act(() => device.audioEngine.advanceTime(61));
    await act(async () => device.services.records.saveProgress({ ...location, position: '25', percent: 41 }));

    await pressControl('Next lesson');

    expect(device.services.playback.store.getState()).toMatchObject({
      source: { itemId: 'test-course-lesson-2' },
      status: 'playing',
      positionSec: 25,
    });
  });

  test('completing the last incomplete lesson shows the course as complete', async () => {
    completeLessons(2, 3, 4);
    await renderApp(FIRST_LESSON_PATH, device);

    await pressControl('Mark complete');

    expect(screen.getByText('Course complete')).toBeOnTheScreen();
  });
});

describe('learning time in a lesson', () => {
  async function scrollTranscript() {
    await fireEvent.scroll(await screen.findByLabelText('Transcript'));
  }

  async function closeLessonAndSumSessions() {
    await pressControl('Back');
    return calculateSum([...device.services.records.store.getState().session.values()].map(({ seconds }) => seconds));
  }

  beforeEach(async () => {
    await renderApp(FIRST_LESSON_PATH, device);
    await screen.findByLabelText('Transcript');
  });

  test('includes reading the transcript', async () => {
    device.server.clock.advanceTime(150_000);
    await scrollTranscript();
    device.server.clock.advanceTime(150_000);

    expect(await closeLessonAndSumSessions()).toBe(300);
  });

  test('stops after three minutes without a scroll', async () => {
    device.server.clock.advanceTime(600_000);

    expect(await closeLessonAndSumSessions()).toBe(180);
  });

  test('excludes a pause of the narration', async () => {
    await pressControl('Play');
    await act(() => device.audioEngine.advanceTime(20));
    await pressControl('Pause');
    device.server.clock.advanceTime(100_000);

    expect(await closeLessonAndSumSessions()).toBe(20);
  });

  test('includes reading on after a pause', async () => {
    await pressControl('Play');
    await pressControl('Pause');
    await scrollTranscript();
    device.server.clock.advanceTime(100_000);

    expect(await closeLessonAndSumSessions()).toBe(100);
  });
});
