import { z } from 'zod';

import type { RawRecord } from './record-envelope';
import { highlightColorSchema, type MemberRecord, memberRecordSchema } from './records';
import { parseKnownValues } from '../common/parse-known-values';

const displayColorSchema = highlightColorSchema.catch('yellow');

/** `z.compile` makes a parse about five times as fast, and costs as much as about this many parses. */
const COMPILE_THRESHOLD = 200;

const parserByKind = new Map<string, { schema: z.ZodType<MemberRecord>; parseCount: number }>(
  memberRecordSchema.options.map((schema) => [schema.shape.kind.value, { schema, parseCount: 0 }]),
);

/** Returns what this release can show of `record`, or undefined when it cannot show it at all. */
export function readRecord(record: RawRecord): MemberRecord | undefined {
  const parser = parserByKind.get(record.kind);
  if (!parser) return undefined;
  // A launch parses every stored record.
  parser.parseCount += 1;
  if (parser.parseCount === COMPILE_THRESHOLD) parser.schema = z.compile(parser.schema);

  const fields = record.kind === 'highlight' ? { ...record, color: displayColorSchema.parse(record.color) } : record;
  return parseKnownValues(parser.schema, fields).data;
}
