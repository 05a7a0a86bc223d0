import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { idSchema } from '../common/primitives';
import { createMediaUrlEndpoint } from '../media/media';

const sampleKeySegmentsSchema = z.tuple([z.literal('samples'), idSchema, z.string().regex(/^\w+\.\w+$/)]);

/** `fileName` is the content hash plus an extension, so a key never changes its bytes. */
export function buildSampleKey(itemId: string, fileName: string): string {
  return `samples/${itemId}/${fileName}`;
}

/** Returns null for a key that does not name a file of a sample. */
export function parseSampleKey(fileKey: string): { itemId: string } | null {
  const { data: segments } = sampleKeySegmentsSchema.safeParse(fileKey.split('/'));
  return segments ? { itemId: segments[1] } : null;
}

export const createSampleUrlEndpoint = {
  method: 'post',
  path: '/v1/sample-urls',
  access: 'public',
  summary: 'Sign a short-lived URL for a file of a sample; any other fileKey gets a 403',
  request: createMediaUrlEndpoint.request,
  response: createMediaUrlEndpoint.response,
} satisfies Endpoint;
