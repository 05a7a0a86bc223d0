import type { DocumentReference, DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { type Author, authorSchema, type TitleOrCourse } from '@/domain/catalog/catalog';

export function getAuthorDocument(firestore: Firestore, authorId: string): DocumentReference {
  return firestore.collection('authors').doc(authorId);
}

export function parseAuthor(snapshot: DocumentSnapshot): Author {
  return authorSchema.parse(snapshot.data());
}

/** It reads and then writes, so it must follow every other read of `transaction` and precede every other write. */
export async function createMissingAuthors(
  firestore: Firestore,
  transaction: Transaction,
  authors: TitleOrCourse['authors'],
): Promise<void> {
  const snapshots = await Promise.all(authors.map(({ id }) => transaction.get(getAuthorDocument(firestore, id))));
  for (const [index, { exists, ref }] of snapshots.entries()) {
    if (!exists) transaction.create(ref, { ...authors[index], bio: '', photoUrl: null });
  }
}

/** Keeps an author who has a biography or a portrait. It reads and then writes, as `createMissingAuthors` does. */
export async function deleteEmptyAuthors(
  firestore: Firestore,
  transaction: Transaction,
  authorIds: readonly string[],
): Promise<void> {
  const snapshots = await Promise.all(authorIds.map((id) => transaction.get(getAuthorDocument(firestore, id))));
  for (const snapshot of snapshots) {
    if (!snapshot.get('bio') && !snapshot.get('photoUrl')) transaction.delete(snapshot.ref);
  }
}
