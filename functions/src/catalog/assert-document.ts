import { isDeepStrictEqual } from 'node:util';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { REVISION_CONFLICT_CODE } from '@/domain/admin/revision';
import { ApiError } from '@/domain/api/api-error';

/** Throws a 409 unless `snapshot` holds one of `expectedValues`, in which null stands for a missing document. */
export function assertDocumentIsOneOf<Value>(
  snapshot: DocumentSnapshot,
  parseSnapshot: (snapshot: DocumentSnapshot) => Value,
  expectedValues: readonly (Value | null)[],
): void {
  const value = snapshot.exists ? parseSnapshot(snapshot) : null;
  if (expectedValues.some((expectedValue) => isDeepStrictEqual(expectedValue, value))) return;
  throw new ApiError(409, REVISION_CONFLICT_CODE, `id "${snapshot.id}" was changed meanwhile; repeat the request`);
}
