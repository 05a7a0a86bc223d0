import { z } from 'zod';

import type { RawRecord } from './record-envelope';
import { highlightColorSchema, type MemberRecord, memberRecordSchema } from './records';
import { parseKnownValues } from '../common/parse-known-values';

const displayColorSchema = highlightColorSchema.catch('yellow');
/** A launch parses every stored record, and `z.compile` halves that time. Without `new Function` it returns its input. */
const compiledRecordSchema = z.compile(memberRecordSchema);

/** Returns what this release can show of `record`, or undefined when it cannot show it at all. */
export function readRecord(record: RawRecord): MemberRecord | undefined {
  const fields = record.kind === 'highlight' ? { ...record, color: displayColorSchema.parse(record.color) } : record;
  return parseKnownValues(compiledRecordSchema, fields).data;
}
