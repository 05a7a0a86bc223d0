import { z } from 'zod';

export const librarySectionSchema = z.enum([
  'reading',
  'saved',
  'bookmarks',
  'highlights',
  'downloads',
  'following',
  'purchased',
]);
export type LibrarySection = z.infer<typeof librarySectionSchema>;
