import { hash } from 'node:crypto';

import { REVISION_CONFLICT_CODE } from '@/domain/admin/revision';
import { ApiError } from '@/domain/api/api-error';

const REVISION_LENGTH = 16;

/** Firestore does not preserve the order of a map's keys. */
function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)));
}

/** A digest of `content`, so nothing is stored for it and a document of an earlier release has one too. */
export function calculateRevision(content: unknown): string {
  return hash('sha256', JSON.stringify(content ?? null, sortKeys)).slice(0, REVISION_LENGTH);
}

/**
 * Throws a 409 unless `expectedRevision` is undefined or the revision of `storedContent`. The caller must read
 * `storedContent` in the transaction that replaces it.
 */
export function assertRevision(storedContent: unknown, expectedRevision: string | undefined): void {
  const revision = calculateRevision(storedContent);
  if (expectedRevision === undefined || expectedRevision === revision) return;
  const message = `expectedRevision "${expectedRevision}" was replaced by "${revision}"; read the current content and repeat the change`;
  throw new ApiError(409, REVISION_CONFLICT_CODE, message);
}
