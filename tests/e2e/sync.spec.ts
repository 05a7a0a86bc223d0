import { getButton } from './support/controls';
import { refuseRequests } from './support/faults';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords } from './support/members';
import { createListener } from './support/playback';
import { launchReader, selectWords } from './support/reader';

test('a first sync that failed recovers without a tap', async ({ page }) => {
  await refuseRequests(page, '**/v1/sync', 503, 'unavailable');
  await launchAsMember(page, await createListener('your-first-team', 60));
  await page.getByText('Your progress didn’t load').waitFor();

  await page.unrouteAll();

  await expect(getButton(page, /^Continue Your First Team/)).toBeVisible({ timeout: 20_000 });
});

test('a note from one device and a colour from another both reach the server', async ({ page, secondDevice }) => {
  const member = await launchReader(page, 'hand-it-over');
  await selectWords(page, 10, 4);
  await getButton(page, 'Highlight yellow').click();
  await expect.poll(() => readServerRecords(member, 'highlight')).toHaveLength(1);
  await launchAsMember(secondDevice, member, '/library?section=highlights');
  await getButton(secondDevice, 'Delete highlight').waitFor();

  for (const [device, changes] of [
    [page, { note: 'Try this \ud83c' }],
    [secondDevice, { color: 'pink' }],
  ] as const) {
    await device.evaluate(async (fields) => {
      const { records, sync } = cairnwayDev.getServices()!;
      records.updateRecord([...records.store.getState().highlight.values()][0]!, fields);
      await sync.syncRecords();
    }, changes);
  }

  expect(await readServerRecords(member, 'highlight')).toMatchObject([{ note: 'Try this \ufffd', color: 'pink' }]);
});

test('a title saved by a refused version syncs after the update', async ({ page }) => {
  const member = await createMember();
  await launchAsMember(page, member, '/titles/hand-it-over');
  await getButton(page, 'Save').waitFor();
  await refuseRequests(page, '**/api/v1/**', 426, 'update_required');
  await getButton(page, 'Save').click();
  await getButton(page, 'Update now').waitFor();

  await page.unrouteAll();
  await page.reload();

  await expect.poll(() => readServerRecords(member, 'savedTitle')).toMatchObject([{ titleId: 'hand-it-over' }]);
});
