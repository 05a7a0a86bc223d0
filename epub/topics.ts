const MAX_TOPIC_COUNT = 3;
const MAX_TOPIC_LENGTH = 24;
const GENERIC_TOPIC_PATTERN = /^(general|non-?fiction|unknown)$/i;

/** Excludes the names, dates and inverted headings of library catalogs, such as "Keller, Helen, 1880-1968". */
const PLAIN_WORDS_PATTERN = /^[\p{L}\p{M} &'’-]+$/u;

function extractTerms(subject: string): string[] {
  // Library of Congress: "Ethics--Early works to 1800". With more subdivisions, it is too narrow to browse by.
  const [heading = '', ...subdivisions] = subject.split(/\s*--\s*/);
  if (subdivisions.length > 0) return subdivisions.length === 1 ? [heading] : [];

  // BISAC: "BUSINESS & ECONOMICS / Leadership".
  const categories = subject.split(' / ').filter((category) => !GENERIC_TOPIC_PATTERN.test(category));
  return categories.at(-1)?.split(/\s*;\s*/) ?? [];
}

function capitalizeTerm(term: string): string {
  const isAcronym = term.length <= 3;
  const remainder = term === term.toUpperCase() && !isAcronym ? term.slice(1).toLowerCase() : term.slice(1);
  return term.charAt(0).toUpperCase() + remainder;
}

/** Reduces a book's subject headings to a few labels that fit on a filter chip. */
export function selectTopics(subjects: readonly string[]): string[] {
  const topics = subjects
    .flatMap(extractTerms)
    .filter((term) => term.length <= MAX_TOPIC_LENGTH && PLAIN_WORDS_PATTERN.test(term))
    .map(capitalizeTerm);
  return [...new Set(topics)].slice(0, MAX_TOPIC_COUNT);
}
