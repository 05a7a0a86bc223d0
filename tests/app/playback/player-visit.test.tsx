import { act, screen } from '@testing-library/react-native';

import { buildTitle } from '../../support/catalog-builders';
import { buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

describe('a visit to 130 s with 20 s stored', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = new TestDevice();
    device.server.account = { plan: 'strategist' };
    device.server.items = [buildTitle()];
    device.server.getSyncStore().saveRecords([buildProgress({ position: '20' })]);
    await renderApp('titles/test-title/listen?startSec=130&isVisit=true', device);
    await screen.findByRole('button', { name: 'Pause' });
    await act(() => device.audioEngine.advanceTime(10));
  });

  test('names the stored position', () => {
    expect(screen.getByText('Your place is 0:20 in Chapter 1')).toBeOnTheScreen();
  });

  test('Return plays the stored position', async () => {
    await pressControl('Return');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 20 });
  });

  test('"Continue here" stores the visited position', async () => {
    await pressControl('Continue here');

    expect(device.services.records.getProgress('audio', 'test-title')?.position).toBe('140');
  });
});
