import { screen } from '@testing-library/react-native';

import type { MemberRecord } from '@/domain/sync/records';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { addPathwayRoutes } from '../../support/fake-pathway-routes';
import { buildPathway } from '../../support/pathway-builders';
import { buildCommitment, buildProgress } from '../../support/record-builders';
import { pressControl, renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  addPathwayRoutes(device.server, [buildPathway()]);
  device.server.items = [buildTitle({ readingSec: 3600 }), buildCourse()];
});

describe('the steps', () => {
  test('show their lengths', async () => {
    await renderApp('pathway', device);

    expect(await screen.findAllByText(/^(1 h read|4 lessons)$/)).toHaveLength(2);
  });

  test('add up to the season’s time', async () => {
    await renderApp('pathway', device);

    expect(await screen.findByText('2 steps · about 1 h 4 min')).toBeOnTheScreen();
  });

  test('give no total when one length is unknown', async () => {
    device.server.items = [buildTitle({ readingSec: 0, durationSec: 0 }), buildCourse()];

    await renderApp('pathway', device);

    expect(await screen.findByText('2 steps')).toBeOnTheScreen();
  });

  test.each([
    ['none', ['Needs Explorer', 'Needs Strategist']],
    ['explorer', ['Needs Strategist']],
    ['strategist', []],
  ] as const)('on the plan %s show the locks %j', async (plan, expectedLabels) => {
    device.server.account = { plan };

    await renderApp('pathway', device);
    await screen.findByLabelText('Current: step 1');

    expect(screen.queryAllByText(/^Needs/).map(({ props }) => props.children)).toEqual(expectedLabels);
  });
});

describe('the end of a season', () => {
  const TRIED_COMMITMENT = buildCommitment({ outcome: 'well', localDate: '2020-01-10' });

  async function renderEndedSeason(records: MemberRecord[]) {
    const endedSeason = buildPathway({ skippedItemIds: ['test-course'], updatedAt: 2000 });
    device.server.getSyncStore().saveRecords([endedSeason, buildProgress({ completed: true }), ...records]);
    await renderApp('pathway', device);
  }

  test('shows what was finished', async () => {
    await renderEndedSeason([]);

    expect(await screen.findByRole('button', { name: 'Open Handing Over' })).toBeOnTheScreen();
  });

  test('shows what was tried', async () => {
    await renderEndedSeason([TRIED_COMMITMENT]);

    expect(await screen.findByText('Let Sam run the planning meeting.')).toBeOnTheScreen();
  });

  test('leads to the journal for more than three commitments', async () => {
    await renderEndedSeason(['a', 'b', 'c', 'd'].map((id) => ({ ...TRIED_COMMITMENT, id })));

    await pressControl('1 more in your journal');

    expect(await screen.findByText('4 commitments')).toBeOnTheScreen();
  });

  test('is kept with the past season, without later commitments', async () => {
    const nextSeason = buildPathway({ id: 'next', createdAt: Date.parse('2020-02-01') });
    const laterCommitment = { ...TRIED_COMMITMENT, id: 'later', localDate: '2020-02-10' };
    device.server.getSyncStore().saveRecords([nextSeason, TRIED_COMMITMENT, laterCommitment]);

    await renderApp('seasons', device);

    expect(await screen.findByText('Tried · 1 idea')).toBeOnTheScreen();
  });
});
