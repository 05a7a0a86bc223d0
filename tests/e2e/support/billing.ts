import type { Page } from '@playwright/test';

import { getDevUrls } from '@/dev/addresses';
import type { FakeBilling } from '@/dev/billing.fake';
import type { StoreAction } from '@/dev/fake-store/fake-transactions';

import type { Member } from './members';

export function setPurchaseOutcome(page: Page, outcome: FakeBilling['outcome']) {
  return page.evaluate((value) => void (cairnwayDev.billing.outcome = value), outcome);
}

/** Leaves the app for the fake store's page, and acts on the member's newest transaction that offers `action`. */
export async function applyStoreAction(page: Page, { uid }: Member, action: StoreAction) {
  await page.goto(getDevUrls().store);
  await page.getByRole('paragraph').filter({ hasText: uid }).getByRole('button', { name: action }).first().click();
}
