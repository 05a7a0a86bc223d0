import { z } from 'zod';

/** The code of the 409 that refuses a change which would overwrite another editor's. */
export const REVISION_CONFLICT_CODE = 'revision_conflict';

export const revisionSchema = z.string().max(64).describe('An opaque value that changes whenever the content does.');

export const expectedRevisionShape = {
  expectedRevision: revisionSchema
    .optional()
    .describe('The revision that was edited. The request is refused with status 409 if it is no longer current.'),
};
