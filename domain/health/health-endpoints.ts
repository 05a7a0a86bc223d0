import { z } from 'zod';

import type { Endpoint } from '../api/endpoint';
import { emptyObjectSchema } from '../common/primitives';

export const checkHealthEndpoint = {
  method: 'post',
  path: '/v1/health-checks',
  access: 'editor',
  summary: 'Write to Firestore and the bucket, and send the caller an email',
  request: z.object({ body: emptyObjectSchema }),
  response: z.object({
    /** `error` is null for a service that works. */
    checks: z.array(z.object({ service: z.string(), error: z.string().nullable() })),
  }),
} satisfies Endpoint;
