import { act, screen } from '@testing-library/react-native';

import { buildTitle } from '../../support/catalog-builders';
import { FakeServer, MEMBER_UID } from '../../support/fake-server';
import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const TITLE_PATH = 'titles/test-title';

test('shows the length of both formats', async () => {
  await renderApp(TITLE_PATH);

  expect(await screen.findByText('3 chapters · 3 min read · 3 min listen')).toBeOnTheScreen();
});

test('a locked format opens Plans', async () => {
  await renderApp(TITLE_PATH);

  await pressControl('Listen');

  expect(await screen.findByText('Listen to Handing Over')).toBeOnTheScreen();
});

test('a chapter of an audio-only title plays from its start', async () => {
  const device = new TestDevice();
  device.server.items = [buildTitle({ hasEbook: false, ebook: null, minTier: { audio: 'none' } })];
  await renderApp(TITLE_PATH, device);

  await pressControl(/^Chapter 3/);

  expect(device.services.playback.store.getState()).toMatchObject({ positionSec: 120 });
});

test('Mark as finished completes the title and keeps its position', async () => {
  const device = new TestDevice();
  device.server.getSyncStore().saveRecords([buildProgress({ position: '70' })]);
  await renderApp(TITLE_PATH, device);

  await pressControl('Mark as finished');

  expect(device.services.records.getProgress('audio', 'test-title')).toMatchObject({ completed: true, position: '70' });
});

test('Share sends a deep link', async () => {
  const device = await renderApp(TITLE_PATH);

  await pressControl('Share');

  expect(device.shareSheet.sharedTexts).toEqual([
    'Handing Over, by Ada Stone, on Cairnway: cairnway://titles/test-title',
  ]);
});

describe('a guest who taps Save', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await renderApp(TITLE_PATH, new TestDevice(new FakeServer(), null));
    await pressControl('Save');
  });

  test('finds the title saved after signing in', async () => {
    await act(() => device.switchAccount(MEMBER_UID));

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  test('saves nothing at a later sign-in after closing Sign-in', async () => {
    await pressControl('Close');

    await act(() => device.switchAccount(MEMBER_UID));

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

test('Back from a related title returns to the first one', async () => {
  const device = new TestDevice();
  device.server.items = [buildTitle(), buildTitle({ id: 'sequel', name: 'The Sequel' })];
  await renderApp(TITLE_PATH, device);
  await pressControl(/The Sequel/);
  await screen.findByRole('heading', { name: 'The Sequel' });

  await pressControl('Back');

  expect(await screen.findByRole('heading', { name: 'Handing Over' })).toBeOnTheScreen();
});
