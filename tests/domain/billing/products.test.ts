import { getProductTitleId, getTitleProductId, isPlanUpgrade } from '@/domain/billing/products';

test('a title’s product ID has no hyphen', () => {
  expect(getTitleProductId('your-first-team')).toBe('title.your_first_team');
});

test.each([
  ['title.your_first_team', 'your-first-team'],
  ['title.', null],
  ['title.a.b', null],
  ['plan.explorer.monthly', null],
])('productId "%s" names title %s', (productId, expectedTitleId) => {
  expect(getProductTitleId(productId)).toBe(expectedTitleId);
});

test.each([
  ['plan.visionary.monthly', true],
  ['plan.strategist.annual', false],
  ['plan.explorer.annual', false],
])('from monthly Strategist, "%s" is an upgrade: %s', (productId, isUpgrade) => {
  expect(isPlanUpgrade('plan.strategist.monthly', productId)).toBe(isUpgrade);
});
