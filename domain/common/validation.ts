import type { z } from 'zod';

const MAX_ISSUE_COUNT = 20;
const MAX_ISSUE_LENGTH = 200;

/** Formats the first `MAX_ISSUE_COUNT` issues as `path: message` on one line. */
export function formatValidationError({ issues }: z.ZodError): string {
  const descriptions = issues
    .slice(0, MAX_ISSUE_COUNT)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .map((description) => description.slice(0, MAX_ISSUE_LENGTH));
  const omittedCount = issues.length - descriptions.length;
  return [...descriptions, ...(omittedCount > 0 ? [`${omittedCount} more issues`] : [])].join('; ');
}

/** Validates environment variables. The error names each one that is missing or invalid. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const result = schema.safeParse(environment, {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) throw new Error(`invalid settings: ${formatValidationError(result.error)}`);
  return result.data;
}
