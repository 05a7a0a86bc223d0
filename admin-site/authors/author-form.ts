import type { z } from 'zod';

import { authorInputSchema } from '@/domain/admin/admin-inputs';
import type { Author } from '@/domain/catalog/catalog';

import { imageValueSchema } from '../uploads/ImageField';

export const NEW_AUTHOR_PATH = '/new-author';

export function getAuthorPath(authorId: string): string {
  return `/authors/${authorId}`;
}

export const authorFormSchema = authorInputSchema
  .pick({ name: true })
  .extend({ bio: authorInputSchema.shape.bio.unwrap(), portrait: imageValueSchema });
export type AuthorValues = z.infer<typeof authorFormSchema>;

export function readAuthorValues({ name, bio, photoUrl }: Omit<Author, 'id'>): AuthorValues {
  return { name, bio, portrait: { url: photoUrl, fileKey: null } };
}
