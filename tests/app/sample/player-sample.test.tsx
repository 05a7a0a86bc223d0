import { act, screen } from '@testing-library/react-native';

import { buyPlan, PURCHASE_LABEL, signIn } from './sample-steps';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
import { createSampleDevice } from '../../support/sample-device';
import type { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = createSampleDevice(null);
});

function listenFor(durationSec: number) {
  return act(() => device.audioEngine.advanceTime(durationSec));
}

async function playSample(durationSec: number) {
  await renderApp('titles/test-title/listen?isSample=true', device);
  await screen.findByRole('button', { name: 'Pause' });
  await listenFor(durationSec);
}

test('the sample ends on what comes next', async () => {
  await playSample(61);

  expect(await screen.findByRole('button', { name: PURCHASE_LABEL })).toBeOnTheScreen();
  expect(screen.getByText('Next: Chapter 2')).toBeOnTheScreen();
});

test('closing Plans shows the ended sample and does not open Plans again', async () => {
  await playSample(61);

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Keep listening' })).toBeOnTheScreen();
});

test('Listen again plays the sample from its start', async () => {
  await playSample(61);
  await pressControl('Close');

  await pressControl('Listen again');

  expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 0 });
});

test('a sign-in without a purchase returns to the ended sample in silence', async () => {
  device.billing.purchaseStatus = 'cancelled';
  await playSample(61);
  await pressControl(PURCHASE_LABEL);
  await signIn(device);

  await pressControl('Close');

  expect(await screen.findByRole('button', { name: 'Keep listening' })).toBeOnTheScreen();
  expect(device.audioEngine.isPlaying).toBe(false);
});

test('a purchase plays on from the sample’s end', async () => {
  await playSample(61);

  await buyPlan(device, 'strategist');

  await screen.findByRole('button', { name: 'Pause' });
  expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 60 });
});

test('a purchase plays the locked chapter that led to it', async () => {
  await playSample(10);
  await pressControl('Chapters');
  await pressControl('Chapter 3, 1:00, locked');

  await buyPlan(device, 'strategist');

  await screen.findByRole('button', { name: 'Pause' });
  expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 120 });
});

test('a bookmark is added after signing in', async () => {
  await playSample(10);
  await pressControl('Add bookmark');

  await signIn(device);

  expect(device.server.getSyncStore().getRecords('bookmark')).toMatchObject([{ position: '10' }]);
});

test('a highlight is added after signing in', async () => {
  await playSample(10);
  await pressControl('Highlight');

  await signIn(device);

  expect(device.server.getSyncStore().getRecords('highlight')).toMatchObject([{ text: 'Sentence 3.' }]);
});

test('Read from here opens the sample at the narrated sentence', async () => {
  await playSample(31);

  await pressControl('Read from here');

  expect(await screen.findByText('50% of sample')).toBeOnTheScreen();
});

test('the mini player reopens the sample after a restart', async () => {
  await playSample(20);
  await restartApp('', device);

  await pressControl('Now playing: Handing Over');

  expect(await screen.findByText('0:20')).toBeOnTheScreen();
});

test('a sample that ends in the mini player says so and opens nothing', async () => {
  await playSample(10);
  await pressControl(/^Minimi/);

  await listenFor(51);

  expect(screen.getByText('End of your free sample')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
