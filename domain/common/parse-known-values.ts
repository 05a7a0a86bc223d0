import type { z } from 'zod';

import { isObject } from './json';

type Path = readonly PropertyKey[];

/** Whether `issue` is about an enum value or a union member that the schema does not list. */
export function isUnknownValueIssue({ code }: z.core.$ZodIssue): boolean {
  return code === 'invalid_value' || code === 'invalid_union';
}

/** Returns the path of the innermost array element that contains `path`, or an empty path. */
function getElementPath(path: Path): Path {
  return path.slice(0, path.map((key) => typeof key).lastIndexOf('number') + 1);
}

function omitElements(value: unknown, elementPaths: readonly Path[]): unknown {
  if (elementPaths.length === 0 || !isObject(value)) return value;
  const entries = Object.entries(value).flatMap(([key, child]) => {
    const childPaths = elementPaths.filter(([first]) => String(first) === key).map((path) => path.slice(1));
    return childPaths.some((path) => path.length === 0) ? [] : [[key, omitElements(child, childPaths)]];
  });
  return Array.isArray(value) ? entries.map(([, child]) => child) : Object.fromEntries(entries);
}

/** Parses data that a later release may have written, leaving out each array element that holds an unknown value. */
export function parseKnownValues<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.ZodSafeParseResult<z.output<Schema>> {
  const result = schema.safeParse(value);
  if (result.success) return result;
  const elementPaths = result.error.issues.filter(isUnknownValueIssue).map(({ path }) => getElementPath(path));
  if (elementPaths.length === 0 || elementPaths.some((path) => path.length === 0)) return result;
  return schema.safeParse(omitElements(value, elementPaths));
}
