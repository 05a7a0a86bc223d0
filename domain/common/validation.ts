import type { z } from 'zod';

/** Formats every issue as `path: message` on one line. */
export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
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
