import type { Page } from '@playwright/test';

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).fill(text);
}
