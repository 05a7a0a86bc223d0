import type { z } from 'zod';

import { areJsonValuesEqual } from '@/domain/common/json';
import { formatValidationError } from '@/domain/common/validation';
import { getLastWriteTime } from '@/domain/sync/field-versions';
import { mergeRecords } from '@/domain/sync/merge-records';
import { type RawRecord, recordEnvelopeSchema } from '@/domain/sync/record-envelope';
import { getRecordKey } from '@/domain/sync/records';
import type { RecordResult } from '@/domain/sync/sync';
import { validateWrite } from '@/domain/sync/validate-write';

import { addToUsage, type RecordUsage } from './record-limits';
import type { RecordSnapshot, RecordWrite } from './record-repository';

const candidateSchema = recordEnvelopeSchema.loose();

/** A record of a request, of which only the envelope has been validated. */
export type Candidate = z.ZodSafeParseResult<RawRecord>;

export interface MergedBatch {
  /** One result per candidate. */
  results: RecordResult[];
  /** The resulting version of each record that was merged, changed or not. */
  mergedRecords: RawRecord[];
  writes: RecordWrite[];
  usage: RecordUsage;
  previousRevision: number;
}

export function parseCandidate(value: unknown): Candidate {
  return candidateSchema.safeParse(value);
}

function createInvalidResult(error: z.ZodError): RecordResult {
  return { status: 'invalid', message: formatValidationError(error) };
}

function createLimitResult({ byteCount, pathwayCount }: RecordUsage): RecordResult {
  const message = `the account may store ${byteCount} bytes of records and ${pathwayCount} pathways`;
  return { status: 'invalid', code: 'limit_exceeded', message };
}

/** Merges each acceptable candidate into `snapshot`. One that is refused does not affect the others. */
export function mergeBatch(
  snapshot: RecordSnapshot,
  candidates: readonly Candidate[],
  serverTime: number,
): MergedBatch {
  const mergedByKey = new Map<string, RawRecord>();
  let { usage } = snapshot;

  function mergeCandidate({ data: record, error }: Candidate): RecordResult {
    if (error) return createInvalidResult(error);
    if (getLastWriteTime(record) > serverTime) return { status: 'future_timestamp' };

    const key = getRecordKey(record);
    const stored = mergedByKey.get(key) ?? snapshot.recordByKey.get(key);
    const merged = validateWrite(stored, mergeRecords(stored, record));
    if (merged.error) return createInvalidResult(merged.error);

    const nextUsage = addToUsage(usage, snapshot.limits, stored, merged.data);
    if (!nextUsage) return createLimitResult(snapshot.limits);
    usage = nextUsage;
    mergedByKey.set(key, merged.data);
    return { status: 'merged' };
  }

  const results = candidates.map(mergeCandidate);
  const writes = [...mergedByKey]
    .filter(([key, record]) => !areJsonValuesEqual(snapshot.recordByKey.get(key), record))
    .map(([, record], index) => ({ record, revision: snapshot.revision + index + 1 }));
  return { results, mergedRecords: [...mergedByKey.values()], writes, usage, previousRevision: snapshot.revision };
}
