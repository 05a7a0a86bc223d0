import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { calculateSum } from '@/domain/common/math';
import { buildHighlight, buildReview, buildSchedule } from '@/tests/support/record-builders';
import { doubleTapButton, pressControl, renderApp, restartApp } from '@/tests/support/render-app';
import { createReviewDevice } from '@/tests/support/review-device';
import { TestDevice } from '@/tests/support/test-device';

async function answerIdeas(ideaCount: number, buttonName = 'Got it') {
  for (let index = 0; index < ideaCount; index += 1) {
    await pressControl('Show the idea');
    await pressControl(buttonName);
  }
}

async function renderReview(ideaCount: number) {
  const device = await renderApp('review', createReviewDevice(ideaCount));
  await screen.findByText('Question 1');
  return device;
}

function renderHighlightReview(...otherRecords: ReturnType<typeof buildReview>[]) {
  const device = new TestDevice();
  device.server.getSyncStore().saveRecords([buildHighlight({ note: 'Say this on Monday' }), ...otherRecords]);
  return renderApp('review', device);
}

describe('an idea', () => {
  test('starts with its question alone', async () => {
    await renderReview(2);

    expect(screen.queryByText(/^Headline|^Explanation|Quotation/)).toBeNull();
  });

  test.each([
    'Headline 1',
    'Explanation 1',
    '“Quotation 1”',
    'Study guide · AI-drafted',
    'Back tomorrow',
    'Back in 3 days',
  ])('shows "%s" once revealed', async (text) => {
    await renderReview(2);

    await pressControl('Show the idea');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('links to its passage', async () => {
    const device = await renderReview(2);
    device.fileStore.remoteFiles.set('content/test-title/ebook/book.epub', 'book');
    await pressControl('Show the idea');

    await pressControl('Open the passage in Handing Over');

    expect(await screen.findByRole('button', { name: 'Contents' })).toBeOnTheScreen();
  });

  test('opens Try this with its action', async () => {
    await renderReview(2);
    await pressControl('Show the idea');

    await pressControl('Try this');

    expect(await screen.findByDisplayValue('Action 1')).toBeOnTheScreen();
  });

  test('returns the next day after Again', async () => {
    const device = await renderReview(1);
    await answerIdeas(1, 'Again');
    device.server.clock.advanceTime(millisecondsInDay);

    await restartApp('review', device);

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });

  test('is not answered by a double tap on "Show the idea"', async () => {
    await renderReview(2);

    await doubleTapButton('Show the idea', 'Got it');

    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

test('a highlight shows its passage and its note', async () => {
  await renderHighlightReview();

  expect(screen.getByText('Hand over the outcome.')).toBeOnTheScreen();
  expect(screen.getByText('Say this on Monday')).toBeOnTheScreen();
});

describe('the daily limit', () => {
  test('ends the review after five cards', async () => {
    await renderReview(7);

    await answerIdeas(5);

    expect(screen.getByText('You went through 5 cards. Your next review is tomorrow.')).toBeOnTheScreen();
  });

  test('holds after a restart', async () => {
    const device = await renderReview(7);
    await answerIdeas(5);

    await restartApp('review', device);

    expect(screen.getByText('Done for today')).toBeOnTheScreen();
  });

  test('holds on a second device', async () => {
    const { server } = await renderReview(7);
    await answerIdeas(2);
    await screen.unmount();

    await renderApp('review', new TestDevice(server));

    expect(await screen.findByText('3 of 5')).toBeOnTheScreen();
  });
});

describe('a retired card', () => {
  test('does not return', async () => {
    const device = await renderReview(2);
    await pressControl('Retire this card');
    device.server.clock.advanceTime(millisecondsInDay);

    await restartApp('review', device);

    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  test('returns with Undo', async () => {
    await renderReview(2);
    await pressControl('Retire this card');

    await pressControl('Undo');

    expect(screen.getByText('Question 1')).toBeOnTheScreen();
  });
});

describe('learning time', () => {
  async function measureReviewSec(...stepDurationsMs: number[]) {
    const device = await renderReview(2);
    for (const [index, durationMs] of stepDurationsMs.entries()) {
      if (index > 0) await pressControl('Show the idea');
      device.server.clock.advanceTime(durationMs);
    }
    await act(() => device.updateStatus({ isForeground: false }));
    const sessions = [...device.services.records.store.getState().session.values()];
    return calculateSum(sessions.map(({ seconds }) => seconds));
  }

  test('stops after three idle minutes', async () => {
    expect(await measureReviewSec(10 * millisecondsInMinute)).toBe(180);
  });

  test('continues after a tap', async () => {
    expect(await measureReviewSec(2 * millisecondsInMinute, 2 * millisecondsInMinute)).toBe(240);
  });
});

test('explains where cards come from when there are none', async () => {
  await renderApp('review');

  expect(await screen.findByText('Nothing to review yet')).toBeOnTheScreen();
});

test('names the next review when no card is due', async () => {
  await renderHighlightReview(buildReview({ schedule: buildSchedule({ dueDate: '2027-03-05' }) }));

  expect(await screen.findByText('Your next review is in 4 days.')).toBeOnTheScreen();
});

describe.each([
  { name: 'the review', path: 'review', errorText: 'That didn’t load', loadedText: 'Question 1' },
  { name: 'Home', path: '', errorText: 'Your daily review didn’t load', loadedText: '2 ideas to revisit' },
])('$name, after a failed request for the ideas', ({ path, errorText, loadedText }) => {
  beforeEach(async () => {
    const device = createReviewDevice(2);
    const handleRequest = device.server.handleRequest.bind(device.server);
    const requestSpy = jest
      .spyOn(device.server, 'handleRequest')
      .mockImplementation(async (url, init) =>
        url.endsWith('/ideas') ? new Response('', { status: 503 }) : handleRequest(url, init),
      );
    await renderApp(path, device);
    await screen.findByText(errorText);
    requestSpy.mockRestore();
  });

  test('loads when Retry is pressed', async () => {
    await pressControl('Retry');

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });

  test('loads automatically', async () => {
    await act(() => jest.advanceTimersByTimeAsync(2000));

    expect(await screen.findByText(loadedText)).toBeOnTheScreen();
  });
});
