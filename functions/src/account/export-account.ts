import type { CollectionReference, DocumentData, DocumentReference } from 'firebase-admin/firestore';

import type { exportAccountEndpoint } from '@/domain/account/account-endpoints';
import type { EndpointResponse } from '@/domain/api/endpoint';

import { readAccount } from './read-account';
import { getUserDocument } from './user-document';
import { listPasskeys } from '../auth/passkey-repository';
import type { CatalogIndex } from '../catalog/catalog-index';
import { filterExportedDocument } from '../companion/threads/export-filter';
import type { ServerDependencies } from '../dependencies';

/** Looking for subcollections costs one request per document. These collections are large and have none. */
const LEAF_COLLECTION_IDS = ['records', 'messages'];

type DocumentEntry = [path: string, fields: DocumentData];

async function readCollectionTree(collection: CollectionReference): Promise<DocumentEntry[]> {
  // Unlike a query, `listDocuments` includes parents that have subcollections and no fields.
  const parents = LEAF_COLLECTION_IDS.includes(collection.id) ? [] : await collection.listDocuments();
  const [{ docs: snapshots }, descendants] = await Promise.all([
    collection.get(),
    Promise.all(parents.map(readDescendants)),
  ]);
  return [...snapshots.map((snapshot): DocumentEntry => [snapshot.ref.path, snapshot.data()]), ...descendants.flat()];
}

async function readDescendants(document: DocumentReference): Promise<DocumentEntry[]> {
  const collections = await document.listCollections();
  return (await Promise.all(collections.map(readCollectionTree))).flat();
}

export async function exportAccount(
  dependencies: ServerDependencies,
  catalog: CatalogIndex,
  uid: string,
): Promise<EndpointResponse<typeof exportAccountEndpoint>> {
  const userDocument = getUserDocument(dependencies.firestore, uid);
  const [account, passkeys, userSnapshot, descendants] = await Promise.all([
    readAccount(dependencies, uid),
    listPasskeys(dependencies, uid),
    userDocument.get(),
    readDescendants(userDocument),
  ]);
  const access = { catalog, entitlements: account };
  const entries = descendants.map(([path, fields]) => [path, filterExportedDocument(access, path, fields)]);
  const documents = { [userDocument.path]: userSnapshot.data() ?? {}, ...Object.fromEntries(entries) };
  return { exportedAt: dependencies.clock.getNowMs(), account, passkeys, documents };
}
