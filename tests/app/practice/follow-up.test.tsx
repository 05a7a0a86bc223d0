import { act, fireEvent, screen } from '@testing-library/react-native';

import { askQuestionEndpoint } from '@/domain/companion/companion-endpoints';
import { buildCfiRange } from '@/tests/support/fake-reader-page';
import { flushPromises } from '@/tests/support/flush-promises';
import { buildCommitment, buildCommitmentSource } from '@/tests/support/record-builders';
import { pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { SECOND_VERSION, serveMoves } from '@/tests/support/republished-title';
import { TestDevice } from '@/tests/support/test-device';

import { createCompanionDevice } from '../companion/companion-device';

const FOLLOW_UP_PATH = 'journal/commitment-1';
const ACTION = 'Let Sam run the planning meeting.';
const COMMITMENT = buildCommitment({
  source: buildCommitmentSource({
    location: { format: 'ebook', cfiRange: buildCfiRange(10, 22), contentVersion: 'v1' },
  }),
});

let device: TestDevice;

beforeEach(() => {
  device = createCompanionDevice();
  device.server.clock.nowMs = new Date('2027-03-01T12:00').getTime();
  device.server.getSyncStore().saveRecords([COMMITMENT]);
});

function listCommitments() {
  return [...device.services.records.store.getState().commitment.values()];
}

async function typeNote(text: string) {
  await fireEvent.changeText(screen.getByLabelText('A note for next time'), text);
  await act(flushPromises);
}

describe('the follow-up', () => {
  beforeEach(() => renderApp(FOLLOW_UP_PATH, device));

  test('saves an outcome and a note', async () => {
    await pressControl('It went well', 'radio');
    await typeNote(' Sam was ready. ');

    await pressControl('Save to journal');

    expect(listCommitments()).toMatchObject([{ outcome: 'well', note: 'Sam was ready.' }]);
  });

  test('refuses a note of 5,001 characters', async () => {
    await pressControl('It went well', 'radio');

    await typeNote('x'.repeat(5001));

    expect(screen.getByRole('button', { name: 'Save to journal' })).toBeDisabled();
  });

  test('keeps an unsaved note through a restart', async () => {
    await pressControl('It went well', 'radio');
    await typeNote('Sam was ready.');

    await restartApp(FOLLOW_UP_PATH, device);

    expect(screen.getByLabelText('A note for next time')).toHaveDisplayValue('Sam was ready.');
  });

  test('moves a missed commitment to a new day', async () => {
    await pressControl('I didn’t get to it', 'radio');

    await pressControl('Move to tomorrow');

    expect(listCommitments()).toMatchObject([{ localDate: '2027-03-02', outcome: null }]);
  });

  test('closes a missed commitment with "Let it go"', async () => {
    await pressControl('I didn’t get to it', 'radio');

    await pressControl('Let it go');

    expect(listCommitments()).toMatchObject([{ outcome: 'skipped' }]);
  });

  test('a mixed outcome drafts a question for the companion, and does not send it', async () => {
    await pressControl('It was mixed', 'radio');
    await typeNote('I took over.');

    await pressControl('Save and ask the companion');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue(
      `I tried this: “${ACTION}” It was mixed. I took over. What could I do differently?`,
    );
    expect(device.server.getRequests(askQuestionEndpoint)).toEqual([]);
  });

  test('an edit keeps the date that another device set while the sheet was open', async () => {
    await pressControl('Edit commitment');
    await act(async () => {
      const otherDevice = await new TestDevice(device.server).launchApp();
      otherDevice.services.records.updateRecord(COMMITMENT, { localDate: '2027-03-09' });
      await otherDevice.services.sync.syncRecords();
    });
    device.server.clock.advanceTime(1000);
    await fireEvent.changeText(screen.getByLabelText('What will you do?'), 'Let Priya run it.');

    await pressControl('Save changes');

    expect(listCommitments()).toMatchObject([{ action: 'Let Priya run it.', localDate: '2027-03-09' }]);
  });

  test('Delete removes the commitment', async () => {
    await pressControl('Delete commitment');

    expect(listCommitments()).toEqual([]);
  });

  test('Undo restores a deleted commitment', async () => {
    await pressControl('Delete commitment');

    await pressControl('Undo');

    expect(listCommitments()).toMatchObject([{ action: ACTION }]);
  });
});

test('shows the passage offline and without a plan', async () => {
  device.server.account = { plan: 'none' };
  await renderApp('', device);
  await act(() => device.updateStatus({ isOnline: false }));

  await restartApp(FOLLOW_UP_PATH, device);

  expect(screen.getByText('“Hand over the outcome.”')).toBeOnTheScreen();
});

test('the passage opens on the same sentence of a republished title', async () => {
  device.server.items = [SECOND_VERSION];
  device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'EPUB');
  serveMoves(device.server);
  await renderApp(FOLLOW_UP_PATH, device);

  await pressControl(/Hand over the outcome/, 'link');

  await screen.findByRole('button', { name: 'Contents' });
  expect(device.readerPage.getLastCommand('openBook')?.target).toMatchObject({ cfi: buildCfiRange(1010, 22) });
});

describe('a tapped reminder', () => {
  test('opens its commitment', async () => {
    await renderApp('profile', device);

    await act(() => device.push.tapReminder('commitment-1'));

    expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
  });

  test('opens its commitment when the tap launched the app', async () => {
    device.push.tapReminder('commitment-1');

    await renderApp('', device);

    expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
  });

  test('says so when its commitment was deleted', async () => {
    await renderApp('', device);

    await act(() => device.push.tapReminder('deleted-commitment'));

    expect(screen.getByText('This commitment is gone')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  const EARLIER_ACTION = 'Ask Priya for her view.';

  function setDate(localDate: string) {
    device.server.clock.nowMs = new Date(`${localDate}T12:00`).getTime();
  }

  function saveEarlierCommitment(localDate: string) {
    const commitment = buildCommitment({ id: 'earlier', action: EARLIER_ACTION, localDate, createdAt: 0 });
    device.server.getSyncStore().saveRecords([commitment]);
  }

  test('asks about a commitment whose date has passed', async () => {
    setDate('2027-03-04');

    await renderApp('', device);

    expect(screen.getByText(ACTION)).toBeOnTheScreen();
  });

  test('does not ask again on the next day', async () => {
    setDate('2027-03-04');
    await renderApp('', device);
    setDate('2027-03-05');

    await restartApp('', device);

    expect(screen.queryByText(ACTION)).toBeNull();
  });

  test('still asks after a day on which another screen covered it', async () => {
    setDate('2027-03-04');
    await renderApp('profile', device);
    setDate('2027-03-05');

    await restartApp('', device);

    expect(screen.getByText(ACTION)).toBeOnTheScreen();
  });

  test.each([
    ['are for today', '2027-03-01'],
    ['have passed', '2027-03-04'],
  ])(
    'asks about the second of two commitments that %s once the first is answered',
    async (_description, currentDate) => {
      saveEarlierCommitment('2027-03-01');
      setDate(currentDate);
      await renderApp('', device);
      await pressControl('How did it go?');
      await pressControl('It went well', 'radio');

      await pressControl('Save to journal');

      expect(await screen.findByText(EARLIER_ACTION)).toBeOnTheScreen();
    },
  );

  test('asks about the second of two passed commitments on the day after the first went unanswered', async () => {
    saveEarlierCommitment('2027-02-27');
    setDate('2027-03-04');
    await renderApp('', device);
    setDate('2027-03-05');

    await restartApp('', device);

    expect(screen.getByText(EARLIER_ACTION)).toBeOnTheScreen();
  });
});
