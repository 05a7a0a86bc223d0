import type { RawRecord } from '@/domain/sync/record-envelope';

/** The size of a member's records, or its limit. */
export interface RecordUsage {
  byteCount: number;
  pathwayCount: number;
}

/** Ten years of daily sessions and 5,000 highlights take about 4 MB. */
export const RECORD_LIMITS = {
  verified: { byteCount: 25_000_000, pathwayCount: 200 },
  unverified: { byteCount: 3_000_000, pathwayCount: 25 },
} satisfies Record<string, RecordUsage>;

/** An edit may exceed `byteCount` by this factor, so that stored positions and notes still sync at the limit. */
const EDIT_LIMIT_FACTOR = 1.1;

function countBytes(record: RawRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(record)) : 0;
}

/** Returns `usage` after `record` replaces `stored`, or null when that adds to a count beyond `limits`. */
export function addToUsage(
  usage: RecordUsage,
  limits: RecordUsage,
  stored: RawRecord | undefined,
  record: RawRecord,
): RecordUsage | null {
  const byteCount = usage.byteCount + countBytes(record) - countBytes(stored);
  const maxByteCount = stored ? limits.byteCount * EDIT_LIMIT_FACTOR : limits.byteCount;
  if (byteCount > Math.max(maxByteCount, usage.byteCount)) return null;

  const isNewPathway = !stored && record.kind === 'pathway';
  if (isNewPathway && usage.pathwayCount >= limits.pathwayCount) return null;
  return { byteCount, pathwayCount: usage.pathwayCount + Number(isNewPathway) };
}
