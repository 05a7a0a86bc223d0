import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { type ContentFormat, contentFormatSchema } from '../billing/plans';
import { idSchema, timestampSchema } from '../common/primitives';

export const MEDIA_URL_LIFETIME_SEC = 15 * 60;

/** Objects under this prefix (covers, author photos, avatars) are readable without a signature. */
export const PUBLIC_KEY_PREFIX = 'public/';

export interface FileKeyParts {
  itemId: string;
  /** The entitlement that guards the file. A sync map is `audio`; slides and transcripts are `course`. */
  format: ContentFormat;
  /** The content hash plus an extension, so a key never changes its bytes. */
  fileName: string;
}

const fileKeySegmentsSchema = z.tuple([
  z.literal('content'),
  idSchema,
  contentFormatSchema,
  z.string().regex(/^\w+\.\w+$/),
]);

export function buildFileKey({ itemId, format, fileName }: FileKeyParts): string {
  return `content/${itemId}/${format}/${fileName}`;
}

/** Returns null for a key that does not name a member-facing file. */
export function parseFileKey(fileKey: string): FileKeyParts | null {
  const { data: segments } = fileKeySegmentsSchema.safeParse(fileKey.split('/'));
  if (!segments) return null;
  const [, itemId, format, fileName] = segments;
  return { itemId, format, fileName };
}

const signedUrlSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type SignedUrl = z.infer<typeof signedUrlSchema>;

export const createMediaUrlEndpoint = {
  method: 'post',
  path: '/v1/media-urls',
  access: 'member',
  summary: 'Check the entitlement and sign a short-lived URL for a file',
  request: z.object({ body: z.strictObject({ fileKey: z.string().max(300) }) }),
  response: signedUrlSchema,
} satisfies Endpoint;
