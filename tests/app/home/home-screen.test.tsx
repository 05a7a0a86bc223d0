import { screen } from '@testing-library/react-native';

import type { MemberRecord } from '@/domain/sync/records';
import { shiftDate } from '@/services/progress/local-date';

import { buildTitle } from '../../support/catalog-builders';
import { FakeServer } from '../../support/fake-server';
import {
  buildCommitment,
  buildFollow,
  buildHighlight,
  buildProgress,
  buildSession,
} from '../../support/record-builders';
import { pressControl, renderApp, restartApp } from '../../support/render-app';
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

describe('the Today card', () => {
  function renderHome(...records: MemberRecord[]) {
    const device = createReturningDevice();
    device.server.getSyncStore().saveRecords(records);
    return renderApp('', device);
  }

  test('leads with a commitment that is due', async () => {
    await renderHome(buildCommitment({ localDate: '2027-03-01' }), buildHighlight());

    expect(screen.getByText(/^Today · /)).toHaveTextContent('Today · Commitment due');
  });

  test('leads with the daily review when no commitment is due', async () => {
    await renderHome(buildCommitment({ localDate: '2027-03-02' }), buildHighlight());

    expect(screen.getByText(/^Today · /)).toHaveTextContent('Today · Daily review');
  });

  test('opens the follow-up', async () => {
    await renderHome(buildCommitment({ localDate: '2027-03-01' }));

    await pressControl('How did it go?');

    expect(await screen.findByText('It went well')).toBeOnTheScreen();
  });

  test('opens the daily review below a commitment', async () => {
    await renderHome(buildCommitment({ localDate: '2027-03-01' }), buildHighlight());

    await pressControl('Daily review, 1 card · 1 min');

    expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
  });

  test('does not repeat its title under Continue learning', async () => {
    await renderHome();

    expect(await screen.findAllByRole('button', { name: /^Continue Handing Over/ })).toHaveLength(1);
  });

  test('continues the newest title that is not finished', async () => {
    const device = createReturningDevice();
    device.server.items.push(buildTitle({ id: 'finished', name: 'Finished Title' }));
    device.server
      .getSyncStore()
      .saveRecords([buildProgress({ itemId: 'finished', percent: 100, completed: true, updatedAt: 2000 })]);

    await renderApp('', device);

    expect(await screen.findByRole('heading', { name: 'Handing Over' })).toBeOnTheScreen();
  });

  test('shows a commitment and the review at a later launch while every request hangs', async () => {
    const device = await renderHome(buildCommitment({ localDate: '2027-03-01' }), buildHighlight());
    device.adapterOverrides = { fetch: () => new Promise(() => {}) };

    await restartApp('', device);

    expect(screen.getAllByRole('button', { name: /^How did it go|^Daily review/ })).toHaveLength(2);
  });
});

test.each([
  [40, '1 min this week'],
  [9360, '2.6 h this week'],
])('shows %i seconds as "%s" without any progress', async (seconds, name) => {
  const device = new TestDevice();
  device.server.getSyncStore().saveRecords([buildSession({ seconds })]);

  await renderApp('', device);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('leaves a title in progress out of the followed authors’ row', async () => {
  const device = createReturningDevice();
  device.server.getSyncStore().saveRecords([buildFollow()]);

  await renderApp('', device);
  await screen.findByRole('button', { name: /^Continue Handing Over/ });

  expect(screen.queryByText('New from authors you follow')).toBeNull();
});
