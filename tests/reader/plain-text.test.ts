import { getTextAfter, getTextBefore, joinParagraphs } from '@/reader/plain-text';

const TEXT = 'Name the outcome before the owner.';

test('the text before an offset starts at a whole word', () => {
  expect(getTextBefore(TEXT, 17, 10)).toBe('…outcome ');
});

test('the text after an offset ends at a whole word', () => {
  expect(getTextAfter(TEXT, 0, 12)).toBe('Name the…');
});

test('text that reaches the end has no ellipsis', () => {
  expect(getTextAfter(TEXT, 24, 50)).toBe('the owner.');
});

test('paragraphs lose their indentation and empty ones are dropped', () => {
  expect(joinParagraphs(['\tFirst\n\tline.', ' ', 'Second.'])).toBe('First line.\n\nSecond.');
});
