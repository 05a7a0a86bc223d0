import { z } from 'zod';

export const librarySectionSchema = z.enum(['saved', 'bookmarks', 'highlights', 'downloads', 'following', 'purchased']);
export type LibrarySection = z.infer<typeof librarySectionSchema>;
