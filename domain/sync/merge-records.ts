import {
  compareVersions,
  copyFieldValue,
  getFieldVersion,
  listVersionedPaths,
  setFieldVersions,
} from './field-versions';
import type { RawRecord, Version } from './record-envelope';
import { isDeletionFinal, isTombstone } from './records';

/** Returns the record whose value at `path` wins. */
function selectFieldSource(stored: RawRecord, incoming: RawRecord, path: string): RawRecord {
  if (path === 'deletedAt' && isDeletionFinal(stored.kind) && isTombstone(stored) !== isTombstone(incoming)) {
    return isTombstone(stored) ? stored : incoming;
  }
  return compareVersions(getFieldVersion(incoming, path), getFieldVersion(stored, path)) >= 0 ? incoming : stored;
}

/**
 * Merges two versions of one record: for each field, the latest write wins. The merge is commutative, associative and
 * idempotent, so the server and every device converge in any order. It needs no schema, so unknown fields merge too.
 */
export function mergeRecords<R extends RawRecord>(stored: R | undefined, incoming: R): R {
  if (!stored) return incoming;

  let merged: RawRecord = compareVersions(incoming, stored) >= 0 ? incoming : stored;
  const versionByPath: Record<string, Version> = {};
  for (const path of new Set(['deletedAt', ...listVersionedPaths(stored), ...listVersionedPaths(incoming)])) {
    const source = selectFieldSource(stored, incoming, path);
    merged = copyFieldValue(merged, source, path);
    versionByPath[path] = getFieldVersion(source, path);
  }
  return setFieldVersions(merged, versionByPath) as R;
}
