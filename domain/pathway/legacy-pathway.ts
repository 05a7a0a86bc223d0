import { type z } from 'zod';

import { type Pathway, pathwaySchema } from './pathway';
import { buildElementPath } from '../sync/record-envelope';

const LEGACY_DEVICE_ID = 'release-1-0';

/** A pathway as release 1.0 stored it, outside the member's records. */
export const legacyPathwaySchema = pathwaySchema.pick({
  id: true,
  seasonName: true,
  items: true,
  assessment: true,
  skippedItemIds: true,
  createdAt: true,
  updatedAt: true,
});

/** Dates each skip after the record itself, so that the skips of the server's and of every device's version all merge. */
export function convertLegacyPathway(legacy: z.infer<typeof legacyPathwaySchema>): Pathway {
  const skipVersion = { updatedAt: Math.max(legacy.updatedAt, legacy.createdAt + 1), deviceId: LEGACY_DEVICE_ID };
  const skipEntries = legacy.skippedItemIds.map((itemId) => [buildElementPath('skippedItemIds', itemId), skipVersion]);
  return {
    ...legacy,
    kind: 'pathway',
    updatedAt: legacy.createdAt,
    deviceId: LEGACY_DEVICE_ID,
    needsConfirmation: false,
    skippedItemIds: [...legacy.skippedItemIds].sort(),
    archive: null,
    ...(skipEntries.length > 0 && { fieldVersions: Object.fromEntries(skipEntries) }),
  };
}
