import { screen } from '@testing-library/react-native';

import { scoreAssessmentEndpoint } from '@/domain/pathway/pathway-endpoints';

import { addPathwayRoutes } from '../../support/fake-pathway-routes';
import { buildAssessment, buildPathway } from '../../support/pathway-builders';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const PAST_SEASON = buildPathway({ id: 'past', assessment: buildAssessment([2, 3, 3, 3, 4, 2], 1000) });
const SEASON = buildPathway({ id: 'current', createdAt: 2000, assessment: buildAssessment([2, 5, 4, 3, 3, 3], 2000) });

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  addPathwayRoutes(device.server, [PAST_SEASON, SEASON]);
});

test('Pathway opens the result from its summary', async () => {
  await renderApp('pathway', device);

  await pressControl('Self-assessment result. Your strength: Focus. Your growth edge: Feedback');

  expect(screen.getByRole('heading', { name: 'Your six habits' })).toBeOnTheScreen();
});

test('a screen reader hears each rating and its change', async () => {
  await renderApp('seasons/current/result', device);

  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Feedback: Rarely, 2 of 5',
    'Focus: Almost always, 5 of 5, up 2 since last season',
    'Decisions: Often, 4 of 5, up 1 since last season',
    'Delegation: Sometimes, 3 of 5',
    'Resilience: Sometimes, 3 of 5, down 1 since last season',
    'Coaching: Sometimes, 3 of 5, up 1 since last season',
  ]);
});

test('says that it is a self-rating', async () => {
  await renderApp('seasons/current/result', device);

  expect(screen.getByText(/self-rating/)).toBeOnTheScreen();
});

test('a past season opens its own result', async () => {
  await renderApp('seasons', device);

  await pressControl(/^Self-assessment result/);

  expect(screen.getByText('After a hard day, you can often switch off and sleep.')).toBeOnTheScreen();
});

test('shows after a cold start offline', async () => {
  await renderApp('pathway', device);
  await device.updateStatus({ isOnline: false });

  await restartApp('seasons/current/result', device);

  expect(screen.getAllByRole('img')).toHaveLength(6);
});

test('a link to an unknown season says so', async () => {
  await renderApp('seasons/unknown/result', device);

  expect(screen.getByText('No result here')).toBeOnTheScreen();
});

test('a guest sees the result after the last question', async () => {
  const guestDevice = new TestDevice(device.server, null);
  device.server.setHandler(scoreAssessmentEndpoint, () => SEASON);
  await guestDevice.launchApp();
  guestDevice.services.pathways.saveDraftValues(Array(12).fill(0));
  await renderApp('assessment', guestDevice);

  await pressControl('See my pathway');

  expect(await screen.findByRole('button', { name: /Your strength: Focus/ })).toBeOnTheScreen();
});
