import type { IdeaCitation } from '@/domain/guide/guide-endpoints';
import { selectSuggestion, suggestFromHighlight, suggestFromIdea } from '@/services/practice/suggestions';
import { buildTitle } from '@/tests/support/catalog-builders';
import { buildCommitment, buildCommitmentSource, buildHighlight } from '@/tests/support/record-builders';

function buildCitation(snippet: string, isKey = true): IdeaCitation {
  return {
    titleId: 'test-title',
    contentVersion: 'v1',
    chapter: 0,
    chapterName: 'Chapter 1',
    snippet,
    cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:9)',
    startSec: 12,
    isStartCut: false,
    isEndCut: false,
    idea: { id: 'idea', headline: '', explanation: '', question: '', action: 'Wait.', isAiDrafted: true, isKey },
  };
}

test.each([
  ['an ebook', {}, { format: 'ebook', cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:9)', contentVersion: 'v1' }],
  ['an audiobook', { cfiRange: null }, { format: 'audio', startSec: 12, contentVersion: 'v1' }],
  ['a lesson', { cfiRange: null, lessonId: 'lesson-1' }, { format: 'course', lessonId: 'lesson-1', startSec: 12 }],
])('locates an idea in %s', (_description, fields, expectedLocation) => {
  const { source } = suggestFromIdea(buildTitle(), { ...buildCitation('Say it.'), ...fields });

  expect(source.location).toEqual(expectedLocation);
});

test('shortens the longest highlight and note to the limits of a commitment', () => {
  const { source, action } = suggestFromHighlight(buildHighlight({ text: 'x'.repeat(5000), note: 'y'.repeat(5000) }));

  expect([source.passage.length, action.length]).toEqual([1000, 300]);
});

describe('selectSuggestion', () => {
  const citations = [buildCitation('Minor.', false), buildCitation('First key.'), buildCitation('Second key.')];

  test('prefers a key idea', () => {
    expect(selectSuggestion(buildTitle(), citations, [])?.source.passage).toBe('First key.');
  });

  test('skips an idea that the member has committed to', () => {
    const commitment = buildCommitment({ source: buildCommitmentSource({ passage: 'First key.' }) });

    expect(selectSuggestion(buildTitle(), citations, [commitment])?.source.passage).toBe('Second key.');
  });
});
