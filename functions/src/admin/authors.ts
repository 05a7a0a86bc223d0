import { createSlug } from '@/domain/admin/admin-ids';
import { ApiError } from '@/domain/api/api-error';
import type { Author, TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { parseAuthor } from '../catalog/author-storage';
import { type CatalogEntry, matchesFilters } from '../catalog/catalog-index';

export async function getAuthor({ catalog }: AdminContext, authorId: string): Promise<Author> {
  const author = await catalog.findAuthor(authorId);
  if (!author) throw new ApiError(404, 'not_found', `no author has authorId "${authorId}"`);
  return author;
}

export async function listAuthors({ firestore }: AdminContext): Promise<Author[]> {
  const snapshot = await firestore.collection('authors').orderBy('name').get();
  return snapshot.docs.map(parseAuthor);
}

/** A renamed author keeps the slug of the first name, so both the old and the new name find them. */
async function resolveAuthor({ firestore, catalog }: AdminContext, name: string): Promise<Pick<Author, 'id' | 'name'>> {
  const [namedDocument] = (await firestore.collection('authors').where('name', '==', name).limit(1).get()).docs;
  const id = namedDocument?.id ?? createSlug(name);
  return { id, name: (await catalog.findAuthor(id))?.name ?? name };
}

/** Stores nothing: saving the item creates its new authors. */
export async function resolveAuthors(
  context: AdminContext,
  names: readonly string[],
): Promise<Pick<TitleOrCourse, 'authors' | 'authorIds'>> {
  const authors = await Promise.all(names.map((name) => resolveAuthor(context, name)));
  const authorById = new Map(authors.map((author) => [author.id, author]));
  return { authors: [...authorById.values()], authorIds: [...authorById.keys()] };
}

/** Includes drafts and unlisted items. */
export async function listAuthorEntries({ catalog }: AdminContext, authorId: string): Promise<CatalogEntry[]> {
  return (await catalog.loadIndex()).listAllEntries().filter((entry) => matchesFilters(entry, { authorId }));
}

export async function countItemsByAuthorId({ catalog }: AdminContext): Promise<Map<string, number>> {
  const countByAuthorId = new Map<string, number>();
  for (const { id } of (await catalog.loadIndex()).listAllEntries().flatMap(({ authors }) => authors)) {
    countByAuthorId.set(id, (countByAuthorId.get(id) ?? 0) + 1);
  }
  return countByAuthorId;
}
