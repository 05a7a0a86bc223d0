import { readRecord } from '@/domain/sync/read-record';
import type { RawRecord } from '@/domain/sync/record-envelope';

const FIRST_RELEASE_KINDS = ['progress', 'session', 'highlight', 'bookmark', 'savedTitle', 'follow'];

/** Release 1.0 fails on a whole response that holds an unknown kind or value. It fetches every record on upgrading. */
export function selectFirstReleaseChanges(changes: readonly RawRecord[]): RawRecord[] {
  return changes.filter(({ kind }) => FIRST_RELEASE_KINDS.includes(kind)).flatMap((record) => readRecord(record) ?? []);
}
