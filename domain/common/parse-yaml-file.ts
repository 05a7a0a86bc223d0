import {
  type Document,
  isMap,
  isNode,
  isScalar,
  isSeq,
  LineCounter,
  parseDocument,
  type SchemaOptions,
  visit,
  type YAMLError,
} from 'yaml';
import type { z } from 'zod';

/** Keeps every scalar as it was typed, so `name: 1984` and `name: 2.10` stay text. */
export const TEXT_SCALARS: SchemaOptions = { schema: 'failsafe', customTags: ['null'] };

const MAX_REPORTED_PROBLEM_COUNT = 30;
const BLOCK_FIX = 'Start the text on the next line, indented, after ">-".';
const QUOTING_FIX = `${BLOCK_FIX} Or put straight quotation marks around it.`;

const SYNTAX_MESSAGE_BY_CODE: Partial<Record<YAMLError['code'], string>> = {
  BAD_SCALAR_START: `text cannot start with this character here. ${QUOTING_FIX}`,
  BLOCK_AS_IMPLICIT_KEY: `this text contains ": ", or the next line is indented too far. ${QUOTING_FIX}`,
  DUPLICATE_KEY: 'this key appears twice. Remove one, or start a new entry with "- ".',
  MULTILINE_IMPLICIT_KEY: 'this line has no key. Indent it to continue the text above, or put ": " after its key.',
  MULTIPLE_DOCS: '"---" starts a second document. Remove it.',
  TAB_AS_INDENT: 'this line is indented with a tab. Use spaces.',
  UNEXPECTED_TOKEN: `text follows a closing quotation mark or bracket. ${BLOCK_FIX}`,
};
const DEFAULT_SYNTAX_MESSAGE = 'this is not valid YAML. Check its indentation and quotation marks.';

const TYPE_MESSAGE_BY_EXPECTED_TYPE: Record<string, string> = {
  array: 'must be a list; start each entry with "- "',
  object: 'must hold keys with values',
  record: 'must hold keys with values',
  number: 'must be a number',
  int: 'must be a whole number',
};
/** A message that starts otherwise has a subject of its own. */
const PREDICATE_PATTERN = /^(must|is|has|needs)\b/;
const UNIT_BY_ORIGIN: Record<string, string> = { array: ' entries', string: ' characters' };

export interface YamlProblem {
  /** The keys and list indexes that lead to the faulty value. */
  path: readonly PropertyKey[];
  message: string;
}

interface LocatedProblem {
  offset: number;
  message: string;
}

interface YamlFileOptions<Value> {
  fileName: string;
  scalars?: SchemaOptions;
  /** Runs on a value that the schema accepts. */
  findProblems?(value: Value): YamlProblem[];
}

/** Returns the offset of the deepest key or list entry on `path` that exists. */
function findOffset(node: unknown, [step, ...remainingPath]: YamlProblem['path']): number | undefined {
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
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      problems.push({ offset: alias.range?.[0] ?? 0, message: `text cannot start with "*" here. ${QUOTING_FIX}` });
    },
    Scalar(_key, { type, comment, range }) {
      if (type !== 'PLAIN' || !/^\d/.test(comment ?? '')) return;
      problems.push({ offset: range?.[0] ?? 0, message: `"#" starts a comment and cuts this text. ${QUOTING_FIX}` });
    },
  });
  return problems;
}

function describeIssue(issue: z.core.$ZodIssue): YamlProblem[] {
  const { path } = issue;
  if (issue.code === 'unrecognized_keys') {
    const fix = 'Check its spelling and indentation.';
    return issue.keys.map((key) => ({ path: [...path, key], message: `"${key}" is not a key here. ${fix}` }));
  }
  const key = path.at(-1);
  const subject = typeof key === 'string' ? `"${key}"` : `this ${path.length > 0 ? 'entry' : 'file'}`;
  const separator = PREDICATE_PATTERN.test(issue.message) ? ' ' : ': ';
  return [{ path, message: `${subject}${separator}${issue.message}.` }];
}

/** Replaces zod's default messages. A message that a schema states takes precedence. */
function formatDefaultMessage(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined || issue.input === '') return 'is missing or empty; add it';
  switch (issue.code) {
    case 'invalid_type':
      return TYPE_MESSAGE_BY_EXPECTED_TYPE[issue.expected] ?? 'must be text; put quotation marks around it';
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${UNIT_BY_ORIGIN[issue.origin] ?? ''}`;
    case 'too_small':
      return `must be at least ${issue.minimum}${UNIT_BY_ORIGIN[issue.origin] ?? ''}`;
    default:
      return undefined;
  }
}

/** Parses and validates an editor's YAML file. A failure names the line and the fix of each problem, one a line. */
export function parseYamlFile<Schema extends z.ZodType>(
  source: string,
  schema: Schema,
  { fileName, scalars, findProblems }: YamlFileOptions<z.output<Schema>>,
): { value: z.output<Schema> } | { failure: string } {
  const lineCounter = new LineCounter();
  // Text pasted from a web page has no-break spaces, which YAML does not count as white space.
  const document = parseDocument(source.replaceAll('\u00a0', ' '), { ...scalars, lineCounter });

  function createFailure(problems: LocatedProblem[]): { failure: string } {
    const lines = problems
      .sort((left, right) => left.offset - right.offset)
      .slice(0, MAX_REPORTED_PROBLEM_COUNT)
      .map(({ offset, message }) => `${fileName}, line ${lineCounter.linePos(offset).line || 1}: ${message}`);
    if (problems.length > lines.length) lines.push(`and ${problems.length - lines.length} more`);
    return { failure: lines.join('\n') };
  }
  const locateProblem = ({ path, message }: YamlProblem): LocatedProblem => ({
    offset: findOffset(document.contents, path) ?? 0,
    message,
  });

  const syntaxProblems = findSyntaxProblems(document);
  if (syntaxProblems.length > 0) return createFailure(syntaxProblems);

  // A key without a value counts as absent.
  const content: unknown = document.toJS({ reviver: (_key, entry) => entry ?? undefined });
  const result = schema.safeParse(content ?? {}, { error: formatDefaultMessage });
  if (!result.success) return createFailure(result.error.issues.flatMap(describeIssue).map(locateProblem));

  const problems = findProblems?.(result.data) ?? [];
  return problems.length > 0 ? createFailure(problems.map(locateProblem)) : { value: result.data };
}
