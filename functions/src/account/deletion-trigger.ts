import type { CloudFunction } from 'firebase-functions/v2/core';
import { type AuthEvent, onUserDeleted, type User } from 'firebase-functions/v2/identity';

import { deleteRemainingData } from './delete-account';
import type { ServerDependencies } from '../dependencies';

export type DeletionTrigger = CloudFunction<AuthEvent<User>>;

/** Deletes the data of a user who was deleted outside the app, such as in the Firebase console. */
export function createDeletionTrigger(getDependencies: () => ServerDependencies, secrets: string[]): DeletionTrigger {
  // Without `retry`, the data would stay for good after one outage of Firestore or the bucket.
  return onUserDeleted({ secrets, memory: '1GiB', timeoutSeconds: 540, retry: true }, ({ data: user }) =>
    deleteRemainingData(getDependencies(), user),
  );
}
