import { replaceLoneSurrogates, truncateText } from '@/domain/common/text';

test.each([
  ['a whole emoji', 'a🎉', 'a🎉'],
  ['a first half', 'a\ud83c', 'a\ufffd'],
  ['a second half', '\udf89a', '\ufffda'],
  ['a half before a whole emoji', '\ud83c🎉', '\ufffd🎉'],
])('replaceLoneSurrogates handles %s', (_description, text, expectedText) => {
  expect(replaceLoneSurrogates(text)).toBe(expectedText);
});

test('truncateText does not cut an emoji in half', () => {
  expect(truncateText('ab🎉cd', 4)).toBe('ab…');
});
