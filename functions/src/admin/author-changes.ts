import type { AuthorResult } from '@/domain/admin/admin-endpoints';
import { createUnusedSlug } from '@/domain/admin/admin-ids';
import type { AuthorInput } from '@/domain/admin/admin-inputs';
import type { AuthorUpdate } from '@/domain/admin/author-endpoints';
import { ApiError } from '@/domain/api/api-error';
import type { Author } from '@/domain/catalog/catalog';

import type { AdminContext } from './admin-context';
import { getAuthor, listAuthorEntries, listAuthors } from './authors';
import { type FieldGroups, mergeCorrections, recordCorrections } from './corrections';
import { storeAuthorPhoto } from './images';
import { assertRevision } from './revision';
import { determineOutcome } from './save-item';

/** Leaves room for a suffix within the length of `slugSchema`. */
const MAX_AUTHOR_SLUG_LENGTH = 75;

function getAuthorDetails({ name, bio, photoUrl }: Author): FieldGroups {
  return { name: { name }, bio: { bio }, photo: { photoUrl } };
}

/** An item's request identifies its authors by name, so two authors cannot share one. */
function assertNameIsUnused(authors: readonly Author[], name: string): void {
  const author = authors.find((other) => other.name.toLowerCase() === name.toLowerCase());
  if (author) throw new ApiError(409, 'author_exists', `name "${name}" belongs to authorId "${author.id}"`);
}

async function saveAuthor(context: AdminContext, storedAuthor: Author | null, author: Author): Promise<AuthorResult> {
  const outcome = determineOutcome(storedAuthor, author);
  if (outcome !== 'unchanged') await context.catalog.replaceAuthor(storedAuthor, author);

  // Also runs for an unchanged author, to complete a rename that was interrupted.
  const { id, name } = author;
  const outdatedEntries = (await listAuthorEntries(context, id)).filter(({ authors }) =>
    authors.some((other) => other.id === id && other.name !== name),
  );
  await context.catalog.updateItems(outdatedEntries, (item) => ({
    ...item,
    authors: item.authors.map((other) => (other.id === id ? { id, name } : other)),
  }));
  return { outcome, author, notices: [] };
}

/** Replaces the author with what the files state, except for an editor's corrections. */
export async function publishAuthor(context: AdminContext, id: string, input: AuthorInput): Promise<AuthorResult> {
  const photoUrl = input.photoKey ? await storeAuthorPhoto(context.objectStore, input.photoKey) : null;
  const author = { id, name: input.name, bio: input.bio, photoUrl };
  const storedAuthor = await context.catalog.findAuthor(id);
  if (!storedAuthor) return saveAuthor(context, null, author);

  const { keptFields, notices } = await mergeCorrections(
    context.firestore,
    { kind: 'author', id },
    getAuthorDetails(storedAuthor),
    getAuthorDetails(author),
  );
  return { ...(await saveAuthor(context, storedAuthor, { ...author, ...keptFields })), notices };
}

export async function updateAuthor(context: AdminContext, id: string, update: AuthorUpdate): Promise<Author> {
  const { expectedRevision, photoKey, ...changes } = update;
  const storedAuthor = await getAuthor(context, id);
  assertRevision(storedAuthor, expectedRevision);

  const author = { ...storedAuthor, ...changes };
  if (author.name !== storedAuthor.name) {
    const otherAuthors = (await listAuthors(context)).filter((other) => other.id !== id);
    assertNameIsUnused(otherAuthors, author.name);
  }
  if (photoKey !== undefined) author.photoUrl = photoKey && (await storeAuthorPhoto(context.objectStore, photoKey));

  await saveAuthor(context, storedAuthor, author);
  await recordCorrections(
    context.firestore,
    { kind: 'author', id },
    getAuthorDetails(storedAuthor),
    getAuthorDetails(author),
  );
  return author;
}

export async function createAuthor(context: AdminContext, { name, bio, photoKey }: AuthorInput): Promise<Author> {
  const authors = await listAuthors(context);
  assertNameIsUnused(authors, name);
  const id = createUnusedSlug(name, new Set(authors.map((author) => author.id)), MAX_AUTHOR_SLUG_LENGTH);
  const photoUrl = photoKey ? await storeAuthorPhoto(context.objectStore, photoKey) : null;
  const author = { id, name, bio, photoUrl };
  await context.catalog.replaceAuthor(null, author);
  return author;
}
