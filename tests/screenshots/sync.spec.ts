import { getButton, getHeading, selectTab } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';
import { test } from '@/tests/e2e/support/fixtures';
import { createMember, launchAsMember } from '@/tests/e2e/support/members';

import { captureState } from './support/capture-state';

test('A failed first sync', async ({ page }) => {
  await refuseRequests(page, '**/v1/sync', 503, 'unavailable');
  await launchAsMember(page, await createMember());
  await page.getByText('Your progress didn’t load').waitFor();
  await captureState(page, 'home-first-sync-failed');

  await selectTab(page, 'Library');
  await getHeading(page, 'That didn’t load').waitFor();
  await captureState(page, 'library-first-sync-failed');

  await page.goto('/progress');
  await getHeading(page, 'That didn’t load').waitFor();
  await captureState(page, 'progress-first-sync-failed');

  await page.route('**/v1/sync', () => {});
  await getButton(page, 'Retry').click();
  await captureState(page, 'progress-first-sync');
});

test('A required update', async ({ page }) => {
  await launchAsMember(page, await createMember());
  await getButton(page, '0-day streak').waitFor();
  await refuseRequests(page, '**/api/v1/**', 426, 'update_required');
  await page.reload();
  await getButton(page, 'Update now').waitFor();
  await captureState(page, 'update-required');

  await getButton(page, 'Continue offline').click();
  await getButton(page, 'Update').waitFor();
  await captureState(page, 'home-update-postponed');
});

test('A full account', async ({ page }) => {
  await page.route('**/v1/sync', (route) => {
    const refusal = { status: 'invalid', code: 'limit_exceeded', message: 'limit exceeded' };
    const results = route
      .request()
      .postDataJSON()
      .records.map(() => refusal);
    const json = { results, changes: [], cursor: 0, hasMore: false, serverTime: Date.now() };
    return route.fulfill({ json });
  });
  await launchAsMember(page, await createMember(), '/catalog?topic=Delegation');
  await getButton(page, 'Save Hand It Over').click();

  await selectTab(page, 'Home');
  await page.getByText('Your account’s storage is full').waitFor();
  await captureState(page, 'home-storage-full');
});
