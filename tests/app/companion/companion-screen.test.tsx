import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/domain/api/api-error';
import {
  askQuestionEndpoint,
  deleteThreadEndpoint,
  getThreadEndpoint,
  getUsageEndpoint,
  listThreadsEndpoint,
  reportAnswerEndpoint,
} from '@/domain/companion/companion-endpoints';
import { scoreAssessment } from '@/domain/pathway/assessment';
import { createLockedReply, createReply } from '@/functions/src/companion/replies/standard-replies';

import { BOOK_PATH, buildConversation, createCompanionDevice, sendQuestion, setReply, USAGE } from './companion-device';
import { buildAnswers } from '../../support/pathway-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

const getAskRequests = () => device.server.getRequests(askQuestionEndpoint);

beforeEach(() => {
  device = createCompanionDevice();
});

test('asks a guest to sign in', async () => {
  await renderApp('companion', new TestDevice(device.server, null));

  expect(await screen.findByRole('button', { name: 'Sign in to ask' })).toBeOnTheScreen();
});

test('answers a suggested question with a quotation', async () => {
  await renderApp('companion', device);

  await pressControl(/How do I build trust/);

  expect(await screen.findByText('“Name the outcome.”')).toBeOnTheScreen();
});

test('counts down the questions left', async () => {
  await renderApp('companion', device);

  await sendQuestion();

  expect(await screen.findByText('· 16 of 20 left today')).toBeOnTheScreen();
});

test('asks in the scope of the chosen author', async () => {
  await renderApp('companion', device);
  await pressControl('Scope: Whole library');
  await pressControl(/^Author/, 'radio');
  await pressControl(/Ada Stone/, 'radio');

  await sendQuestion();

  expect(getAskRequests()).toMatchObject([{ body: { scope: 'author', scopeId: 'ada-stone' } }]);
});

test('sends a follow-up to the same thread', async () => {
  await renderApp(BOOK_PATH, device);
  await sendQuestion();
  await screen.findByText('“Name the outcome.”');

  await sendQuestion('Tell me more');

  const [first, second] = getAskRequests();
  expect(second!.params).toEqual(first!.params);
});

test('drafts a question from a passage of the Reader', async () => {
  await renderApp(`${BOOK_PATH}&passage=Name%20the%20outcome`, device);

  expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Tell me more about “Name the outcome”');
});

test('names the limit of a question that is too long', async () => {
  await renderApp(BOOK_PATH, device);

  await fireEvent.changeText(await screen.findByLabelText('Your question'), 'a'.repeat(1001));

  expect(screen.getByText('A question can have up to 1,000 characters.')).toBeOnTheScreen();
});

test('keeps the draft when offline', async () => {
  await renderApp(BOOK_PATH, device);
  await screen.findByText('How do I build trust?');
  await act(() => device.updateStatus({ isOnline: false }));

  await sendQuestion();

  await screen.findByText('You’re offline');
  expect(screen.getByLabelText('Your question')).toHaveDisplayValue('How do I delegate?');
});

test('retries with the same IDs, so that the question counts once', async () => {
  device.server.setHandler(askQuestionEndpoint, () => Promise.reject(new ApiError(503, 'unavailable', '')));
  await renderApp(BOOK_PATH, device);
  await sendQuestion();

  await pressControl('Retry');

  const [first, second] = getAskRequests();
  expect(second).toEqual(first);
});

test('offers Visionary after a 429', async () => {
  await renderApp(BOOK_PATH, device);
  await screen.findByText('· 17 left');
  device.server.setHandler(askQuestionEndpoint, () => Promise.reject(new ApiError(429, 'daily_limit_reached', '')));
  device.server.setHandler(getUsageEndpoint, () => ({ ...USAGE, remainingCount: 0 }));

  await sendQuestion();

  expect(await screen.findByRole('button', { name: 'Get 200 a day with Visionary' })).toBeOnTheScreen();
});

test('shows the new limit after an upgrade', async () => {
  await renderApp(BOOK_PATH, device);
  await screen.findByText('· 17 left');
  device.server.account = { plan: 'visionary' };
  device.server.setHandler(getUsageEndpoint, () => ({ ...USAGE, limit: 200, remainingCount: 197 }));

  await act(async () => device.services.account.refreshInBackground());

  expect(await screen.findByText('· 197 left')).toBeOnTheScreen();
});

test('opens Plans from a locked title', async () => {
  device.server.account = { plan: 'none' };
  setReply(device, createLockedReply(['test-title']));
  await renderApp('companion', device);
  await sendQuestion();

  await pressControl(/With Explorer/);

  expect(await screen.findByRole('heading', { name: 'Read Handing Over' })).toBeOnTheScreen();
});

test('reports an answer with the chosen reason', async () => {
  device.server.setHandler(reportAnswerEndpoint, () => ({}));
  await renderApp(BOOK_PATH, device);
  await sendQuestion();

  await pressControl('Report answer');
  await pressControl(/offensive/, 'radio');
  await pressControl('Send report');

  await screen.findByText('Reported. Thank you.');
  expect(device.server.getRequests(reportAnswerEndpoint)).toMatchObject([{ body: { reason: 'offensive' } }]);
});

describe('learning path', () => {
  const getPathway = () => device.services.pathways.store.getState().currentPathway;

  beforeEach(async () => {
    const recommendations = [{ itemId: 'test-title', reason: 'On delegation.' }];
    setReply(device, createReply('learning-path', 'Here is a path.', { recommendations }));
    await renderApp(BOOK_PATH, device);
    await pressControl('Build learning path');
  });

  test('becomes the pathway', async () => {
    await pressControl('Make this my pathway');

    expect(getPathway()?.items).toEqual([
      { itemId: 'test-title', itemType: 'title', order: 0, reason: 'On delegation.' },
    ]);
  });

  test('is asked for with the goals of an earlier season', async () => {
    const items = [{ itemId: 'test-title', itemType: 'title' as const, order: 0, reason: 'First.' }];
    const assessment = { ...scoreAssessment(buildAnswers()), goals: ['trust'] as ['trust'], answers: [], takenAt: 0 };
    await act(async () => device.services.pathways.adoptPathway({ seasonName: 'Footing', items, assessment }));
    await pressControl('Make this my pathway');
    await pressControl('Replace pathway');
    await pressControl('Companion', 'tab');

    await sendQuestion('Build learning path');

    expect(getAskRequests().at(-1)?.body.learner).toEqual({ goals: ['trust'], finishedItemIds: [] });
  });

  test('asks before it replaces a pathway', async () => {
    const items = [{ itemId: 'test-title', itemType: 'title' as const, order: 0, reason: 'First.' }];
    await act(async () => device.services.pathways.adoptPathway({ seasonName: 'Footing', items, assessment: null }));

    await pressControl('Make this my pathway');
    await pressControl('Cancel');

    expect(getPathway()?.seasonName).toBe('Footing');
  });
});

describe('history', () => {
  beforeEach(async () => {
    let threads = [
      { id: 'thread-1', scope: 'general' as const, scopeName: null, firstQuestion: 'Why delegate?', updatedAt: 0 },
    ];
    device.server.setHandler(listThreadsEndpoint, () => ({ threads }));
    device.server.setHandler(getThreadEndpoint, () => buildConversation('Why delegate?'));
    device.server.setHandler(deleteThreadEndpoint, () => {
      threads = [];
      return {};
    });
    await renderApp(BOOK_PATH, device);
    await pressControl('Past conversations');
  });

  test('reopens a thread of another scope', async () => {
    await pressControl(/Why delegate\?.*General/);

    expect(await screen.findByText('“Name the outcome.”')).toBeOnTheScreen();
  });

  test('deletes a thread after confirmation', async () => {
    await pressControl('Delete “Why delegate?”');
    await pressControl('Delete');

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });
});
