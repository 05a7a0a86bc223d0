import { exportAccountEndpoint } from '@/domain/account/account-endpoints';
import { createReleaseDevice } from '@/tests/support/release-fixtures';
import { TestDevice } from '@/tests/support/test-device';

import { createReleaseServer } from '../support/release-server';

let release: Awaited<ReturnType<typeof createReleaseServer>>;

beforeEach(async () => {
  release = await createReleaseServer();
});

async function syncSeasons(device = new TestDevice(undefined, release.member.uid)) {
  await release.connectDevice(device).launchApp();
  await device.services.sync.syncRecords();
  return device.services.pathways.store.getState();
}

async function listExportedPaths() {
  const { documents } = await release.server.sendRequest(exportAccountEndpoint, {}, release.member);
  return Object.keys(documents).filter((documentPath) => documentPath.includes('pathway'));
}

test('a new phone receives both seasons with their skips and answers', async () => {
  const { currentPathway, pastSeasons } = await syncSeasons();

  expect(
    [currentPathway, ...pastSeasons.map(({ pathway }) => pathway)].map((pathway) => [
      pathway?.seasonName,
      pathway?.skippedItemIds,
      pathway?.assessment?.answers.length,
    ]),
  ).toEqual([
    ['Season of Focus', ['handing-over'], 12],
    ['Season of Feedback', ['coaching'], 12],
  ]);
});

test('an upgraded phone receives the past season', async () => {
  const { pastSeasons } = await syncSeasons(createReleaseDevice('member', { uid: release.member.uid }));

  expect(pastSeasons).toMatchObject([{ pathway: { seasonName: 'Season of Feedback' } }]);
});

test('a skip that an upgraded phone had not sent reaches a new phone', async () => {
  await syncSeasons(createReleaseDevice('member', { uid: release.member.uid }));

  const { currentPathway } = await syncSeasons();

  expect(currentPathway?.skippedItemIds).toEqual(['coaching', 'handing-over']);
});

test('the export holds each season once, before and after the migration', async () => {
  const pathsBefore = await listExportedPaths();

  await syncSeasons();

  expect([pathsBefore.length, (await listExportedPaths()).length]).toEqual([2, 2]);
});
