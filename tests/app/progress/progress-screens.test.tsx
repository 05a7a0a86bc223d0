import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildProgress, buildSession } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.clock.nowMs = new Date('2027-03-01T12:00').getTime();
});

describe('Progress', () => {
  beforeEach(async () => {
    const course = buildCourse();
    device.server.items = [buildTitle(), course];
    device.server
      .getSyncStore()
      .saveRecords([
        buildSession({ id: 'saturday', localDate: '2027-02-27', seconds: 3600 }),
        buildSession({ id: 'sunday', localDate: '2027-02-28', seconds: 1620 }),
        buildSession({ id: 'monday', localDate: '2027-03-01', seconds: 180 }),
        buildProgress({ completed: true }),
        ...course.lessons.map(({ id }) =>
          buildProgress({ itemType: 'lesson', itemId: id, courseId: course.id, completed: true }),
        ),
      ]);
    await renderApp('progress', device);
  });

  test.each(['Day streak: 2', 'Hours learned: 1.5', 'Titles finished: 1', 'Courses completed: 1', 'Monday: 3 minutes'])(
    'a screen reader finds "%s"',
    async (label) => {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    },
  );

  test('says how many minutes today still needs', () => {
    expect(screen.getByText('2 more minutes to keep your streak')).toBeOnTheScreen();
  });

  test('shows the previous week', async () => {
    await pressControl('Previous week');

    expect(screen.getByLabelText('Saturday: 60 minutes')).toBeOnTheScreen();
  });
});

describe('Streak reminder', () => {
  async function turnSwitchOn() {
    await renderApp('profile/reminder', device);
    await fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', true);
  }

  test('declining the primer leaves the system prompt unused', async () => {
    await turnSwitchOn();

    await pressControl('Not now');

    expect(device.push.calls).not.toContain('requestPermission');
  });

  test('schedules reminders at the chosen time', async () => {
    await turnSwitchOn();
    await pressControl('Continue');

    await pressControl('15 minutes later');

    expect(device.push.scheduledTimesMs[0]).toBe(new Date('2027-03-01T19:45').getTime());
  });

  test('a denied permission shows the way to Settings', async () => {
    device.push.promptAnswer = 'denied';
    await turnSwitchOn();
    await pressControl('Continue');

    await pressControl('Settings');

    expect(device.push.calls).toContain('openSystemSettings');
  });

  test('tapping a reminder opens Continue Learning', async () => {
    device.server.getSyncStore().saveRecords([buildProgress()]);
    await renderApp('profile/reminder', device);

    await act(() => device.push.tapReminder());

    expect(await screen.findByText(/Continue learning/)).toBeOnTheScreen();
  });
});
