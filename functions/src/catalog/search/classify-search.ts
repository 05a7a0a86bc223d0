import { SITUATIONS } from '@/domain/situations/taxonomy';

import { joinSearchWords, splitSearchWords } from './search-words';
import subjects from './subjects.json';
import { STOP_WORDS } from '../../companion/language/terms';
import { classifyQuery } from '../../companion/situations/classifier';
import type { Classification } from '../../companion/situations/situation-model';

/** The probability that a subject gets when it is the whole query. The classifier supplies the remainder. */
const SUBJECT_PROBABILITY = 0.8;

interface Subject {
  words: string[];
  situationIds: string[];
}

let allSubjects: Subject[] | undefined;

/** Stemming would merge subjects such as "accounting" and "accountability", so only a plural ending is removed. */
function removePlural(word: string): string {
  return word.replace(/(?<=[^s])s$/, '');
}

/** Lists the phrases of subjects.json, and then each situation's ID and short name. */
function getSubjects(): Subject[] {
  allSubjects ??= [
    ...subjects,
    ...SITUATIONS.map(({ id, shortName }) => ({ phrases: [id, shortName], situationIds: [id] })),
  ].flatMap(({ phrases, situationIds }) =>
    phrases.map((phrase) => ({ words: splitSearchWords(phrase), situationIds })),
  );
  return allSubjects;
}

/** The words in which members describe situations, for correcting typos before classification. */
export function listSituationWords(): string[] {
  const texts = SITUATIONS.flatMap(({ label, name, question }) => [label, name, question]);
  return [...getSubjects().flatMap(({ words }) => words), ...splitSearchWords(texts.join(' '))];
}

/**
 * The classifier is trained on sentences and misreads the names of subjects, such as "productivity". The longest subject
 * among `words` therefore takes a share of the probability, which falls with each other word.
 */
export function classifySearch(words: readonly string[]): Classification {
  const classification = classifyQuery(joinSearchWords(words));
  const singularWords = words.map(removePlural);
  const [subject] = getSubjects()
    .filter((candidate) => candidate.words.every((word) => singularWords.includes(removePlural(word))))
    .sort((left, right) => right.words.length - left.words.length);
  if (!subject) return classification;

  const subjectWords = subject.words.map(removePlural);
  const otherCount = words.filter((word) => !STOP_WORDS.has(word) && !subjectWords.includes(removePlural(word))).length;
  const share = SUBJECT_PROBABILITY / (1 + otherCount);
  const getSubjectProbability = (classId: string): number =>
    subject.situationIds.includes(classId) ? share / subject.situationIds.length : 0;
  return new Map(
    [...classification].map(([classId, probability]) => [
      classId,
      (1 - share) * probability + getSubjectProbability(classId),
    ]),
  );
}
