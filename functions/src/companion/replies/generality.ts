import { dependsOnContext, hasBalancedQuotes, isNarrative } from './sentence-style';
import type { Sentence } from '../indexing/title-text';

const LESSON_PATTERN = /\bI (have (learned|found|observed)|learned|believe|(am|grew|became) convinced) that\b/;
const MAXIM_PATTERN =
  /\b(should|must|ought|never|always|whoever|(he|those|one|person|people|man) who|the (best|only|most|secret|surest|greatest)|is (better|not)|no (man|one))\b/i;
const PRESENT_TENSE_PATTERN = /\b(is|are|can(not)?|will|should|must|ought)\b/;
const GENERAL_OPENING_PATTERN =
  /^(An?|People|Nobody|Nothing|Every\w*|Never|Always|Do not|Let|(If|When|Before) you|[A-Z]\w+ (is|are))\b/;
/** Words that point at something outside the sentence. Each one makes it less likely to stand alone. */
const REFERRING_WORD_PATTERN = /\b(the|it|its|they|them|their|he|him|his|she|her|we|our|us)\b/gi;
const REFERRING_WORD_FACTOR = 0.93;

/** Each rule multiplies the score of the sentences that it applies to. */
const STYLE_RULES: { factor: number; appliesTo(sentence: Sentence): boolean }[] = [
  { factor: 0.1, appliesTo: ({ text, isEndCut }) => isEndCut || !/[.!。]["”’]?$/.test(text) },
  { factor: 0.1, appliesTo: ({ text }) => !hasBalancedQuotes(text) },
  { factor: 0.3, appliesTo: dependsOnContext },
  { factor: 0.5, appliesTo: ({ text }) => text.length < 35 },
  { factor: 0.4, appliesTo: (sentence) => isNarrative(sentence) && !statesLesson(sentence) },
  { factor: 0.4, appliesTo: ({ text }) => /^["“]/.test(text) },
  {
    factor: 0.6,
    appliesTo: ({ text }) =>
      /\b(this|these|such|also|here|thus|above|the (following|same|other|second)|in conclusion)\b/i.test(text),
  },
  { factor: 0.6, appliesTo: ({ text }) => /[\d([]|\b(two|three|four|five|six|nine|twenty|thirty)\b/i.test(text) },
  { factor: 0.7, appliesTo: ({ text }) => /\w,? \p{Lu}\p{Ll}/u.test(text) },
  { factor: 0.6, appliesTo: (sentence) => /\b(I|[Mm]y|me)\b/.test(sentence.text) && !statesLesson(sentence) },
  { factor: 1.25, appliesTo: ({ text }) => MAXIM_PATTERN.test(text) },
  { factor: 1.25, appliesTo: ({ text }) => GENERAL_OPENING_PATTERN.test(text) },
  { factor: 0.6, appliesTo: ({ text }) => /^(By|With|How|About|In regard)\b/.test(text) },
  { factor: 0.7, appliesTo: ({ text }) => /\wed\b/.test(text) && !PRESENT_TENSE_PATTERN.test(text) },
  { factor: 1.2, appliesTo: ({ text }) => PRESENT_TENSE_PATTERN.test(text) },
  { factor: 1.6, appliesTo: statesLesson },
];

function statesLesson({ text }: Sentence): boolean {
  return LESSON_PATTERN.test(text);
}

/** Rates how much a sentence reads like a general principle that stands alone. An unremarkable one gets about 1. */
export function rateGenerality(sentence: Sentence): number {
  const referringWordCount = sentence.text.match(REFERRING_WORD_PATTERN)?.length ?? 0;
  return STYLE_RULES.reduce(
    (rating, rule) => (rule.appliesTo(sentence) ? rating * rule.factor : rating),
    REFERRING_WORD_FACTOR ** referringWordCount,
  );
}
