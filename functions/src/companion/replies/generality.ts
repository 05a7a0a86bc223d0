import { dependsOnContext, hasBalancedQuotes, isNarrative } from './sentence-style';
import type { Sentence } from '../indexing/item-text';
import { isEnglishWord } from '../language/dictionary';
import { splitWords, STOP_WORDS } from '../language/terms';

const LESSON_PATTERN = /\bI (have (learned|found|observed)|learned|believe|(am|grew|became) convinced) that\b/;
const MAXIM_PATTERN =
  /\b(should|must|ought|never|always|whoever|(he|those|one|person|people|man) who|the (best|only|most|secret|surest|greatest)|is (better|not)|no (man|one))\b/i;
const PRESENT_TENSE_PATTERN = /\b(is|are|can(not)?|will|should|must|ought)\b/;
const GENERAL_OPENING_PATTERN =
  /^(An?|People|Nobody|Nothing|Every\w*|Never|Always|Do not|Let|(If|When|Before) you|[A-Z]\w+ (is|are))\b/;
/** People or life in general. After "the" or a possessive, the same words name particular ones. */
const GENERAL_SUBJECT_PATTERN =
  /(?<!\b(the|our|my|his|her|their) (\w+ )?)\b((an?|any|every|no) (\w+ )?(man|woman|person|leader|child)|men who|people|human|mankind|life|character|success|experience)\b/i;

const SENTENCE_END_PATTERN = /[.!。]["”’]?$/;
const DIALOGUE_PATTERN = /^["“]/;
const FRAGMENT_OPENING_PATTERN = /^(By|With|How|About|In regard|\w+[^e]ed)\b/;
const CROSS_REFERENCE_PATTERN =
  /\b(this|these|such|also|here|thus|above|the (following|same|other|second)|in conclusion|too(?=[,.]))\b/i;
const NUMBER_OR_BRACKET_PATTERN = /[\d([]|\b(two|three|four|five|six|nine|twenty|thirty)\b/i;
const PROPER_NOUN_PATTERN = /\w,? \p{Lu}\p{Ll}/u;
const FIRST_PERSON_PATTERN = /\b(I|[Mm]y|me)\b/;
const PAST_FORM_PATTERN = /\wed\b/;
/** Matches a statement about one occasion, as in "She is writing" and "There are ten of us". */
const OCCASION_PATTERN = /\b(is|are) (?!\w*thing)\w{3,}ing\b|^There are\b|\b(today|tomorrow|now|later|fortunately)\b/i;
const MIN_STANDALONE_LENGTH = 35;

/** Words that point at something outside the sentence. Each one makes it less likely to stand alone. */
const REFERRING_WORD_PATTERN = /\b(the|it|its|they|them|their|he|him|his|she|her|we|our|us)\b/gi;
const REFERRING_WORD_FACTOR = 0.93;

/** Each rule multiplies the score of the sentences that it applies to. */
const STYLE_RULES: { factor: number; appliesTo(sentence: Sentence): boolean }[] = [
  { factor: 0.1, appliesTo: ({ text, isEndCut }) => isEndCut || !SENTENCE_END_PATTERN.test(text) },
  { factor: 0.1, appliesTo: ({ text }) => !hasBalancedQuotes(text) },
  { factor: 0.3, appliesTo: dependsOnContext },
  { factor: 0.4, appliesTo: (sentence) => isNarrative(sentence) && !statesLesson(sentence) },
  { factor: 0.4, appliesTo: ({ text }) => DIALOGUE_PATTERN.test(text) },
  { factor: 0.5, appliesTo: ({ text }) => text.length < MIN_STANDALONE_LENGTH },
  { factor: 0.5, appliesTo: startsWithName },
  { factor: 0.6, appliesTo: ({ text }) => CROSS_REFERENCE_PATTERN.test(text) },
  { factor: 0.6, appliesTo: ({ text }) => NUMBER_OR_BRACKET_PATTERN.test(text) },
  { factor: 0.6, appliesTo: ({ text }) => FRAGMENT_OPENING_PATTERN.test(text) },
  { factor: 0.6, appliesTo: ({ text }) => OCCASION_PATTERN.test(text) },
  { factor: 0.6, appliesTo: (sentence) => FIRST_PERSON_PATTERN.test(sentence.text) && !statesLesson(sentence) },
  { factor: 0.7, appliesTo: ({ text }) => PROPER_NOUN_PATTERN.test(text) },
  { factor: 0.7, appliesTo: ({ text }) => PAST_FORM_PATTERN.test(text) && !PRESENT_TENSE_PATTERN.test(text) },
  { factor: 1.2, appliesTo: ({ text }) => PRESENT_TENSE_PATTERN.test(text) },
  { factor: 1.25, appliesTo: ({ text }) => MAXIM_PATTERN.test(text) },
  { factor: 1.25, appliesTo: ({ text }) => GENERAL_OPENING_PATTERN.test(text) },
  { factor: 1.3, appliesTo: ({ text }) => GENERAL_SUBJECT_PATTERN.test(text) },
  { factor: 1.6, appliesTo: statesLesson },
];

/** A name that only introduces a saying, as in "Ada said, …", is not the subject of the sentence. */
function startsWithName({ text }: Sentence): boolean {
  const [firstWord = ''] = splitWords(text);
  return !STOP_WORDS.has(firstWord) && !isEnglishWord(firstWord) && !/["“]/.test(text);
}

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
