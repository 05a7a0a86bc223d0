import { formatInteger } from '@/domain/common/format';

test.each([
  [0, '0'],
  [999, '999'],
  [1000, '1,000'],
  [1_234_567, '1,234,567'],
])('formats %i as %s', (value, expected) => {
  expect(formatInteger(value)).toBe(expected);
});
