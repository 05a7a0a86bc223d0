import { formatBytes } from '@/domain/common/format';

test.each([
  [0, '0 KB'],
  [48_200, '48 KB'],
  [999_999, '1.0 MB'],
  [6_240_000, '6.2 MB'],
  [171_000_000, '171 MB'],
  [1_300_000_000, '1.3 GB'],
])('formats %i bytes as %s', (bytes, expected) => {
  expect(formatBytes(bytes)).toBe(expected);
});
