import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildCourse, buildTitle } from '../../support/catalog-builders';
import { buildPathway } from '../../support/pathway-builders';
import { renderApp } from '../../support/render-app';
import { TestDevice } from '../../support/test-device';

const OTHER_TITLE_STEP = { itemId: 'other-title', itemType: 'title', order: 1, reason: 'You want focus.' } as const;

let device: TestDevice;

beforeEach(() => {
  device = new TestDevice();
  device.server.items = [buildTitle(), buildCourse(), buildTitle({ id: 'other-title' })];
});

/** The default pathway has two steps: the title `test-title` and the course `test-course`. */
async function renderWithPathway(path: string, pathway = buildPathway()) {
  device.server.getSyncStore().saveRecords([pathway]);
  await renderApp(path, device);
}

const findSelectedPlan = () => screen.findByRole('radio', { name: /^(Explorer|Strategist|Visionary)/, checked: true });

test.each([
  'Explorer, $47.99 a year, Ebooks, 20 questions a day',
  'Strategist, $95.99 a year, Ebooks, audiobooks, courses, 20 questions a day',
  'Visionary, $159.99 a year, Ebooks, audiobooks, courses, worksheets, 200 questions a day',
])('a column reads "%s"', async (name) => {
  await renderApp('plans', device);

  expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
});

test.each([/^Explorer.*1 of 2 pathway steps/, /^Strategist.*All 2 pathway steps/])(
  'a column counts the pathway steps that it opens: %s',
  async (name) => {
    await renderWithPathway('plans');

    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  },
);

test('counts the steps of a guest’s pathway', async () => {
  device.auth.setUid(null);
  await device.launchApp();
  device.services.pathways.adoptPathway(buildPathway());

  await renderApp('plans', device);

  expect(await screen.findByRole('radio', { name: /^Explorer.*1 of 2 pathway steps/ })).toBeOnTheScreen();
});

test('counts a purchased audiobook as open with every plan', async () => {
  device.server.items = [buildTitle({ hasEbook: false, ebook: null }), buildCourse()];
  device.server.account = { purchasedTitleIds: ['test-title'] };

  await renderWithPathway('plans');

  expect(await screen.findByRole('radio', { name: /^Explorer.*1 of 2 pathway steps/ })).toBeOnTheScreen();
});

describe('preselects', () => {
  test('the plan that opens every step, for a locked step of the pathway', async () => {
    await renderWithPathway('plans?itemId=test-title&format=ebook');

    expect(await findSelectedPlan()).toHaveAccessibleName(/^Strategist/);
  });

  test('the plan of the locked format, for a title outside the pathway', async () => {
    await renderWithPathway('plans?itemId=other-title&format=ebook');

    expect(await findSelectedPlan()).toHaveAccessibleName(/^Explorer/);
  });

  test('the plan of the locked format, when the pathway needs less', async () => {
    await renderWithPathway('plans?itemId=other-title&format=audio', buildPathway({ items: [OTHER_TITLE_STEP] }));

    expect(await findSelectedPlan()).toHaveAccessibleName(/^Strategist/);
  });

  test('Explorer without a trigger, when the pathway has only ebooks', async () => {
    await renderWithPathway('plans', buildPathway({ items: [OTHER_TITLE_STEP] }));

    expect(await findSelectedPlan()).toHaveAccessibleName(/^Explorer/);
  });

  test('no higher plan for a skipped step', async () => {
    await renderWithPathway('plans', buildPathway({ skippedItemIds: ['test-course'] }));

    expect(await findSelectedPlan()).toHaveAccessibleName(/^Explorer/);
  });
});

test('with large text, each plan is a card that spells out its features', async () => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 2 });

  await renderApp('plans', device);

  expect(await screen.findByText('Ebooks, 20 questions a day')).toBeOnTheScreen();
});
