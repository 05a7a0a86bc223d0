import { type Document, isMap, isNode, isScalar, isSeq, LineCounter, parseDocument, visit, type YAMLError } from 'yaml';
import type { z } from 'zod';

import { anchorGuide } from './anchor-guide';
import { checkGuide, type KnownSituations } from './check-guide';
import type { QuotableText } from './quotable-text';
import { GUIDE_FILE_NAME, type GuideProblem, type StudyGuide, studyGuideSchema } from './study-guide';
import { ApiError } from '../api/api-error';

const MAX_REPORTED_PROBLEM_COUNT = 30;
const QUOTING_FIX = 'Start the text on the next line, indented, after ">-".';

const SYNTAX_MESSAGE_BY_CODE: Partial<Record<YAMLError['code'], string>> = {
  BLOCK_AS_IMPLICIT_KEY: `this text contains ": ", or the next line is indented too far. ${QUOTING_FIX}`,
  DUPLICATE_KEY: 'this key appears twice. Remove one, or start a new entry with "- ".',
  MULTIPLE_DOCS: '"---" starts a second guide. Remove it.',
  TAB_AS_INDENT: 'this line is indented with a tab. Use spaces.',
  UNEXPECTED_TOKEN: `text follows a closing quotation mark or bracket. ${QUOTING_FIX}`,
};
const DEFAULT_SYNTAX_MESSAGE = 'this is not valid YAML. Check its indentation and quotation marks.';

interface LocatedProblem {
  offset: number;
  message: string;
}

/** Returns the offset of the deepest key or list entry on `path` that exists. */
function findOffset(node: unknown, [step, ...remainingPath]: GuideProblem['path']): number | undefined {
  const pair = isMap(node) ? node.items.find(({ key }) => isScalar(key) && key.value === step) : undefined;
  const entry = isSeq(node) && typeof step === 'number' ? node.items[step] : undefined;
  const startNode = pair?.key ?? entry;
  return isNode(startNode) ? (findOffset(pair?.value ?? entry, remainingPath) ?? startNode.range?.[0]) : undefined;
}

function findSyntaxProblems(document: Document): LocatedProblem[] {
  // Later errors are usually consequences of the first.
  const problems = document.errors
    .slice(0, 1)
    .map(({ pos, code }) => ({ offset: pos[0], message: SYNTAX_MESSAGE_BY_CODE[code] ?? DEFAULT_SYNTAX_MESSAGE }));
  visit(document, {
    Alias(_key, { range }) {
      problems.push({ offset: range?.[0] ?? 0, message: `text cannot start with "*" here. ${QUOTING_FIX}` });
    },
    Scalar(_key, { type, comment, range }) {
      if (type !== 'PLAIN' || !/^\d/.test(comment ?? '')) return;
      problems.push({ offset: range?.[0] ?? 0, message: `"#" starts a comment and cuts this text. ${QUOTING_FIX}` });
    },
  });
  return problems;
}

function describeIssue(issue: z.core.$ZodIssue): GuideProblem[] {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') {
    const fix = 'Check its spelling and indentation.';
    return issue.keys.map((key) => ({ path: [...path, key], message: `"${key}" is not a key here. ${fix}` }));
  }
  const key = path.at(-1);
  const subject = typeof key === 'string' ? `"${key}"` : `this ${path.length > 0 ? 'entry' : 'file'}`;
  return [{ path, message: `${subject} ${issue.message}.` }];
}

function describeTypeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.input === undefined) return 'is missing or empty; add it';
  if (issue.expected === 'array') return 'must be a list; start each entry with "- "';
  return issue.expected === 'object' ? 'must hold keys with values' : 'must be text; put quotation marks around it';
}

/**
 * Parses and validates the content of a study-guide.yaml. With `text`, it also requires that every section and
 * quotation is found there. Throws an `invalid_guide` error that names the line and the fix of each problem.
 */
export function parseGuideFile(source: string, situations: KnownSituations, text?: QuotableText): StudyGuide {
  const lineCounter = new LineCounter();
  // YAML does not count a no-break space as white space. The failsafe schema keeps `name: 1984` a string.
  const document = parseDocument(source.replaceAll('\u00a0', ' '), {
    lineCounter,
    schema: 'failsafe',
    customTags: ['null'],
  });

  function createError(problems: LocatedProblem[]): ApiError {
    const lines = problems
      .sort((left, right) => left.offset - right.offset)
      .slice(0, MAX_REPORTED_PROBLEM_COUNT)
      .map(({ offset, message }) => `${GUIDE_FILE_NAME}, line ${lineCounter.linePos(offset).line || 1}: ${message}`);
    if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
    return new ApiError(422, 'invalid_guide', lines.join('\n'));
  }
  const locateProblem = ({ path, message }: GuideProblem): LocatedProblem => ({
    offset: findOffset(document.contents, path) ?? 0,
    message,
  });

  const syntaxProblems = findSyntaxProblems(document);
  if (syntaxProblems.length > 0) throw createError(syntaxProblems);

  const value: unknown = document.toJS({ reviver: (_key, entry) => entry ?? undefined });
  const { data: guide, error } = studyGuideSchema.safeParse(value ?? {}, { error: describeTypeIssue });
  if (error) throw createError(error.issues.flatMap(describeIssue).map(locateProblem));

  const problems = [...checkGuide(guide, situations), ...(text ? anchorGuide(guide, text).problems : [])];
  if (problems.length > 0) throw createError(problems.map(locateProblem));
  return guide;
}
