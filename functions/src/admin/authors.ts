import type { AuthorResult } from '@/domain/admin/admin-endpoints';
import { createSlug } from '@/domain/admin/admin-ids';
import type { AuthorInput } from '@/domain/admin/admin-inputs';
import { type Author, authorSchema, type TitleOrCourse } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { storeAuthorPhoto } from './images';
import { determineOutcome } from './save-item';

export async function listAuthors({ firestore }: AdminContext): Promise<Author[]> {
  const snapshot = await firestore.collection('authors').orderBy('name').get();
  return snapshot.docs.map((document) => authorSchema.parse(document.data()));
}

/** A renamed author keeps the slug of the first name, so both the old and the new name find them. */
async function findOrCreateAuthor({ firestore, catalog }: AdminContext, name: string): Promise<Author> {
  const [namedDocument] = (await firestore.collection('authors').where('name', '==', name).limit(1).get()).docs;
  const id = namedDocument?.id ?? createSlug(name);
  const storedAuthor = await catalog.findAuthor(id);
  if (storedAuthor) return storedAuthor;

  const author = { id, name, bio: '', photoUrl: null };
  await catalog.saveAuthor(author);
  return author;
}

export async function resolveAuthors(
  context: AdminContext,
  names: readonly string[],
): Promise<Pick<TitleOrCourse, 'authors' | 'authorIds'>> {
  const authors = await Promise.all(names.map((name) => findOrCreateAuthor(context, name)));
  const authorById = new Map(authors.map(({ id, name }) => [id, { id, name }]));
  return { authors: [...authorById.values()], authorIds: [...authorById.keys()] };
}

export async function listAuthorItems({ catalog }: AdminContext, authorId: string): Promise<TitleOrCourse[]> {
  const entries = (await catalog.loadIndex()).listAllEntries();
  const authorEntries = entries.filter((entry) => entry.authors.some((author) => author.id === authorId));
  return Promise.all(authorEntries.map((entry) => catalog.getItem(entry.id)));
}

async function renameAuthorOnItems(context: AdminContext, { id, name }: Author): Promise<void> {
  const renamedItems = (await listAuthorItems(context, id))
    .filter((item) => item.authors.some((author) => author.id === id && author.name !== name))
    .map((item) => ({ ...item, authors: item.authors.map((author) => (author.id === id ? { id, name } : author)) }));
  if (renamedItems.length > 0) await context.catalog.saveItems(renamedItems);
}

export async function publishAuthor(
  context: AdminContext,
  id: string,
  { name, bio, photoKey }: AuthorInput,
): Promise<AuthorResult> {
  const photoUrl = photoKey ? await storeAuthorPhoto(context.objectStore, photoKey) : null;
  const author = { id, name, bio, photoUrl };
  const outcome = determineOutcome(await context.catalog.findAuthor(id), author);
  if (outcome !== 'unchanged') await context.catalog.saveAuthor(author);
  // Also runs for an unchanged author, to complete a rename that was interrupted.
  await renameAuthorOnItems(context, author);
  return { outcome, author };
}
