import type { Insights } from '@/domain/companion/insight-endpoints';
import { openReport, reportAnswer } from '@/tests/e2e/support/admin-guide';
import { openSite, test } from '@/tests/e2e/support/admin-site';
import { getButton, getHeading } from '@/tests/e2e/support/controls';
import { refuseRequests } from '@/tests/e2e/support/faults';

import { captureSiteState } from '../support/capture-state';

const INSIGHTS_URL_PATTERN = '**/v1/companion-insights?*';
const REPORTS_URL_PATTERN = '**/v1/companion-reports?*';

const SITUATION_COUNTS = [
  ['pay-structure', 84, 53],
  ['layoffs', 61, 49],
  ['remote-policy', 47, 43],
  ['board-governance', 33, 35],
  ['own-pay', 26, 8],
  ['leave-and-benefits', 17, 16],
  ['onboarding', 11, 11],
  ['remote-team', 1, 0],
] as const;

/** Months of questions cannot be asked in a test. */
const INSIGHTS: Insights = {
  current: { questionCount: 2318, notFoundCount: 279 },
  previous: { questionCount: 2033, notFoundCount: 305 },
  notFoundSituationCount: 8,
  uncoveredSituations: SITUATION_COUNTS.map(([situationId, questionCount, previousCount]) => ({
    situationId,
    questionCount,
    previousCount,
  })),
};

test('Companion insights', async ({ page, editor }) => {
  const notFoundQuestion = 'How do I set salaries, raises and bonuses?';
  await reportAnswer('What should I read about trust?');
  await reportAnswer(notFoundQuestion);
  await reportAnswer('My best engineer is rude in code reviews. Should I talk to him about it in private?');
  await page.route(INSIGHTS_URL_PATTERN, (route) => route.fulfill({ json: INSIGHTS }));
  await openSite(page, editor, '/companion');
  await page.getByRole('table').waitFor();
  await page.getByRole('article').waitFor();
  await captureSiteState(page, 'site-companion');

  await page.getByText('The rest of the answer').click();
  await captureSiteState(page, 'site-companion-answer');

  await getButton(page, 'Setting pay').click();
  await page.getByLabel('Title or course').fill('Your First Team');
  await page.getByRole('option', { name: 'Your First Team' }).click();
  await page.getByLabel('Where to tag').waitFor();
  await captureSiteState(page, 'site-companion-tag');
  await getButton(page, 'Cancel').click();

  await (await openReport(page, notFoundQuestion)).getByRole('button', { name: 'Mark resolved' }).click();
  await page.getByText('Report resolved.').waitFor();
  await getButton(page, 'Resolved').click();
  await getButton(page, 'Reopen').waitFor();
  await captureSiteState(page, 'site-companion-resolved');

  for (let index = 1; index <= 9; index += 1) await reportAnswer(`How do I delegate task ${index}?`);
  await page.reload();
  await getButton(page, 'Older').scrollIntoViewIfNeeded();
  await captureSiteState(page, 'site-companion-pages');
});

test('Companion insights without data', async ({ page, editor }) => {
  await page.route(/\/v1\/companion-/, () => {});
  await openSite(page, editor, '/companion');
  await captureSiteState(page, 'site-companion-loading');

  await refuseRequests(page, '**/v1/companion-*', 503, 'unavailable');
  await page.reload();
  await getButton(page, 'Retry').nth(1).waitFor();
  await captureSiteState(page, 'site-companion-failed');

  const noCounts = { questionCount: 0, notFoundCount: 0 };
  const json: Insights = { current: noCounts, previous: noCounts, notFoundSituationCount: 0, uncoveredSituations: [] };
  await page.route(INSIGHTS_URL_PATTERN, (route) => route.fulfill({ json }));
  await page.route(REPORTS_URL_PATTERN, (route) => route.fulfill({ json: { reports: [], items: [], openCount: 0 } }));
  await page.reload();
  await getHeading(page, 'No open reports').waitFor();
  await captureSiteState(page, 'site-companion-empty');

  await page.route(INSIGHTS_URL_PATTERN, (route) => route.fulfill({ json: { ...INSIGHTS, uncoveredSituations: [] } }));
  await page.reload();
  await getHeading(page, 'No gaps').waitFor();
  await captureSiteState(page, 'site-companion-no-gaps');
});
