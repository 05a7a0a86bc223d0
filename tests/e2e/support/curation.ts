import type { Locator, Page } from '@playwright/test';

import type { Endpoint, EndpointResponse } from '@/domain/api/endpoint';
import { getPathwayRulesEndpoint, publishPathwayRulesEndpoint } from '@/domain/pathway/rules-endpoints';
import { getStorefrontDefinitionEndpoint, publishStorefrontEndpoint } from '@/domain/storefront/definition-endpoints';
import { getTopicListEndpoint, publishTopicListEndpoint } from '@/domain/topic/topic-list';

import { expect, test as siteTest } from './admin-site';
import { sendApiRequest } from './members';

/** For tests tagged `@exclusive`. It restores the storefront, the topics and the pathway rules afterwards. */
export const exclusiveTest = siteTest.extend({
  editor: async ({ editor }, provideFixture) => {
    const { definition } = await sendApiRequest(getStorefrontDefinitionEndpoint, {}, editor);
    const { topics } = await sendApiRequest(getTopicListEndpoint, {}, editor);
    const rules = await sendApiRequest(getPathwayRulesEndpoint, {}, editor);
    await provideFixture(editor);
    await sendApiRequest(publishStorefrontEndpoint, { body: definition! }, editor);
    await sendApiRequest(publishTopicListEndpoint, { body: { topics: topics! } }, editor);
    await sendApiRequest(publishPathwayRulesEndpoint, { body: rules }, editor);
  },
});

/** Changes what `page` receives from `endpoint`, and leaves the shared database as it is. */
export async function editResponses<E extends Endpoint>(
  page: Page,
  endpoint: E,
  editBody: (body: EndpointResponse<E>, url: URL) => EndpointResponse<E>,
) {
  await page.route(
    ({ pathname }) => pathname.endsWith(endpoint.path),
    async (route) => {
      if (route.request().method().toLowerCase() !== endpoint.method) return route.fallback();
      const response = await route.fetch();
      return route.fulfill({ response, json: editBody(await response.json(), new URL(response.url())) });
    },
  );
}

export async function pickItem(page: Page, label: string, itemName: string) {
  await page.getByLabel(label, { exact: true }).fill(itemName);
  // The picker first lists unfiltered items, which move when the result of the search arrives.
  await expect(page.getByRole('listbox', { name: 'Titles and courses' }).getByRole('option')).toHaveText([
    new RegExp(itemName),
  ]);
  await page.getByRole('option', { name: itemName }).click();
}

export async function selectOption(field: Locator, optionName: string) {
  await field.click();
  await field.page().getByRole('option', { name: optionName }).click();
}

export function getSaveButton(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true });
}

export async function saveForm(page: Page) {
  await getSaveButton(page).click();
  await expect(page.getByRole('status').filter({ hasText: /^Saved$/ })).toBeVisible();
}

/** `name` is the row's number and name, such as "2. Hand It Over". */
export function getOrderedRow(page: Page, name: string) {
  return page.getByRole('group', { name });
}
