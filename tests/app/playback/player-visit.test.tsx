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

  test('"Return to 11%" plays the stored position', async () => {
    await pressControl('Return to 11%');

    expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 20 });
  });

  test('"Continue here" stores the visited position', async () => {
    await pressControl('Continue here');

    expect(device.services.records.getProgress('audio', 'test-title')?.position).toBe('140');
  });
});
