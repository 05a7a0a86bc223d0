import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import { listIdeasEndpoint } from '@/domain/guide/guide-endpoints';
import { createReply } from '@/functions/src/companion/replies/standard-replies';
import { buildCourse, buildTitle } from '@/tests/support/catalog-builders';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildHighlight } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { createSampleDevice } from '@/tests/support/sample-device';
import type { TestDevice } from '@/tests/support/test-device';

import { CITATION, createCompanionDevice, sendQuestion, setReply } from '../companion/companion-device';
import { signIn } from '../sample/sample-steps';

const HIGHLIGHTS_PATH = 'library?section=highlights';
const IDEA = { id: 'idea', headline: 'Name it', explanation: 'Why.', action: 'Name one outcome.', isAiDrafted: true };

let device: TestDevice;

beforeEach(() => {
  device = createCompanionDevice();
  device.server.account = { plan: 'strategist' };
  device.server.clock.nowMs = new Date('2027-03-01T12:00').getTime();
});

function listCommitments() {
  return [...device.services.records.store.getState().commitment.values()];
}

async function typeAction(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('What will you do?'), text);
}

async function toggleReminder() {
  await fireEvent(screen.getByLabelText('Remind me'), 'valueChange', true);
  await act(flushPromises);
}

describe('from a companion idea', () => {
  beforeEach(async () => {
    setReply(device, createReply('answer', 'Here it is.', { citations: [{ ...CITATION, idea: IDEA }] }));
    await renderApp('companion', device);
    await sendQuestion();
    await pressControl('Try this');
  });

  test('a second tap commits to the guide’s action for tomorrow', async () => {
    await pressControl('Commit for tomorrow');

    expect(device.server.getSyncStore().getRecords('commitment')).toMatchObject([
      { action: 'Name one outcome.', localDate: '2027-03-02', source: { passage: 'Name the outcome.' } },
    ]);
  });

  test('the defaults show no permission prompt', async () => {
    await pressControl('Commit for tomorrow');

    expect(device.push.calls).not.toContain('requestPermission');
  });

  test('Undo removes the commitment', async () => {
    await pressControl('Commit for tomorrow');

    await pressControl('Undo');

    expect(listCommitments()).toEqual([]);
  });

  test('a chip sets the day', async () => {
    await pressControl('Wednesday', 'radio');

    await pressControl('Commit for Wednesday');

    expect(listCommitments()).toMatchObject([{ localDate: '2027-03-03' }]);
  });

  test('the calendar sets a later day', async () => {
    await pressControl('Pick a date');
    await fireEvent(screen.getByLabelText('date picker'), 'change', new Date('2027-04-20T00:00'));

    await pressControl('Commit for Apr 20');

    expect(listCommitments()).toMatchObject([{ localDate: '2027-04-20' }]);
  });

  test('schedules a reminder at the picked time', async () => {
    await pressControl(/^Reminder time/);
    await fireEvent(screen.getByLabelText('time picker'), 'change', new Date('2027-03-02T17:45'));

    await pressControl('Commit for tomorrow');

    expect(device.push.commitmentReminders).toMatchObject([{ timeMs: new Date('2027-03-02T17:45').getTime() }]);
  });

  test('says when the reminder’s time has passed', async () => {
    await toggleReminder();

    await pressControl('Today', 'radio');

    expect(screen.getByText(/^That time has passed/)).toBeOnTheScreen();
  });

  test('commits without a reminder after the permission is denied', async () => {
    device.push.promptAnswer = 'denied';
    await toggleReminder();

    await pressControl('Commit for tomorrow');

    expect(listCommitments()).toMatchObject([{ reminderMinute: null }]);
  });

  test.each([
    ['blank', '  ', 'Write what you will do.'],
    ['301 characters long', 'x'.repeat(301), 'Keep it to 300 characters.'],
  ])('refuses an action that is %s', async (_description, text, expectedMessage) => {
    await typeAction(text);

    await pressControl('Commit for tomorrow');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('asks before discarding a typed action', async () => {
    await typeAction('Ask Sam first.');

    await pressControl('Close sheet');

    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
  });

  test('closes when the member is signed out', async () => {
    await act(() => device.switchAccount(null));

    expect(screen.queryByLabelText('What will you do?')).toBeNull();
  });
});

describe('from a highlight', () => {
  beforeEach(() => device.server.getSyncStore().saveRecords([buildHighlight({ note: 'Say this on Monday.' })]));

  test('commits to its note while offline', async () => {
    await renderApp(HIGHLIGHTS_PATH, device);
    await act(() => device.updateStatus({ isOnline: false }));
    await pressControl('Try this');

    await pressControl('Commit for tomorrow');

    expect(listCommitments()).toMatchObject([{ action: 'Say this on Monday.', source: { itemId: 'test-title' } }]);
  });

  test('has a reminder by default once notifications are allowed', async () => {
    device.push.permission = 'granted';
    await renderApp(HIGHLIGHTS_PATH, device);
    await pressControl('Try this');

    await pressControl('Commit for tomorrow');

    expect(listCommitments()).toMatchObject([{ reminderMinute: 510 }]);
  });

  test('a typed action survives a restart', async () => {
    await renderApp(HIGHLIGHTS_PATH, device);
    await pressControl('Try this');
    await typeAction('Ask Sam first.');
    await act(flushPromises);

    await restartApp(HIGHLIGHTS_PATH, device);
    await pressControl('Try this');

    expect(screen.getByLabelText('What will you do?')).toHaveDisplayValue('Ask Sam first.');
  });
});

describe('from the end of a lesson', () => {
  const lessonId = 'test-course-lesson-1';

  beforeEach(() => {
    const course = buildCourse();
    device.server.items = [buildTitle(), course];
    for (const fileKey of Object.keys(course.bytesByFileKey)) device.fileStore.remoteFiles.set(fileKey, '[]');
  });

  async function openSheet() {
    await renderApp(`courses/test-course/lessons/${lessonId}`, device);
    await pressControl('Mark complete');
    await pressControl('Try this');
  }

  test('suggests the action of that lesson', async () => {
    const idea = { ...IDEA, isKey: true, question: 'What?' };
    const citations = [
      { ...CITATION, lessonId: 'test-course-lesson-2', idea: { ...idea, action: 'Of another lesson.' } },
      { ...CITATION, lessonId, idea },
    ];
    device.server.setHandler(listIdeasEndpoint, () => ({ citations, lockedKeyIdeas: [] }));

    await openSheet();

    expect(screen.getByLabelText('What will you do?')).toHaveDisplayValue('Name one outcome.');
  });

  test('takes the member’s own action when the guide fails to load', async () => {
    device.server.setHandler(listIdeasEndpoint, () => Promise.reject(new ApiError(503, 'unavailable', 'unavailable')));
    await openSheet();
    await typeAction('Ask Sam first.');

    await pressControl('Commit for tomorrow');

    expect(listCommitments()).toMatchObject([{ action: 'Ask Sam first.', source: { location: { lessonId } } }]);
  });
});

test('a guest who completes a sample lesson reaches the sheet after signing in', async () => {
  const guestDevice = await renderApp(
    'courses/test-course/lessons/test-course-lesson-1?isSample=true',
    createSampleDevice(null),
  );
  await pressControl('Mark complete');
  await pressControl('Try this');

  await signIn(guestDevice);

  expect(await screen.findByRole('button', { name: 'Commit for tomorrow' })).toBeOnTheScreen();
});
