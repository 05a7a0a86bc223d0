import type { z } from 'zod';

/** For each of the `fieldPaths` of an `ApiError`. */
export const REFUSED_FIELD_MESSAGE = 'This is no longer in the catalog. Remove it and save again.';

/** Words a validation issue for an editor. A message in the schema takes precedence. */
export function describeFieldIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'array') return `Add at least ${issue.minimum}.`;
      if (issue.origin !== 'string') return `Enter ${issue.minimum} or more.`;
      return issue.minimum === 1 ? 'Fill this in.' : `Use at least ${issue.minimum} characters.`;
    case 'too_big': {
      const maximum = issue.maximum.toLocaleString('en');
      if (issue.origin === 'array') return `Keep this to ${maximum} or fewer.`;
      return issue.origin === 'string' ? `Use at most ${maximum} characters.` : `Enter ${maximum} or less.`;
    }
    case 'invalid_type':
      return 'Fill this in.';
    default:
      return 'Check this value.';
  }
}
