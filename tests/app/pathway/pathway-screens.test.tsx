import { act, fireEvent, screen } from '@testing-library/react-native';

import { NetworkError } from '@/domain/api/api-error';
import { QUESTIONS } from '@/domain/pathway/assessment-questions';
import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';
import { syncEndpoint } from '@/domain/sync/sync';

import { pressAndroidBack, testOnAndroid } from '../../support/android-back';
import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { addPathwayRoutes } from '../../support/fake-pathway-routes';
import { buildPathway } from '../../support/pathway-builders';
import { buildProgress } from '../../support/record-builders';
import { doubleTapButton, pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  addPathwayRoutes(device.server, [buildPathway()]);
});

describe('Assessment', () => {
  async function relaunchWithAnswers(answerCount: number) {
    await device.launchApp();
    device.services.pathways.saveDraftValues(Array(answerCount).fill(0));
    await renderApp('assessment', device);
  }

  test('Continue is disabled until a choice is made', async () => {
    await renderApp('assessment', device);

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('Back shows the previous answer', async () => {
    await renderApp('assessment', device);
    await pressControl(/I manage a team/, 'radio');
    await pressControl('Continue');

    await pressControl('Back');

    expect(screen.getByRole('radio', { name: /I manage a team/ })).toBeChecked();
  });

  testOnAndroid('Android’s Back shows the previous question', async () => {
    await relaunchWithAnswers(3);

    await pressAndroidBack();

    expect(screen.getByText('3 of 12')).toBeOnTheScreen();
  });

  test('starts at the first question when the session ends', async () => {
    await relaunchWithAnswers(11);

    await act(() => device.switchAccount(null));

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
  });

  test('a draft resumes after a restart', async () => {
    await relaunchWithAnswers(3);

    expect(screen.getByText('4 of 12')).toBeOnTheScreen();
  });

  test('a double tap on Continue advances one question', async () => {
    await relaunchWithAnswers(5);

    await doubleTapButton('Continue');

    expect(screen.getByText('7 of 12')).toBeOnTheScreen();
  });

  test('Start over opens the first question without an answer', async () => {
    await relaunchWithAnswers(12);

    await pressControl('Start over');

    expect(screen.getByText('1 of 12')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('Start over can be undone', async () => {
    await relaunchWithAnswers(12);
    await pressControl('Start over');

    await pressControl('Undo');

    expect(device.services.pathways.draftStore.getState().draftValues).toHaveLength(12);
  });

  test('a slider names its value', async () => {
    await relaunchWithAnswers(5);

    await fireEvent(screen.getByLabelText(QUESTIONS[5]!.prompt), 'valueChange', 3);

    expect(screen.getByText('Often')).toBeOnTheScreen();
  });

  test('scores nothing until replacing the current pathway is confirmed', async () => {
    await relaunchWithAnswers(12);

    await pressControl('See my pathway');

    expect(device.server.getRequests(scoreAssessmentEndpoint)).toEqual([]);
  });

  test('a retake moves the old season to Past seasons', async () => {
    await relaunchWithAnswers(12);
    await pressControl('See my pathway');
    await pressControl('Start new season');

    await pressControl('Past seasons');

    expect(await screen.findByText('Season of Focus')).toBeOnTheScreen();
  });

  test('keeps the answers when scoring fails offline', async () => {
    await relaunchWithAnswers(12);
    await device.updateStatus({ isOnline: false });

    await pressControl('See my pathway');
    await pressControl('Start new season');
    await screen.findByText(/You’re offline/);

    expect(device.services.pathways.draftStore.getState().draftValues).toHaveLength(12);
  });
});

describe('Pathway', () => {
  test('shows the reason for the current item', async () => {
    await renderApp('pathway', device);

    expect(await screen.findByLabelText('Current: step 1')).toHaveTextContent(/You want to delegate/);
  });

  test('finishing a title advances it', async () => {
    device.server.getSyncStore().saveRecords([buildProgress({ completed: true })]);

    await renderApp('pathway', device);

    expect(await screen.findByLabelText('Current: step 2')).toBeOnTheScreen();
  });

  test('a skip can be undone', async () => {
    await renderApp('pathway', device);
    await pressControl('Skip');

    await pressControl('Undo');

    expect(screen.getByLabelText('Current: step 1')).toBeOnTheScreen();
  });

  test('the end of the season offers a new assessment', async () => {
    await renderApp('pathway', device);

    await pressControl('Skip');
    await pressControl('Skip');

    expect(screen.getByRole('button', { name: 'Start a new season' })).toBeOnTheScreen();
  });

  test('a double tap on Skip skips one step', async () => {
    await renderApp('pathway', device);

    await doubleTapButton('Skip');

    expect(screen.getByLabelText('Current: step 2')).toBeOnTheScreen();
  });

  test('a skipped step is not done and earns no trophy', async () => {
    device.server.getSyncStore().saveRecords([buildProgress({ completed: true })]);
    await renderApp('pathway', device);

    await pressControl('Skip');

    expect(screen.getByText('Your pathway · 1 of 2 done')).toBeOnTheScreen();
    expect(screen.queryByText('Season complete')).toBeNull();
  });

  test('a skipped step can be restored later', async () => {
    device.server.getSyncStore().saveRecords([buildPathway({ skippedItemIds: ['test-title'], updatedAt: 2000 })]);
    await renderApp('pathway', device);

    await pressControl('Restore Handing Over');

    expect(screen.getByLabelText('Current: step 1')).toBeOnTheScreen();
  });

  test('an unlisted title is skipped and not counted', async () => {
    device.server.items = [buildTitle({ isListed: false }), buildCourse()];

    await renderApp('pathway', device);

    expect(await screen.findByLabelText('Current: step 1')).toHaveTextContent(/Giving Feedback/);
    expect(screen.getByText('Your pathway · 0 of 1 done')).toBeOnTheScreen();
  });

  test('an unlisted title stays current for its buyer', async () => {
    device.server.items = [buildTitle({ isListed: false }), buildCourse()];
    device.server.account = { purchasedTitleIds: ['test-title'] };

    await renderApp('pathway', device);

    expect(await screen.findByLabelText('Current: step 1')).toHaveTextContent(/Handing Over/);
  });

  test('a past season does not show a title that was finished afterwards', async () => {
    await renderApp('pathway', device);
    await act(async () => device.services.pathways.adoptPathway(buildPathway({ seasonName: 'Season of Trust' })));
    await act(async () => device.services.records.setCompleted({ itemId: 'test-title', itemType: 'audio' }, true));

    await pressControl('Past seasons');

    expect(await screen.findByText('0 of 2 done')).toBeOnTheScreen();
  });

  test.each([
    ['Pathway', 'pathway'],
    ['Home', ''],
  ])('%s offers Retry and no assessment when the first sync fails', async (_screenName, path) => {
    device.server.setHandler(syncEndpoint, () => Promise.reject(new NetworkError('no response')));

    await renderApp(path, device);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take the assessment' })).toBeNull();
  });

  test('Home recommends the current item', async () => {
    await renderApp('', device);

    expect(await screen.findByText('Season of Focus · 1 of 2')).toBeOnTheScreen();
  });
});
