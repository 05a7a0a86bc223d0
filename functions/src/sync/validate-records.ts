import { formatValidationError } from '@/domain/common/validation';
import { getLastWriteTime } from '@/domain/sync/field-versions';
import { type MemberRecord, memberRecordSchema } from '@/domain/sync/records';
import type { RecordResult } from '@/domain/sync/sync';

interface ValidatedRecords {
  results: RecordResult[];
  acceptedRecords: MemberRecord[];
}

export function validateRecords(candidates: readonly unknown[], serverTime: number): ValidatedRecords {
  const results: RecordResult[] = [];
  const acceptedRecords: MemberRecord[] = [];

  for (const candidate of candidates) {
    const { data: record, error } = memberRecordSchema.safeParse(candidate);
    if (error) {
      results.push({ status: 'invalid', message: formatValidationError(error) });
    } else if (getLastWriteTime(record) > serverTime) {
      results.push({ status: 'future_timestamp' });
    } else {
      results.push({ status: 'merged' });
      acceptedRecords.push(record);
    }
  }
  return { results, acceptedRecords };
}
