import { parse, parseDocument, type SchemaOptions, visit } from 'yaml';
import type { z } from 'zod';

import { formatValidationError } from '@/domain/common/validation';

import { readTextFile, runWithFileContext } from './read-file';

/** Keeps every scalar as it was typed, so `name: 1984` and `name: 2.10` stay text. */
export const TEXT_SCALARS: SchemaOptions = { schema: 'failsafe', customTags: ['null'] };

/** YAML ends unquoted text at " #", so `synopsis: The #1 guide` would be published as "The". */
function assertNoTruncatedText(text: string): void {
  visit(parseDocument(text), {
    Scalar(_key, { type, source, comment }) {
      if (type !== 'PLAIN' || !/^\d/.test(comment ?? '')) return;
      throw new Error(`"#" starts a comment in "${source} #${comment}"; put quotes around the text`);
    },
  });
}

/** Reads and validates a YAML file. A key without a value counts as absent. */
export function readYamlFile<Schema extends z.ZodType>(
  filePath: string,
  schema: Schema,
  options: SchemaOptions = {},
): Promise<z.output<Schema>> {
  return runWithFileContext(filePath, async () => {
    // Text pasted from a web page has no-break spaces, which YAML does not count as whitespace.
    const text = (await readTextFile(filePath)).replaceAll('\u00a0', ' ');
    const document: unknown = parse(text, (_key, value) => value ?? undefined, options);
    assertNoTruncatedText(text);
    const result = schema.safeParse(document ?? {}, {
      error: (issue) => (issue.input === undefined ? 'is required' : undefined),
    });
    if (!result.success) throw new Error(formatValidationError(result.error));
    return result.data;
  });
}
