import { z } from 'zod';

import { idSchema, timestampSchema } from '../common/primitives';

export const MAX_RECORD_ID_LENGTH = 140;
const MAX_FIELD_VERSION_COUNT = 100;
const ENVELOPE_FIELD_NAMES = ['kind', 'id', 'updatedAt', 'deviceId', 'fieldVersions'];

/** Identifies one write. */
const versionSchema = z.object({ updatedAt: timestampSchema, deviceId: z.string().max(128) });
export type Version = z.infer<typeof versionSchema>;

/** A field's name, or `<field>/<element>` for one element of a field that holds a set of IDs. */
const fieldPathSchema = z
  .string()
  .regex(/^[a-z]\w{0,63}(\/[\w-]{1,128})?$/)
  .refine((path) => !ENVELOPE_FIELD_NAMES.includes(parseFieldPath(path).name), 'is not an editable field');

/** The fields that every kind of record has, with the limits that a write must keep. */
export const recordEnvelopeSchema = z.object({
  kind: z.string().regex(/^[a-z]\w{0,63}$/),
  /** Unique within the record's kind, and made on the device. */
  id: z
    .string()
    .regex(/^[\w:-]+$/)
    .max(MAX_RECORD_ID_LENGTH),
  /** With `deviceId`, the version of every field that has no entry in `fieldVersions`. */
  updatedAt: timestampSchema,
  deviceId: idSchema,
  /** The version of each field that was written apart from the rest of the record, by field path. */
  fieldVersions: z
    .record(fieldPathSchema, versionSchema)
    .refine(
      (versions) => Object.keys(versions).length <= MAX_FIELD_VERSION_COUNT,
      `has more than ${MAX_FIELD_VERSION_COUNT} entries`,
    )
    .optional(),
});

/** A record as it is stored, sent and merged. It may have a kind, a field or a value that only a later release knows. */
export const rawRecordSchema = z.looseObject({
  kind: z.string(),
  id: z.string(),
  ...versionSchema.shape,
  fieldVersions: z.record(z.string(), versionSchema).optional(),
});
export type RawRecord = z.infer<typeof rawRecordSchema>;

export function buildElementPath(fieldName: string, element: string): string {
  return `${fieldName}/${element}`;
}

export function parseFieldPath(path: string): { name: string; element: string | undefined } {
  const [name = '', element] = path.split('/');
  return { name, element };
}
