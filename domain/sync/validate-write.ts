import { z } from 'zod';

import type { RawRecord } from './record-envelope';
import { getFieldSchemas } from './records';
import { areJsonValuesEqual } from '../common/json';

/**
 * Validates the fields in which `record` differs from `previous`. A release writes only kinds, fields and values that
 * it knows, and keeps those that it does not.
 */
export function validateWrite(previous: RawRecord | undefined, record: RawRecord): z.ZodSafeParseResult<RawRecord> {
  const schemaByName = getFieldSchemas(record.kind);
  if (!schemaByName) return z.never(`kind "${record.kind}" is unknown`).safeParse(record);

  const isChanged = ([name]: [string, unknown]): boolean =>
    !previous || !areJsonValuesEqual(previous[name], record[name]);
  const unchangedFields = Object.fromEntries(Object.entries(record).filter((entry) => !isChanged(entry)));

  return z
    .strictObject(Object.fromEntries(Object.entries(schemaByName).filter(isChanged)))
    .transform((changedFields) => ({ ...unchangedFields, ...changedFields }) as RawRecord)
    .safeParse(Object.fromEntries(Object.entries(record).filter(isChanged)));
}
