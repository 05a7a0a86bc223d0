import { z } from 'zod';

import { normalizeSearchText } from '../common/text';

const MAX_SLUG_LENGTH = 80;

/** An ID that an editor chooses. It has no underscore, which separates a course's ID from its lessons' IDs. */
export const slugSchema = z
  .string()
  .max(MAX_SLUG_LENGTH)
  .regex(/^[a-z0-9][a-z0-9-]*$/, 'must consist of lower-case letters, digits and hyphens');

/** Derives an ID from a name. A letter outside ASCII becomes its code point, so names in any script stay distinct. */
export function createSlug(name: string, maxLength = MAX_SLUG_LENGTH): string {
  const words = normalizeSearchText(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? ['untitled'];
  const slug = words.join('-').replace(/[^a-z0-9-]/g, (character) => character.charCodeAt(0).toString(36));
  return slug.slice(0, maxLength).replace(/-$/, '');
}

/** As `createSlug`, with a numeric suffix beyond `maxLength` when the slug is in `usedSlugs`. */
export function createUnusedSlug(name: string, usedSlugs: ReadonlySet<string>, maxLength: number): string {
  const baseSlug = createSlug(name, maxLength);
  let slug = baseSlug;
  for (let suffix = 2; usedSlugs.has(slug); suffix += 1) slug = `${baseSlug}-${suffix}`;
  return slug;
}

/** The author is part of the ID because different books share names such as "Essays". */
export function createItemId(name: string, authors: readonly string[]): string {
  return `${createSlug(name, 54)}-${createSlug(authors[0] ?? '', 25)}`;
}
