import { screen } from '@testing-library/react-native';

import { shiftDate } from '@/services/progress/local-date';

import { FakeServer } from '../../support/fake-server';
import { buildProgress, buildSession } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

function createReturningDevice() {
  const device = new TestDevice();
  device.server.account = { plan: 'strategist' };
  device.server.getSyncStore().saveRecords([buildProgress({ position: '70' })]);
  return device;
}

test.each(['Sign in', 'Take the assessment'])('offers a guest "%s"', async (name) => {
  await renderApp('', new TestDevice(new FakeServer(), null));

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('invites a member without progress to start a first title', async () => {
  await renderApp();

  expect(await screen.findByText('Start your first title')).toBeOnTheScreen();
});

test('Continue Learning resumes at the stored position', async () => {
  const device = await renderApp('', createReturningDevice());

  await pressControl(/^Continue Handing Over/);

  // Resuming after a long pause rewinds 7 s from the stored 70.
  expect(device.services.playback.store.getState()).toMatchObject({ status: 'playing', positionSec: 63 });
});

test('shows Continue Learning at a later launch while every request hangs', async () => {
  const device = await renderApp('', createReturningDevice());
  await screen.findByRole('button', { name: /^Continue Handing Over/ });
  await screen.unmount();
  device.adapterOverrides = { fetch: () => new Promise(() => {}) };

  await renderApp('', device);

  expect(screen.getByRole('button', { name: /^Continue Handing Over/ })).toBeOnTheScreen();
});

test('makes as many requests with ten years of sessions as with one week', async () => {
  async function countRequests(dayCount: number) {
    const device = createReturningDevice();
    const dates = Array.from({ length: dayCount }, (_, daysAgo) => shiftDate('2027-03-01', -daysAgo));
    device.server.getSyncStore().saveRecords(dates.map((localDate) => buildSession({ id: localDate, localDate })));
    await device.launchApp();
    const requestSpy = jest.spyOn(device.server, 'handleRequest');
    await renderApp('', device);
    await screen.findByRole('button', { name: /^Continue Handing Over/ });
    await screen.unmount();
    return requestSpy.mock.calls.length;
  }

  expect(await countRequests(3650)).toBe(await countRequests(7));
});
