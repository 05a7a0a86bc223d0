import { getButton, selectTab } from './support/controls';
import { isBackendUrl } from './support/faults';
import { expect, test } from './support/fixtures';
import { createMember, launchAsMember, readServerRecords } from './support/members';

test(
  'check 12: a downloaded title plays offline and syncs afterwards',
  { tag: '@acceptance' },
  async ({ page, context }) => {
    const member = await createMember({ plan: 'strategist' });
    await launchAsMember(page, member, '/titles/hand-it-over');
    await getButton(page, 'Download').click();
    await getButton(page, /^Downloaded/).waitFor();

    await context.route(isBackendUrl, (route) => route.abort());
    await page.goto('/library');
    await selectTab(page, 'Downloads');
    await context.setOffline(true);

    await getButton(page, /^Hand It Over/).click();
    await getButton(page, 'Listen').click();
    await page.getByText(/^0:(0[3-9]|[1-5]\d)$/).waitFor();
    await getButton(page, 'Pause').click();
    expect(await readServerRecords(member, 'progress')).toEqual([]);

    await context.unrouteAll();
    await context.setOffline(false);

    await expect
      .poll(async () => Number((await readServerRecords(member, 'progress'))[0]?.position))
      .toBeGreaterThan(2);
  },
);
